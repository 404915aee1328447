import type {AxiosInstance} from 'axios';
import type {Session} from '../../models/account';
import type {Schemas} from '../../models/api';
import type {SignedInPhone} from '../../models/families';

export async function requestSignInCode(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/request-code', {email});
}

export async function verifySignInCode(
  client: AxiosInstance,
  request: {email: string; code: string; deviceName: string},
): Promise<Session> {
  return (await client.post<Session>('/auth/verify', request)).data;
}

export async function verifyChildSignInCode(
  client: AxiosInstance,
  request: Schemas['ChildVerifyRequest'],
): Promise<Session> {
  return (await client.post<Session>('/auth/verify-child-code', request)).data;
}

export async function fetchSignedInPhones(client: AxiosInstance): Promise<SignedInPhone[]> {
  return (await client.get<Schemas['SignedInPhoneList']>('/auth/sessions')).data.phones;
}

export async function revokeOtherSession(client: AxiosInstance, sessionId: string): Promise<void> {
  await client.delete(`/auth/sessions/${sessionId}`);
}

export async function revokeSession(client: AxiosInstance): Promise<void> {
  await client.post('/auth/sign-out');
}
