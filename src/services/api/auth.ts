import type {AxiosInstance} from 'axios';
import type {Session} from '../../models/account';

export async function requestSignInCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/request-code', {email});
}

export async function verifySignInCode(
  client: AxiosInstance,
  request: {email: string; code: string; deviceName: string},
): Promise<Session> {
  return (await client.post<Session>('/auth/verify', request)).data;
}

export async function revokeSession(client: AxiosInstance): Promise<void> {
  await client.post('/auth/sign-out');
}
