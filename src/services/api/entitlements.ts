import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {Entitlement, Plan} from '../../models/billing';

export async function fetchEntitlement(client: AxiosInstance): Promise<Entitlement> {
  return (await client.get<Entitlement>('/entitlements')).data;
}

export async function fetchPlans(client: AxiosInstance): Promise<Plan[]> {
  return (await client.get<Schemas['PlanList']>('/entitlements/plans')).data.plans;
}

/** Hands a store receipt to the server, which verifies it and binds it to the account. */
export async function submitReceipt(client: AxiosInstance, receipt: string): Promise<Entitlement> {
  return (await client.post<Entitlement>('/entitlements/store', {receipt})).data;
}

export async function redeemClubCode(client: AxiosInstance, code: string): Promise<Entitlement> {
  return (await client.post<Entitlement>('/entitlements/club', {code})).data;
}
