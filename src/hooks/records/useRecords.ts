import {replaceEqualDeep} from '@tanstack/react-query';
import {useRef} from 'react';
import {useStore} from 'zustand';
import type {Identified, RecordDataByType, RecordReader, RecordType} from '../../models/records';
import {useUserScope} from '../session/useUserScope';

/**
 * Derives a value from the athlete's records, and re-renders only when it differs in depth.
 * `select` runs after every write, so it must be cheap and return plain data (no Date, Map or Set).
 */
export function useRecords<Value>(select: (records: RecordReader) => Value): Value {
  const previous = useRef<Value>(undefined);
  return useStore(useUserScope().recordStore, state => {
    const value = replaceEqualDeep(previous.current, select(state.records));
    previous.current = value;
    return value;
  });
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): RecordDataByType[Type] | undefined {
  return useRecords(records => records.get(type, id));
}

/** Lists a type's records in id order. The array changes only when a record of that type does. */
export function useRecordList<Type extends RecordType>(
  type: Type,
): readonly Identified<RecordDataByType[Type]>[] {
  return useStore(useUserScope().recordStore, state => state.records.list(type));
}

/** Returns a reader that changes on every write, as the `useMemo` dependency of costly derivations. */
export function useRecordReader(): RecordReader {
  return useStore(useUserScope().recordStore, state => state.records);
}
