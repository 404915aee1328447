import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {LocalDate} from '../../models/calendar';
import type {RecordData, RecordType} from '../../models/records';

// The OpenAPI file declares one envelope for each record type. They differ only in `data`.
type WithAnyData<Envelope> = Omit<Envelope, 'data'> & {data: RecordData | null};

export type RecordWrite = WithAnyData<Schemas['RecordWrite_CheckIn_']>;
export type StoredRecord = WithAnyData<Schemas['StoredRecord_CheckIn_']>;
export type WriteResult = Omit<Schemas['WriteResult_CheckIn_'], 'record'> & {
  record: StoredRecord | null;
};
export type RecordPage = Omit<Schemas['RecordPage_CheckIn_'], 'records'> & {
  records: StoredRecord[];
};
export type SyncState = Schemas['SyncState'] & {versions: Record<RecordType, number>};

export async function fetchSyncState(client: AxiosInstance): Promise<SyncState> {
  return (await client.get<SyncState>('/sync/state')).data;
}

export async function putRecords(
  client: AxiosInstance,
  type: RecordType,
  records: RecordWrite[],
): Promise<WriteResult[]> {
  return (await client.put<{results: WriteResult[]}>(`/records/${type}`, {records})).data.results;
}

export async function fetchRecordPage(
  client: AxiosInstance,
  type: RecordType,
  params: {since: number; fromDate?: LocalDate},
): Promise<RecordPage> {
  return (await client.get<RecordPage>(`/records/${type}`, {params})).data;
}
