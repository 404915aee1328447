import {v4 as createRandomUuid} from 'uuid';
import {RECORD_TYPES, type RecordType} from '../models/records';
import {putRecords, type RecordWrite, type WriteResult} from '../services/api/records';
import {
  findRecord,
  listAllRecords,
  listQueuedRecords,
  type RecordEntry,
  type Tables,
} from '../store/recordTables';
import type {SyncContext} from './syncContext';

const BATCH_SIZE = 100;

function listWrites(tables: Tables, type: RecordType): RecordWrite[] {
  return listQueuedRecords(tables, type).flatMap(({id, record}) => {
    const {mutationId, updatedAt, data, isRejected} = record;
    return mutationId && !isRejected ? [{id, mutationId, updatedAt, data}] : [];
  });
}

function acknowledgeWrite(tables: Tables, type: RecordType, result: WriteResult): RecordEntry[] {
  const local = findRecord(tables, type, result.id);
  // A record that was edited while its upload was in flight stays queued.
  if (local?.mutationId !== result.mutationId) {
    return [];
  }
  const record = result.record
    ? {updatedAt: result.record.updatedAt, data: result.record.data}
    : {...local, isRejected: true};
  return [{type, id: result.id, record}];
}

/**
 * Uploads the queue, items before their logs, and adopts what the server then holds. A storage
 * failure rejects only after the last batch, so that a full phone still uploads everything.
 */
export async function uploadQueue({apiClient, recordStore}: SyncContext): Promise<void> {
  const storageErrors: unknown[] = [];
  for (const type of RECORD_TYPES) {
    const writes = listWrites(recordStore.getState().tables, type);
    for (let offset = 0; offset < writes.length; offset += BATCH_SIZE) {
      const results = await putRecords(apiClient, type, writes.slice(offset, offset + BATCH_SIZE));
      await recordStore
        .getState()
        .commit(tables => results.flatMap(result => acknowledgeWrite(tables, type, result)))
        .catch(error => storageErrors.push(error));
    }
  }
  if (storageErrors.length > 0) {
    throw storageErrors[0];
  }
}

function queueAgain({type, id, record}: RecordEntry): RecordEntry {
  const {updatedAt, data, mutationId = createRandomUuid()} = record;
  return {type, id, record: {updatedAt, data, mutationId}};
}

/** Queues every record with its timestamp unchanged, so that a newer version still wins. */
export function queueAllRecords({recordStore}: SyncContext): Promise<void> {
  return recordStore.getState().commit(tables => listAllRecords(tables).map(queueAgain));
}

export function queueRejectedRecords({recordStore}: SyncContext): Promise<void> {
  return recordStore.getState().commit(tables =>
    RECORD_TYPES.flatMap(type => listQueuedRecords(tables, type))
      .filter(entry => entry.record.isRejected)
      .map(queueAgain),
  );
}
