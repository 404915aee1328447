import type {Entitlement, Plan} from '../models/billing';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | 'failed' | 'unavailable';

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  startPurchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getEntitlement(): Promise<Entitlement>;
}
