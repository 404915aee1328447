import type {RecordDataByType, RecordReader, RecordType} from '../src/models/records';

export type RecordsById = {[Type in RecordType]?: Record<string, RecordDataByType[Type]>};

/** Creates a reader over literal records, for tests of pure rules. */
export function createRecordReader(records: RecordsById): RecordReader {
  function getEntries<Type extends RecordType>(type: Type): [string, RecordDataByType[Type]][] {
    return Object.entries(records[type] ?? {});
  }
  return {
    get: (type, id) => records[type]?.[id],
    list: type =>
      getEntries(type)
        .map(([id, data]) => ({...data, id}))
        .sort((first, second) => (first.id < second.id ? -1 : 1)),
  };
}
