import {setServerClock} from '../../dev/devApi';
import {addDaysToDate, listDates} from '../../src/domain/calendar';
import type {RecordChange} from '../../src/models/records';
import {createRecordId} from '../../src/services/recordId';
import {createCheckInRecords} from '../../test/checkInRecords';
import {createGoal, NOW, TODAY} from '../../test/factories';
import {createRoutineRecords, createTrainingRecords} from '../../test/habitRecords';
import {createSchedule} from '../../test/scoringRecords';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createAthlete, seedRecords} from '../support/users';

const START_DATE = '2026-11-23';
const SCHEDULE = createSchedule(START_DATE);
const AWAY_PERIOD = {startDate: '2027-01-04', endDate: '2027-01-06'};
const MISSED_DATES = [
  '2026-12-28',
  '2027-01-02',
  ...listDates(AWAY_PERIOD.startDate, AWAY_PERIOD.endDate),
];
const HABIT_TITLES = [
  'Make my bed',
  'Ten minutes of mobility',
  'Lay out tomorrow’s kit, pack my lunch and put my phone in the kitchen',
];

/** Returns seven weeks of uneven days, in which longer sleep goes with higher ratings. */
function createHistory(): RecordChange[] {
  const dates = listDates(START_DATE, TODAY).filter(date => !MISSED_DATES.includes(date));
  const habits = HABIT_TITLES.flatMap((title, order): RecordChange[] => {
    const doneDates = dates.filter((_, index) => order === 0 || index % (11 - order * 3) !== 0);
    return createRoutineRecords({title, order, schedules: [SCHEDULE]}, doneDates);
  });
  const days = dates.flatMap((date, index): RecordChange[] => {
    const isRested = index % 3 !== 0;
    const getRating = (period: number) => (isRested ? 5 : 3) - (index % period === 0 ? 2 : 0);
    return [
      ...createCheckInRecords([date], {
        physical: getRating(5),
        mental: getRating(4),
        spiritual: getRating(7),
        emotional: getRating(2),
        future: 4,
        notes: {emotional: 'Nervous about tryouts, but better after talking with Coach.'},
      }),
      {
        type: 'fuelLogs',
        id: date,
        data: {date, waterCups: 6 + (index % 4), meals: 3, sleepHours: isRested ? 8.5 : 6.75},
      },
    ];
  });
  return [
    ...createTrainingRecords(
      {schedules: [{...SCHEDULE, dailyTarget: 50}]},
      Object.fromEntries(dates.map((date, index) => [date, 20 + (index % 4) * 15])),
    ),
    {type: 'awayPeriods', id: createRecordId(), data: AWAY_PERIOD},
    {type: 'dayStatuses', id: '2027-01-09', data: {date: '2027-01-09', status: 'game'}},
    {type: 'goals', id: createRecordId(), data: createGoal({currentValue: 6})},
    ...habits,
    ...days,
  ];
}

test('progress with history', async ({server, openApp}) => {
  await setServerClock(server.client, `${START_DATE}T17:00:00Z`);
  const athlete = await createAthlete(server);
  await setServerClock(server.client, '2027-01-18T17:00:00Z');
  await seedRecords(athlete, createHistory());
  const page = await openApp(athlete);

  await expect(page.getByText('Week in review')).toBeVisible();
  await captureScreen(page, 'seasons-monday');
  await clickButton(page, /See your review/);
  await captureScreen(page, 'seasons-review');
  await clickButton(page, 'Back');
  await clickButton(page, /Open Progress/);
  await captureScreen(page, 'progress-history');
  await clickButton(page, /^Saturday, January 9.*Game day/);
  await captureScreen(page, 'progress-day');
});

test('progress of a new athlete', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server));

  await clickButton(page, /Open Progress/);
  await captureScreen(page, 'progress-empty');
  await clickButton(page, /^Time away/);
  await captureScreen(page, 'seasons-away-empty');
});

test('time away', async ({server, openApp}) => {
  await setServerClock(server.client, '2027-01-10T17:00:00Z');
  const athlete = await createAthlete(server);
  await setServerClock(server.client, NOW);
  await seedRecords(
    athlete,
    [-4, -1, 14].map(offset => ({
      type: 'awayPeriods',
      id: createRecordId(),
      data: {startDate: addDaysToDate(TODAY, offset), endDate: addDaysToDate(TODAY, offset + 1)},
    })),
  );
  const page = await openApp(athlete);

  await page.getByRole('checkbox', {name: 'Travel day'}).click();
  await captureScreen(page, 'seasons-away-today');
  await clickButton(page, 'Manage time away');
  await captureScreen(page, 'seasons-away-list');
  await clickButton(page, 'Plan time away');
  await clickButton(page, /^Last day/);
  await page.getByLabel('Pick Last day').fill('2027-03-01');
  await clickButton(page, 'OK');
  await captureScreen(page, 'seasons-away-error');
});

test('habit badge', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(athlete, createRoutineRecords({}, listDates('2027-01-09', '2027-01-14')));
  const page = await openApp(athlete);

  await page.getByRole('checkbox', {name: 'Make my bed'}).click();
  await expect(page.getByRole('dialog', {name: 'New badge'})).toBeVisible();
  await captureScreen(page, 'progress-celebration');
});
