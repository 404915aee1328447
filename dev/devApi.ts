import type {AxiosInstance} from 'axios';
import type {Role, Session} from '../src/models/account';
import type {Plan} from '../src/models/billing';

// These routes exist only in the server's dev entry, so the OpenAPI file does not describe them.

export interface DemoLogin {
  email: string;
  displayName: string;
  role: Role | null;
  description: string;
}

export interface SentMail {
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}

export interface SentPush {
  title: string;
  body: string;
}

export async function fetchDemoLogins(client: AxiosInstance): Promise<DemoLogin[]> {
  return (await client.get<DemoLogin[]>('/dev/logins')).data;
}

export async function signInWithoutCode(client: AxiosInstance, email: string): Promise<Session> {
  return (await client.post<Session>('/dev/sign-in', {email})).data;
}

/** Lists sent mail, newest first. */
export async function fetchSentMail(client: AxiosInstance, email?: string): Promise<SentMail[]> {
  return (await client.get<SentMail[]>('/dev/mail', {params: {email}})).data;
}

/** Lists the pushes sent to a device token, newest first. */
export async function fetchSentPushes(client: AxiosInstance, token: string): Promise<SentPush[]> {
  return (await client.get<SentPush[]>('/dev/pushes', {params: {token}})).data;
}

export async function fetchClockOffset(client: AxiosInstance): Promise<number> {
  return (await client.get<{offsetMs: number}>('/dev/clock')).data.offsetMs;
}

/** Moves the server's clock, which keeps running from there. Null returns it to real time. */
export async function setServerClock(client: AxiosInstance, now: string | null): Promise<void> {
  await client.put('/dev/clock', {now});
}

export async function runAlertJob(client: AxiosInstance): Promise<void> {
  await client.post('/dev/jobs/alerts');
}

/** Returns a receipt that the dev server's purchase verifier confirms. `client` is an athlete's. */
export async function createFakeReceipt(
  client: AxiosInstance,
  planId: Plan['id'],
): Promise<string> {
  return (await client.post<{receipt: string}>('/dev/billing/receipt', {planId})).data.receipt;
}

/** Ends the trial, subscription and club seats of the athlete whom `client` is signed in as. */
export async function expireEntitlement(client: AxiosInstance): Promise<void> {
  await client.post('/dev/billing/expire');
}

export async function createClubCode(client: AxiosInstance, clubName: string): Promise<string> {
  return (await client.post<{code: string}>('/dev/billing/club-code', {name: clubName})).data.code;
}
