import type {AxiosInstance} from 'axios';
import type {Link, Note, NotePage} from '../../models/links';
import {fetchLinks} from './links';
import {fetchReceivedNotes} from './notes';

/** What an athlete has on the server apart from the records that sync to the phone. */
export interface ServerData {
  links: Link[];
  notes: Note[];
}

export async function fetchServerData(client: AxiosInstance): Promise<ServerData> {
  const links = await fetchLinks(client);
  const notes: Note[] = [];
  let cursor: number | null = null;
  do {
    const page: NotePage = await fetchReceivedNotes(client, {cursor});
    notes.push(...page.notes);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return {links, notes};
}
