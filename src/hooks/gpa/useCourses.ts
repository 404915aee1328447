import {copyCourses, type CourseFields, sortCourses} from '../../domain/courses';
import type {Course, Identified, RecordChange} from '../../models/records';
import {createRecordId} from '../../services/recordId';
import {useRecordList} from '../records/useRecords';
import {useWriteRecords} from '../records/useWriteRecords';

/** Lists the courses that are in the calculator now. */
export function useCourses(): Identified<Course>[] {
  return sortCourses(useRecordList('courses'));
}

/** Returns a function that updates a course, or adds it at `order`, by default the end. */
export function useSaveCourse(): (
  id: string,
  fields: CourseFields & {order?: number},
) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return (id, fields) =>
    writeRecords(records => {
      const lastOrder = Math.max(-1, ...records.list('courses').map(course => course.order));
      const order = records.get('courses', id)?.order ?? fields.order ?? lastOrder + 1;
      return [{type: 'courses', id, data: {...fields, order}}];
    });
}

export function useDeleteCourse(): (id: string) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return id => writeRecords(() => [{type: 'courses', id, data: null}]);
}

/** Returns a function that puts copies of `courses` in place of all the calculator's courses. */
export function useReplaceCourses(): (courses: readonly Course[]) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return courses =>
    writeRecords(records => [
      ...records.list('courses').map(({id}): RecordChange => ({type: 'courses', id, data: null})),
      ...copyCourses(courses).map((data): RecordChange => ({
        type: 'courses',
        id: createRecordId(),
        data,
      })),
    ]);
}
