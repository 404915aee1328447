import type {Course} from '../models/records';
import {sumValues, toMillionths} from './decimal';
import {NO_VALUE_TEXT} from './score';

export type GradedCourse = Pick<Course, 'grade' | 'credits' | 'type'>;

export interface Gpa {
  unweightedGpa: number;
  weightedGpa: number;
}

export const GRADE_POINTS: Record<Course['grade'], number> = {
  'A+': 4,
  A: 4,
  'A-': 3.7,
  'B+': 3.3,
  B: 3,
  'B-': 2.7,
  'C+': 2.3,
  C: 2,
  'C-': 1.7,
  'D+': 1.3,
  D: 1,
  'D-': 0.7,
  F: 0,
};

/** What each course type adds to the weighted points of any grade but F. */
export const COURSE_TYPE_BONUSES: Record<Course['type'], number> = {
  regular: 0,
  honors: 0.5,
  ap: 1,
  ib: 1,
  dual: 1,
};

/** Highest first. */
export const GRADES = Object.keys(GRADE_POINTS) as Course['grade'][];
export const COURSE_TYPES = Object.keys(COURSE_TYPE_BONUSES) as Course['type'][];

function getUnweightedPoints(course: GradedCourse): number {
  return GRADE_POINTS[course.grade];
}

function getWeightedPoints(course: GradedCourse): number {
  return course.grade === 'F' ? 0 : GRADE_POINTS[course.grade] + COURSE_TYPE_BONUSES[course.type];
}

// Both sums are integers, so a mean of exactly 3.925 is exactly 392.5 hundredths and rounds up.
function averagePoints(
  courses: readonly GradedCourse[],
  getPoints: (course: GradedCourse) => number,
): number {
  const creditTotal = sumValues(courses.map(course => toMillionths(course.credits)));
  const pointTotal = sumValues(
    courses.map(course => Math.round(getPoints(course) * 100) * toMillionths(course.credits)),
  );
  return Math.round(pointTotal / creditTotal) / 100;
}

/** Returns the credit-weighted means, rounded half up to two decimals, or null without courses. */
export function calculateGpa(courses: readonly GradedCourse[]): Gpa | null {
  if (courses.length === 0) {
    return null;
  }
  return {
    unweightedGpa: averagePoints(courses, getUnweightedPoints),
    weightedGpa: averagePoints(courses, getWeightedPoints),
  };
}

/** Formats a GPA with two decimals, or "—" when there is none. */
export function formatGpa(gpa: number | undefined): string {
  return gpa === undefined ? NO_VALUE_TEXT : gpa.toFixed(2);
}
