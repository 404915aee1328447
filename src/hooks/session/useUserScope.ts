import {createContext} from 'react';
import type {UserScope} from '../../sync/userScope';
import {useRequiredContext} from './useRequiredContext';

export const UserScopeContext = createContext<UserScope | null>(null);

/** Returns the signed-in user's stores and API client. Screens use narrower hooks instead. */
export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}
