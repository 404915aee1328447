import {createCourse, NOW} from '../../test/factories';
import {courseSchema, hasUnsavedCourses} from './courses';

it.each([
  ['0.24', undefined],
  ['0.25', 0.25],
  ['0,5', 0.5],
  ['2', 2],
  ['2.01', undefined],
])('reads credits of "%s" as %s', (text, expected) => {
  expect(courseSchema.shape.credits.safeParse(text).data).toBe(expected);
});

describe('hasUnsavedCourses', () => {
  const results = [{termName: 'Fall', savedAt: NOW, courses: [createCourse()]}];

  it('is false without courses', () => {
    expect(hasUnsavedCourses([], [])).toBe(false);
  });

  it('is false when a result holds the same courses', () => {
    expect(hasUnsavedCourses([createCourse({order: 7})], results)).toBe(false);
  });

  it('is true when a grade differs from the saved one', () => {
    expect(hasUnsavedCourses([createCourse({grade: 'B'})], results)).toBe(true);
  });
});
