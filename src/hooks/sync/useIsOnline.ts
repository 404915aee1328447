import {useStore} from 'zustand';
import {useUserScope} from '../session/useUserScope';

/** Returns false while the phone has no network or the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useUserScope().connectivityStore, state => state.isOnline);
}
