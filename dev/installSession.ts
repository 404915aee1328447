import type {Session} from '../src/models/account';
import type {Services} from '../src/services/interfaces';
import {openJournalKeyStore} from '../src/store/journalKeyStore';
import {openSessionStore} from '../src/store/sessionStore';

/** Stores a session, and optionally its journal secret, for the app to find when it next starts. */
export async function installSession(
  services: Pick<Services, 'storage' | 'keystore'>,
  session: Session,
  journalSecret?: string,
): Promise<void> {
  await (await openSessionStore(services)).getState().start(session);
  if (journalSecret) {
    const journalKeyStore = await openJournalKeyStore(services.keystore, session.account.id);
    await journalKeyStore.getState().addSecret(journalSecret);
  }
}
