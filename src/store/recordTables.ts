import {
  DATED_RECORD_TYPES,
  type Identified,
  RECORD_TYPES,
  type RecordData,
  type RecordDataByType,
  type RecordReader,
  type RecordType,
} from '../models/records';

/** A record as the phone stores it. */
export interface LocalRecord {
  updatedAt: number;
  /** Null for a tombstone. */
  data: RecordData | null;
  /** Present until the server acknowledges this version: the record is in the upload queue. */
  mutationId?: string;
  /** True when the server refused this version. It stays on the phone but is not sent again. */
  isRejected?: boolean;
}

export interface RecordEntry {
  type: RecordType;
  id: string;
  record: LocalRecord;
}

/** The records that share one stored value, by id. */
export type Partition = Record<string, LocalRecord>;
export type Table = Record<string, Partition>;
/** Immutable: a write replaces only the partitions and tables that it touches. */
export type Tables = Record<RecordType, Table>;

/**
 * Returns the key of the stored value that holds a record: the month of a per-day record, and
 * otherwise the first five digits of its UUIDv7, which change about every three days.
 */
export function getPartitionKey(type: RecordType, id: string): string {
  return DATED_RECORD_TYPES.includes(type) ? id.slice(-10, -3) : id.slice(0, 5);
}

export function createEmptyTables(): Tables {
  return Object.fromEntries(RECORD_TYPES.map(type => [type, {}])) as Tables;
}

export function findRecord(tables: Tables, type: RecordType, id: string): LocalRecord | undefined {
  return tables[type][getPartitionKey(type, id)]?.[id];
}

function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}

const listPartitionData = memoizeByReference((partition: Partition) =>
  Object.entries(partition).flatMap(([id, {data}]) => (data ? [{...data, id}] : [])),
);

const listTableData = memoizeByReference((table: Table) =>
  Object.values(table)
    .flatMap(listPartitionData)
    .sort((first, second) => (first.id < second.id ? -1 : 1)),
);

const listQueuedInPartition = memoizeByReference((partition: Partition) =>
  Object.entries(partition).filter(([, record]) => record.mutationId),
);

const listQueuedInTable = memoizeByReference((table: Table) =>
  Object.values(table).flatMap(listQueuedInPartition),
);

/** Lists the records of a type that the server has not acknowledged, rejected ones included. */
export function listQueuedRecords(tables: Tables, type: RecordType): RecordEntry[] {
  return listQueuedInTable(tables[type]).map(([id, record]) => ({type, id, record}));
}

/** Lists every record of every type, tombstones included. */
export function listAllRecords(tables: Tables): RecordEntry[] {
  return RECORD_TYPES.flatMap(type =>
    Object.values(tables[type])
      .flatMap(partition => Object.entries(partition))
      .map(([id, record]) => ({type, id, record})),
  );
}

export function createReader(tables: Tables): RecordReader {
  // A table holds only data of its own type, which `LocalRecord` does not express.
  return {
    get: <Type extends RecordType>(type: Type, id: string) =>
      (findRecord(tables, type, id)?.data ?? undefined) as RecordDataByType[Type] | undefined,
    list: <Type extends RecordType>(type: Type) =>
      listTableData(tables[type]) as unknown as Identified<RecordDataByType[Type]>[],
  };
}
