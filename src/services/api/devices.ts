import type {AxiosInstance} from 'axios';

/** Makes `token` the push address of the client's session. */
export async function storeDeviceToken(client: AxiosInstance, token: string): Promise<void> {
  await client.put('/device', {token});
}
