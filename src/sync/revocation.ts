import {Mutex} from 'async-mutex';
import {revokeSession} from '../services/api/auth';
import {createApiClient, hasErrorCode} from '../services/api/client';
import type {Services} from '../services/interfaces';

const SECRET_NAME = 'tokensToRevoke';

type RevocationServices = Pick<Services, 'apiUrl' | 'keystore'>;

const mutex = new Mutex();

function updateTokens(
  {keystore}: RevocationServices,
  update: (tokens: string[]) => string[],
): Promise<void> {
  return mutex.runExclusive(async () => {
    const tokens = JSON.parse((await keystore.getSecret(SECRET_NAME)) ?? '[]');
    await keystore.setSecret(SECRET_NAME, JSON.stringify(update(tokens)));
  });
}

/** Remembers a signed-out token, so that a sign-out made offline still reaches the server. */
export function queueRevocation(services: RevocationServices, token: string): Promise<void> {
  return updateTokens(services, tokens => [...tokens, token]);
}

/** Resolves to whether the server now refuses `token`. */
export function revokeToken({apiUrl}: RevocationServices, token: string): Promise<boolean> {
  return revokeSession(createApiClient({apiUrl, token})).then(
    () => true,
    error => hasErrorCode(error, 'unauthenticated'),
  );
}

/** Revokes each remembered token. One that the server could not be told about stays remembered. */
export async function sendRevocations(services: RevocationServices): Promise<void> {
  const tokens: string[] = JSON.parse((await services.keystore.getSecret(SECRET_NAME)) ?? '[]');
  for (const token of tokens) {
    if (await revokeToken(services, token)) {
      await updateTokens(services, remaining => remaining.filter(other => other !== token));
    }
  }
}
