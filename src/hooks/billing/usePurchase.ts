import {useMutation} from '@tanstack/react-query';
import type {Plan} from '../../models/billing';
import type {PurchaseOutcome, RestoreOutcome} from '../../services/billing';
import {useUserScope} from '../session/useUserScope';
import {ENTITLEMENT_QUERY_KEY} from './useEntitlement';

type StoreRequest = {kind: 'purchase'; planId: Plan['id']} | {kind: 'restore'};

export interface Purchase {
  isAvailable: boolean;
  /** The request that the store is working on, if any. */
  activeRequest: StoreRequest['kind'] | null;
  /** How the latest request ended. At most one of `outcome` and `error` is set. */
  outcome: PurchaseOutcome | RestoreOutcome | undefined;
  error: Error | null;
  startPurchase(planId: Plan['id']): void;
  restore(): void;
}

export function usePurchase(): Purchase {
  const {billing, queryClient} = useUserScope();
  const mutation = useMutation({
    mutationFn: async (request: StoreRequest) =>
      request.kind === 'purchase' ? billing.startPurchase(request.planId) : billing.restore(),
    async onSuccess(outcome) {
      if (outcome === 'purchased' || outcome === 'restored') {
        await queryClient.invalidateQueries({queryKey: ENTITLEMENT_QUERY_KEY});
      }
    },
  });
  return {
    isAvailable: billing.isPurchasingAvailable,
    activeRequest: mutation.isPending ? mutation.variables.kind : null,
    outcome: mutation.data,
    error: mutation.error,
    startPurchase: planId => mutation.mutate({kind: 'purchase', planId}),
    restore: () => mutation.mutate({kind: 'restore'}),
  };
}
