import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {Note, NotePage} from '../../models/links';

/** Repeating a request with the same `id` and `body` sends nothing new. */
export async function sendNote(
  client: AxiosInstance,
  request: Schemas['SendNoteRequest'],
): Promise<Note> {
  return (await client.post<Note>('/notes', request)).data;
}

/** Returns the adult's own notes to an athlete. A parent also gets coaches' notes to a minor. */
export async function fetchAthleteNotes(
  client: AxiosInstance,
  athleteId: string,
  cursor: number | null,
): Promise<NotePage> {
  return (await client.get<NotePage>(`/athletes/${athleteId}/notes`, {params: {cursor}})).data;
}

export async function fetchReceivedNotes(
  client: AxiosInstance,
  params: {unreadOnly?: boolean; cursor?: number | null} = {},
): Promise<Schemas['ReceivedNotePage']> {
  return (await client.get<Schemas['ReceivedNotePage']>('/notes', {params})).data;
}

export async function markNoteRead(client: AxiosInstance, noteId: string): Promise<Note> {
  return (await client.post<Note>(`/notes/${noteId}/read`)).data;
}
