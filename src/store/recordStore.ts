import {Mutex} from 'async-mutex';
import {v4 as createRandomUuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RecordChange, RecordReader, RecordType} from '../models/records';
import type {UserStorage} from '../services/storage/userStorage';
import {
  createEmptyTables,
  createReader,
  findRecord,
  getPartitionKey,
  type Partition,
  type RecordEntry,
  type Tables,
} from './recordTables';

const RECORD_PREFIX = 'records/';

export interface RecordState {
  tables: Tables;
  records: RecordReader;
  /**
   * Stores the entries that `createEntries` derives from the latest tables, all or none. Calls run
   * one at a time, and the state changes only after storage has, so nothing unsaved is ever shown.
   */
  commit(createEntries: (tables: Tables) => RecordEntry[]): Promise<void>;
  /** Commits the user's changes and queues them for upload. `now` is the server-corrected time. */
  write(createChanges: (records: RecordReader) => RecordChange[], now: number): Promise<void>;
}

export type RecordStore = StoreApi<RecordState>;

/** Returns the partitions that `entries` touch, with the entries applied, by `<type>/<key>`. */
function updatePartitions(tables: Tables, entries: RecordEntry[]): Record<string, Partition> {
  const partitions: Record<string, Partition> = {};
  for (const {type, id, record} of entries) {
    const key = getPartitionKey(type, id);
    const partition = (partitions[`${type}/${key}`] ??= {...tables[type][key]});
    partition[id] = record;
  }
  return partitions;
}

function mergePartitions(tables: Tables, partitions: Record<string, Partition>): Tables {
  const changedTables: Partial<Tables> = {};
  for (const [path, partition] of Object.entries(partitions)) {
    const [type, key] = path.split('/') as [RecordType, string];
    const table = (changedTables[type] ??= {...tables[type]});
    table[key] = partition;
  }
  return {...tables, ...changedTables};
}

export async function openRecordStore(storage: UserStorage): Promise<RecordStore> {
  const storedPartitions = await storage.readAll<Partition>(RECORD_PREFIX);
  const storedTables = mergePartitions(createEmptyTables(), storedPartitions);
  const mutex = new Mutex();

  return createStore<RecordState>((set, get) => ({
    tables: storedTables,
    records: createReader(storedTables),

    commit: createEntries =>
      mutex.runExclusive(async () => {
        const entries = createEntries(get().tables);
        if (entries.length === 0) {
          return;
        }
        const partitions = updatePartitions(get().tables, entries);
        await storage.write(
          Object.fromEntries(
            Object.entries(partitions).map(([path, value]) => [RECORD_PREFIX + path, value]),
          ),
        );
        const tables = mergePartitions(get().tables, partitions);
        set({tables, records: createReader(tables)});
      }),

    write: (createChanges, now) =>
      get().commit(tables =>
        createChanges(get().records).map(({type, id, data, isDerived}) => {
          // An edit must outrank the version that it replaces, even when the clock runs behind.
          const minUpdatedAt = (findRecord(tables, type, id)?.updatedAt ?? 0) + 1;
          const updatedAt = isDerived ? minUpdatedAt : Math.max(now, minUpdatedAt);
          return {type, id, record: {updatedAt, data, mutationId: createRandomUuid()}};
        }),
      ),
  }));
}
