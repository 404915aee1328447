import {createContext, useContext} from 'react';
import type {Account, AthleteProfile} from '../../models/account';
import {useRequiredContext} from '../session/useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

/** Returns null while nobody is signed in. */
export function useOptionalAccount(): Account | null {
  return useContext(AccountContext);
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

export function useProfile(): AthleteProfile {
  const {profile, role} = useAccount();
  if (!profile) {
    throw new Error(`useProfile needs an onboarded athlete, but role is ${role}.`);
  }
  return profile;
}
