import {createContext} from 'react';
import type {SessionStore} from '../../store/sessionStore';
import {useRequiredContext} from './useRequiredContext';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}
