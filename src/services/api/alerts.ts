import type {AxiosInstance} from 'axios';

export async function dismissAlert(client: AxiosInstance, alertId: string): Promise<void> {
  await client.post(`/alerts/${alertId}/dismiss`);
}
