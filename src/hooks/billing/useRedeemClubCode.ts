import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Entitlement} from '../../models/billing';
import {redeemClubCode} from '../../services/api/entitlements';
import {useUserScope} from '../session/useUserScope';
import {ENTITLEMENT_QUERY_KEY} from './useEntitlement';

export function useRedeemClubCode(): UseMutationResult<Entitlement, Error, string> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    mutationFn: code => redeemClubCode(apiClient, code),
    async onSuccess(entitlement) {
      // A fetch that started before the redemption would overwrite the new entitlement.
      await queryClient.cancelQueries({queryKey: ENTITLEMENT_QUERY_KEY});
      queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, entitlement);
    },
  });
}
