import type {AxiosInstance} from 'axios';
import type {Plan} from '../../src/models/billing';
import {submitReceipt} from '../../src/services/api/entitlements';
import {
  type BillingService,
  createServerBillingService,
  type PurchaseOutcome,
} from '../../src/services/billing';
import type {KeyValueStorage} from '../../src/services/interfaces';
import {createFakeReceipt, expireEntitlement} from '../devApi';

/** Like a store account's receipt, it belongs to the phone and not to a Fivefold account. */
const RECEIPT_KEY = 'dev/storeReceipt';

/** A store whose receipts the dev server's purchase verifier confirms. */
export interface FakeBilling {
  /** How purchases end, until it is changed. */
  purchaseOutcome: PurchaseOutcome;
  createService(apiClient: AxiosInstance): BillingService;
  /** Completes the pending purchase, as a parent's approval would. */
  approvePendingPurchase(): Promise<void>;
  /** Ends the signed-in athlete's trial, subscription and club seats. */
  expireEntitlement(): Promise<void>;
}

export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  let currentClient: AxiosInstance | null = null;
  let pendingPlanId: Plan['id'] | null = null;

  async function completePurchase(apiClient: AxiosInstance, planId: Plan['id']): Promise<void> {
    const receipt = await createFakeReceipt(apiClient, planId);
    await storage.setItem(RECEIPT_KEY, receipt);
    await submitReceipt(apiClient, receipt);
  }

  const fakeBilling: FakeBilling = {
    purchaseOutcome: 'purchased',
    createService(apiClient) {
      currentClient = apiClient;
      return {
        ...createServerBillingService(apiClient),
        isPurchasingAvailable: true,
        async startPurchase(planId) {
          const outcome = fakeBilling.purchaseOutcome;
          pendingPlanId = outcome === 'pending' ? planId : null;
          if (outcome === 'purchased') {
            await completePurchase(apiClient, planId);
          }
          return outcome;
        },
        async restore() {
          const receipt = await storage.getItem(RECEIPT_KEY);
          const entitlement = receipt ? await submitReceipt(apiClient, receipt) : null;
          const isRestored = entitlement?.source === 'store' && entitlement.active;
          return isRestored ? 'restored' : 'nothing_to_restore';
        },
      };
    },
    async approvePendingPurchase() {
      if (!currentClient || !pendingPlanId) {
        throw new Error('No purchase is pending.');
      }
      await completePurchase(currentClient, pendingPlanId);
      pendingPlanId = null;
    },
    async expireEntitlement() {
      if (!currentClient) {
        throw new Error('No athlete is signed in.');
      }
      await expireEntitlement(currentClient);
      await storage.removeMany([RECEIPT_KEY]);
    },
  };
  return fakeBilling;
}
