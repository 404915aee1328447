import type {RecordType} from '../models/records';
import type {RecordEntry, Tables} from './recordTables';

/** Lists the records of `type` that a commit replaced. It reads only the partitions that changed. */
export function listChangedRecords(
  previousTables: Tables,
  tables: Tables,
  type: RecordType,
): RecordEntry[] {
  return Object.entries(tables[type])
    .filter(([key, partition]) => partition !== previousTables[type][key])
    .flatMap(([key, partition]) =>
      Object.entries(partition)
        .filter(([id, record]) => record !== previousTables[type][key]?.[id])
        .map(([id, record]) => ({type, id, record})),
    );
}
