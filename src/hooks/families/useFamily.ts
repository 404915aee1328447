import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Family, ManagedChild} from '../../models/families';
import {fetchChildren, fetchFamily} from '../../services/api/families';
import {useAccount} from '../account/useAccount';
import {useUserScope} from '../session/useUserScope';

export function getFamilyQueryKey(athleteId: string): string[] {
  return ['links', 'athlete', athleteId];
}

export function isManagedChild(family: Family): family is ManagedChild {
  return family.account !== null;
}

/** Returns what the signed-in parent can see and do for a linked athlete. */
export function useFamily(athleteId: string): UseQueryResult<Family> {
  const {apiClient} = useUserScope();
  return useQuery({
    queryKey: getFamilyQueryKey(athleteId),
    queryFn: () => fetchFamily(apiClient, athleteId),
  });
}

/** Empty for an athlete or a coach, and until the list has loaded. */
export function useManagedChildren(): ManagedChild[] {
  const {apiClient} = useUserScope();
  const {data = []} = useQuery({
    queryKey: ['links', 'children'],
    queryFn: () => fetchChildren(apiClient),
    enabled: useAccount().role === 'parent',
  });
  return data.filter(isManagedChild);
}

/** Returns the children whose only way to sign in is the signed-in parent. */
export function useDependentChildren(): ManagedChild[] {
  return useManagedChildren().filter(child => child.account.email === null);
}
