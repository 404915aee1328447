import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Plan} from '../../models/billing';
import {useUserScope} from '../session/useUserScope';

export function usePlans(): UseQueryResult<Plan[]> {
  const {billing} = useUserScope();
  return useQuery({queryKey: ['plans'], queryFn: () => billing.getPlans()});
}
