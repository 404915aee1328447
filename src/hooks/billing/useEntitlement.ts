import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useStore} from 'zustand';
import type {Entitlement} from '../../models/billing';
import {useAccount} from '../account/useAccount';
import {useCurrentMinute} from '../clock/useClock';
import {useUserScope} from '../session/useUserScope';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];

/** Returns the last known entitlement. For an adult, it is the coverage from linked athletes. */
export function useEntitlement(): UseQueryResult<Entitlement> {
  const {billing} = useUserScope();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => billing.getEntitlement(),
    enabled: useAccount().role !== null,
  });
}

/** Returns the time on the server's clock, which `expiresAt` refers to. Re-renders each minute. */
export function useServerTime(): Date {
  const clockOffsetMs = useStore(useUserScope().syncStore, state => state.checkpoint.clockOffsetMs);
  return new Date(useCurrentMinute().now.getTime() + clockOffsetMs);
}
