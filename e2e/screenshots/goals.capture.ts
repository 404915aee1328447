import {randomUUID} from 'node:crypto';
import {expireEntitlement} from '../../dev/devApi';
import type {Course, Goal, RecordChange} from '../../src/models/records';
import {createCourse, createGoal, NOW} from '../../test/factories';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createAthlete, seedRecords} from '../support/users';

const COURSES: Course[] = [
  createCourse({name: 'Biology', type: 'ap'}),
  createCourse({name: 'Algebra II', grade: 'B+', type: 'honors', order: 1}),
  createCourse({
    name: 'Introduction to Comparative Government and International Relations',
    grade: 'C-',
    type: 'dual',
    credits: 0.5,
    order: 2,
  }),
];

function createGoalRecord(overrides: Partial<Goal>): RecordChange {
  return {type: 'goals', id: randomUUID(), data: createGoal({unit: 'sessions', ...overrides})};
}

function createGoalRecords(): RecordChange[] {
  const year = createGoalRecord({
    horizon: 'year',
    title: 'Earn a starting spot',
    why: 'I want my little brother to see what steady work can do.',
    startDate: '2026-09-01',
    dueDate: '2027-09-01',
    targetValue: 150,
    currentValue: 58,
  });
  const quarter = createGoalRecord({
    horizon: 'q90',
    parentGoalId: year.id,
    title: 'Sharpen my left foot',
    startDate: '2026-12-01',
    dueDate: '2027-03-01',
    targetValue: 40,
    currentValue: 21,
  });
  const month = createGoalRecord({parentGoalId: quarter.id, currentValue: 3});
  const week = {horizon: 'week', parentGoalId: month.id, targetValue: 3} as const;
  return [
    year,
    quarter,
    month,
    createGoalRecord({
      ...week,
      title: 'Three wall-ball sessions',
      startDate: '2027-01-11',
      dueDate: '2027-01-17',
      currentValue: 2,
    }),
    createGoalRecord({
      ...week,
      title: 'Back to work',
      dueDate: '2027-01-08',
      currentValue: 3,
      status: 'done',
    }),
    createGoalRecord({
      title: 'Learn to juggle',
      area: 'mental',
      currentValue: 2,
      status: 'dropped',
    }),
    createGoalRecord({
      title: 'Read every book on the list that Coach handed out before the winter tournament',
      area: 'future',
      dueDate: '2027-01-12',
      targetValue: 1_250_000,
      currentValue: 480_500.5,
      unit: 'words read before bedtime',
    }),
  ];
}

test('the Goal Finder', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server));
  await page.getByRole('tab', {name: 'Goals'}).click();
  await captureScreen(page, 'goals-empty');
  await clickButton(page, 'Find my goal');
  await captureScreen(page, 'goals-finder-area');
  await clickButton(page, 'Continue');
  await clickButton(page, /Earn a starting spot/);
  await captureScreen(page, 'goals-finder-what');
  await clickButton(page, 'Continue');
  await page.getByRole('textbox', {name: 'Why it matters'}).fill('I love this game.');
  await captureScreen(page, 'goals-finder-why');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'goals-finder-deadline');
  await clickButton(page, 'Set my goal');
  await expect(page.getByRole('heading', {name: 'Break it down'})).toBeVisible();
  await captureScreen(page, 'goals-breakdown');
});

test('goals', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(athlete, createGoalRecords());
  const page = await openApp(athlete);
  await page.getByRole('tab', {name: 'Goals'}).click();
  await expect(page.getByRole('group', {name: 'Earn a starting spot'})).toBeVisible();
  await captureScreen(page, 'goals-list');
  await clickButton(page, /Past goals/);
  await captureScreen(page, 'goals-past');
  await clickButton(page, 'Back');
  await clickButton(page, /^30-day goal.*Extra shooting sessions/);
  await captureScreen(page, 'goals-detail');
  await clickButton(page, 'Update progress: Three wall-ball sessions');
  await captureScreen(page, 'goals-progress');
  await clickButton(page, 'Add 1');
  await expect(page.getByText('Goal achieved.')).toBeVisible();
  await captureScreen(page, 'goals-finished');
  await clickButton(page, 'Done');
  await clickButton(page, /Add a smaller goal/);
  await page.getByRole('textbox', {name: 'Target'}).fill('0');
  await captureScreen(page, 'goals-editor');
});

test('goals without a membership', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(athlete, createGoalRecords());
  await expireEntitlement(athlete.client);
  const page = await openApp(athlete);
  await expect(page.getByText('Three wall-ball sessions')).toBeVisible();
  await captureScreen(page, 'today-goal-read-only');
  await page.getByRole('tab', {name: 'Goals'}).click();
  await captureScreen(page, 'goals-read-only');
});

test('GPA', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const page = await openApp(athlete);
  await page.getByRole('tab', {name: 'Goals'}).click();
  await clickButton(page, /GPA calculator/);
  await captureScreen(page, 'gpa-empty');
  const result = {termName: 'Fall semester', courses: COURSES.slice(0, 2), savedAt: NOW};
  await seedRecords(athlete, [
    ...COURSES.map((data): RecordChange => ({type: 'courses', id: randomUUID(), data})),
    {type: 'gpaResults', id: randomUUID(), data: result},
  ]);
  await expect(page.getByText('Fall semester')).toBeVisible();
  await captureScreen(page, 'gpa-calculator');
  await clickButton(page, /Algebra II/);
  await captureScreen(page, 'gpa-course');
  await clickButton(page, 'Back');
  await clickButton(page, /Fall semester/);
  await captureScreen(page, 'gpa-result');
  await clickButton(page, 'Edit in the calculator');
  await captureScreen(page, 'gpa-unsaved');
});
