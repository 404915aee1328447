import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {Entitlement, Plan} from '../../models/billing';

export async function fetchEntitlement(client: AxiosInstance): Promise<Entitlement> {
  return (await client.get<Entitlement>('/entitlements')).data;
}

export async function fetchPlans(client: AxiosInstance): Promise<Plan[]> {
  return (await client.get<Schemas['PlanList']>('/entitlements/plans')).data.plans;
}
