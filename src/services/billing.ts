import type {AxiosInstance} from 'axios';
import type {Entitlement, Plan} from '../models/billing';
import {fetchEntitlement, fetchPlans} from './api/entitlements';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'failed' | 'unavailable';

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  startPurchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getEntitlement(): Promise<Entitlement>;
}

/** Reads plans and the entitlement from the server. It has no store connection, so it sells nothing. */
export function createServerBillingService(apiClient: AxiosInstance): BillingService {
  return {
    getPlans: () => fetchPlans(apiClient),
    getEntitlement: () => fetchEntitlement(apiClient),
    startPurchase: async () => 'unavailable',
    restore: async () => 'unavailable',
  };
}
