import {listDates} from '../../src/domain/calendar';
import {createFuelLog, TODAY} from '../../test/factories';
import {createRoutineRecords, createTrainingRecords} from '../../test/habitRecords';
import {clickButton} from '../support/actions';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {createAthlete, seedRecords} from '../support/users';

const LONG_TITLE =
  'Ten minutes of hip and ankle mobility with the band before anyone else is awake';
const GYM_DAYS = {effectiveFrom: '2027-01-01', weekdays: [1, 3, 6]};

test('habits before any is added', async ({server, openApp}) => {
  const page = await openApp(await createAthlete(server));
  await expect(page.getByRole('button', {name: 'Build my routines'})).toBeVisible();
  await captureScreen(page, 'habits-today-empty');

  await clickButton(page, 'Build my routines');
  await captureScreen(page, 'routines-empty');
  await clickButton(page, 'Back');

  await clickButton(page, 'Set my standard');
  await captureScreen(page, 'training-empty');
  await clickButton(page, 'Add extra work');
  await page.getByRole('textbox', {name: 'Daily target'}).fill('1,000');
  await clickButton(page, 'Save');
  await captureScreen(page, 'training-form-errors');
});

test('habits in use', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  const bedRecords = createRoutineRecords({title: 'Make my bed'}, listDates('2027-01-04', TODAY));
  await seedRecords(athlete, [
    ...[3, 7].map(dayCount => {
      const kind = `${bedRecords[0]?.id}:${dayCount}`;
      return {
        type: 'badges' as const,
        id: kind,
        data: {kind, earnedAt: '2027-01-10T12:00:00.000Z'},
      };
    }),
    ...bedRecords,
    ...createRoutineRecords({title: LONG_TITLE, order: 1}, ['2027-01-14']),
    ...createRoutineRecords({title: 'Pack my gym bag', order: 2, schedules: [GYM_DAYS]}),
    ...createRoutineRecords({title: 'Pray or reflect', slot: 'night'}, [TODAY]),
    ...createTrainingRecords({name: 'Push-ups'}, {[TODAY]: 50}),
    ...createTrainingRecords({name: LONG_TITLE, unit: 'minutes', order: 1}, {[TODAY]: 20}),
    ...createTrainingRecords({
      name: 'Sprints',
      order: 2,
      schedules: [{...GYM_DAYS, dailyTarget: 8}],
    }),
    {type: 'fuelLogs', id: TODAY, data: createFuelLog({waterCups: 5, meals: 3, sleepHours: 7.25})},
  ]);
  const page = await openApp(athlete);
  await expect(page.getByText('20 of 50 min')).toBeVisible();
  await captureScreen(page, 'habits-today');

  await clickButton(page, /^Log Push-ups/);
  await captureScreen(page, 'training-amount');
  await clickButton(page, 'Close');

  await clickButton(page, 'Edit morning routine');
  await captureScreen(page, 'routines-list');
  await clickButton(page, 'Reorder');
  await captureScreen(page, 'routines-reorder');
  await clickButton(page, /^Make my bed/);
  await captureScreen(page, 'routines-form');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await clickButton(page, 'Edit training');
  await captureScreen(page, 'training-list');
  await clickButton(page, 'Back');

  await clickButton(page, 'Edit fuel');
  await captureScreen(page, 'fuel');
  await clickButton(page, 'Enter hours');
  await captureScreen(page, 'fuel-sleep');
});

test('habits on a rest day after the trial', async ({server, openApp}) => {
  const athlete = await createAthlete(server);
  await seedRecords(athlete, [
    ...createRoutineRecords({title: 'Pack my gym bag', schedules: [GYM_DAYS]}),
    ...createTrainingRecords(),
    {type: 'dayStatuses', id: TODAY, data: {date: TODAY, status: 'rest'}},
  ]);
  await athlete.client.post('/dev/billing/expire');
  const page = await openApp(athlete);
  await clickButton(page, 'Training, Met: rest day');
  await clickButton(page, 'Morning routine, Nothing scheduled');
  await clickButton(page, /1 on other days/);
  await captureScreen(page, 'habits-today-rest');

  await clickButton(page, 'Edit morning routine');
  await expect(page.getByRole('button', {name: 'See plans'})).toBeVisible();
  await captureScreen(page, 'routines-read-only');
});
