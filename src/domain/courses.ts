import {z} from 'zod';
import type {Course, GpaResult} from '../models/records';
import {createDecimalSchema, createTextSchema} from './fields';
import {COURSE_TYPES, GRADES} from './gpa';
import {CREDITS_RANGE, MAX_COURSE_NAME_LENGTH, MAX_TERM_NAME_LENGTH} from './limits';

export const courseSchema = z.object({
  name: createTextSchema({maxLength: MAX_COURSE_NAME_LENGTH}),
  grade: z.enum(GRADES),
  credits: createDecimalSchema(CREDITS_RANGE),
  type: z.enum(COURSE_TYPES),
});

export const termSchema = z.object({termName: createTextSchema({maxLength: MAX_TERM_NAME_LENGTH})});

export type CourseFields = z.output<typeof courseSchema>;

export function sortCourses<Item extends Course>(courses: readonly Item[]): Item[] {
  return [...courses].sort((first, second) => first.order - second.order);
}

/** Copies `courses` in order, without their ids and numbered from 0. */
export function copyCourses(courses: readonly Course[]): Course[] {
  return sortCourses(courses).map(({name, grade, credits, type}, order) => ({
    name,
    grade,
    credits,
    type,
    order,
  }));
}

/** Tells whether clearing `courses` would lose anything, because no result holds exactly them. */
export function hasUnsavedCourses(
  courses: readonly Course[],
  results: readonly GpaResult[],
): boolean {
  const serializedCourses = JSON.stringify(copyCourses(courses));
  return (
    courses.length > 0 &&
    !results.some(result => JSON.stringify(copyCourses(result.courses)) === serializedCourses)
  );
}
