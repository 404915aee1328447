import fc from 'fast-check';
import {
  calculateGpa,
  COURSE_TYPES,
  formatGpa,
  GRADE_POINTS,
  GRADES,
  type GradedCourse,
} from './gpa';

const PROPERTY_OPTIONS = {seed: 20270104, numRuns: 500};
const courseLists = fc.array(
  fc.record({
    grade: fc.constantFrom(...GRADES),
    credits: fc.integer({min: 25, max: 200}).map(hundredths => hundredths / 100),
    type: fc.constantFrom(...COURSE_TYPES),
  }),
  {minLength: 1, maxLength: 100},
);

function createCourse(grade: GradedCourse['grade'], overrides: Partial<GradedCourse> = {}) {
  return {grade, credits: 1, type: 'regular' as const, ...overrides};
}

describe('calculateGpa', () => {
  it('gives an AP A and a regular B 3.5 unweighted and 4.0 weighted', () => {
    const gpa = calculateGpa([createCourse('A', {type: 'ap'}), createCourse('B')]);
    expect(gpa).toEqual({unweightedGpa: 3.5, weightedGpa: 4});
  });

  it('rounds A, A, A, A- half up to 3.93', () => {
    const courses = (['A', 'A', 'A', 'A-'] as const).map(grade => createCourse(grade));
    expect(calculateGpa(courses)?.unweightedGpa).toBe(3.93);
  });

  it('rounds once, so 3.9248 is 3.92', () => {
    const courses = [createCourse('A', {credits: 1.499}), createCourse('A-', {credits: 0.501})];
    expect(calculateGpa(courses)?.unweightedGpa).toBe(3.92);
  });

  it('scores the grades from A+ at 4 down to F, with no F+ or F-', () => {
    const gpas = GRADES.map(grade => calculateGpa([createCourse(grade)])?.unweightedGpa);
    expect(gpas).toEqual([4, 4, 3.7, 3.3, 3, 2.7, 2.3, 2, 1.7, 1.3, 1, 0.7, 0]);
  });

  it.each([
    ['regular', 3],
    ['honors', 3.5],
    ['ap', 4],
    ['ib', 4],
    ['dual', 4],
  ] as const)('weights a B of type %s as %d', (type, expected) => {
    expect(calculateGpa([createCourse('B', {type})])?.weightedGpa).toBe(expected);
  });

  it('counts the credits of an F and gives it no bonus', () => {
    const gpa = calculateGpa([createCourse('A'), createCourse('F', {type: 'ap'})]);
    expect(gpa).toEqual({unweightedGpa: 2, weightedGpa: 2});
  });

  it('weights courses by credits', () => {
    const courses = [createCourse('A', {credits: 2}), createCourse('C', {credits: 0.5})];
    expect(calculateGpa(courses)?.unweightedGpa).toBe(3.6);
  });

  it('returns null without courses', () => {
    expect(calculateGpa([])).toBeNull();
  });

  it('keeps the unweighted GPA between the lowest and highest grade', () => {
    fc.assert(
      fc.property(courseLists, courses => {
        const points = courses.map(course => GRADE_POINTS[course.grade]);
        const {unweightedGpa} = calculateGpa(courses)!;
        expect(unweightedGpa).toBeGreaterThanOrEqual(Math.min(...points));
        expect(unweightedGpa).toBeLessThanOrEqual(Math.max(...points));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the weighted GPA 0 to 1 above the unweighted one', () => {
    fc.assert(
      fc.property(courseLists, courses => {
        const {unweightedGpa, weightedGpa} = calculateGpa(courses)!;
        const bonusInHundredths = Math.round((weightedGpa - unweightedGpa) * 100);
        expect(bonusInHundredths).toBeGreaterThanOrEqual(0);
        expect(bonusInHundredths).toBeLessThanOrEqual(100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('does not depend on the order of courses', () => {
    fc.assert(
      fc.property(courseLists, courses => {
        expect(calculateGpa([...courses].reverse())).toEqual(calculateGpa(courses));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatGpa', () => {
  it.each([
    [3.5, '3.50'],
    [0, '0.00'],
    [undefined, '—'],
  ])('formats %s as %s', (gpa, expected) => {
    expect(formatGpa(gpa)).toBe(expected);
  });
});
