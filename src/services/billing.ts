import type {AxiosInstance} from 'axios';
import type {Entitlement, Plan} from '../models/billing';
import {fetchEntitlement, fetchPlans} from './api/entitlements';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'failed' | 'unavailable';

/** Methods reject with an ApiError when the server is unreachable or refuses a receipt. */
export interface BillingService {
  /** False when the build has no store connection, which the paywall says before any tap. */
  isPurchasingAvailable: boolean;
  getPlans(): Promise<Plan[]>;
  /** Resolves to `purchased` only after the server has accepted the receipt. */
  startPurchase(planId: Plan['id']): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getEntitlement(): Promise<Entitlement>;
}

/** Reads plans and the entitlement from the server. It has no store connection, so it sells nothing. */
export function createServerBillingService(apiClient: AxiosInstance): BillingService {
  return {
    isPurchasingAvailable: false,
    getPlans: () => fetchPlans(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient),
    startPurchase: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
