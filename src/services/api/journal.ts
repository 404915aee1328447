import type {AxiosInstance} from 'axios';
import type {Account} from '../../models/account';
import type {Schemas} from '../../models/api';

/** Fails with `journal_key_conflict` unless `previousKeyId` is still the account's key id. */
export async function replaceJournalKey(
  client: AxiosInstance,
  update: Schemas['JournalKeyUpdate'],
): Promise<Account> {
  return (await client.put<Account>('/account/journal-key', update)).data;
}
