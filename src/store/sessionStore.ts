import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Account, Session} from '../models/account';
import type {Services} from '../services/interfaces';
import {ensureFormatVersion} from '../services/storage/formatVersion';

const ACCOUNT_KEY = 'account';
const TOKEN_NAME = 'session';

export interface SessionState {
  session: Session | null;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
  start(session: Session): Promise<void>;
  /** Replaces the signed-in user's account. An account of any other user is ignored. */
  saveAccount(account: Account): Promise<void>;
  /** Forgets the session. The user's records, upload queue and journal keys stay on the phone. */
  end(options?: {hasExpired: boolean}): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

type SessionServices = Pick<Services, 'storage' | 'keystore'>;

/** The keystore entry names its user, so a token is never paired with another user's account. */
interface StoredToken {
  userId: string;
  token: string;
}

async function readSession({storage, keystore}: SessionServices): Promise<Session | null> {
  const account: Account | null = JSON.parse((await storage.getItem(ACCOUNT_KEY)) ?? 'null');
  if (!account) {
    return null;
  }
  // A damaged keystore entry fails on every start. Signing in again replaces it and keeps the data.
  const json = await keystore.getSecret(TOKEN_NAME).catch(() => null);
  const stored: StoredToken | null = JSON.parse(json ?? 'null');
  return stored?.userId === account.id ? {token: stored.token, account} : null;
}

export async function openSessionStore(services: SessionServices): Promise<SessionStore> {
  const {storage, keystore} = services;
  await ensureFormatVersion(storage);
  const storedSession = await readSession(services);

  return createStore<SessionState>((set, get) => ({
    session: storedSession,
    hasExpired: false,
    async start(session) {
      const storedToken: StoredToken = {userId: session.account.id, token: session.token};
      await keystore.setSecret(TOKEN_NAME, JSON.stringify(storedToken));
      await storage.setItem(ACCOUNT_KEY, JSON.stringify(session.account));
      set({session, hasExpired: false});
    },
    async saveAccount(account) {
      const {session} = get();
      const json = JSON.stringify(account);
      if (session?.account.id === account.id && json !== JSON.stringify(session.account)) {
        set({session: {...session, account}});
        await storage.setItem(ACCOUNT_KEY, json);
      }
    },
    async end({hasExpired} = {hasExpired: false}) {
      set({session: null, hasExpired});
      await Promise.all([storage.removeMany([ACCOUNT_KEY]), keystore.deleteSecret(TOKEN_NAME)]);
    },
  }));
}
