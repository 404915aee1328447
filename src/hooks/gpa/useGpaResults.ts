import {copyCourses} from '../../domain/courses';
import type {GpaResult, Identified} from '../../models/records';
import {useRecordList} from '../records/useRecords';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

/** Lists the saved results, latest first. */
export function useGpaResults(): Identified<GpaResult>[] {
  return [...useRecordList('gpaResults')].sort(
    (first, second) => Date.parse(second.savedAt) - Date.parse(first.savedAt),
  );
}

/** Returns a function that saves the calculator's courses as the result `id`. */
export function useSaveGpaResult(): (id: string, termName: string) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  const {clock} = useServices();
  return (id, termName) =>
    writeRecords(records => {
      const courses = copyCourses(records.list('courses'));
      const savedAt = clock.getNow().toISOString();
      return [{type: 'gpaResults', id, data: {termName, courses, savedAt}}];
    });
}

export function useDeleteGpaResult(): (id: string) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return id => writeRecords(() => [{type: 'gpaResults', id, data: null}]);
}
