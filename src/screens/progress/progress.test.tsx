import {screen, userEvent, within} from '@testing-library/react-native';
import {createCheckInRecords} from '../../../test/checkInRecords';
import {createAccount, createFuelLog, createProfile, TODAY} from '../../../test/factories';
import {createRoutineRecords, createTrainingRecords} from '../../../test/habitRecords';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import {listDates} from '../../domain/calendar';

const ALL_FIVES = {physical: 5, mental: 5, spiritual: 5, emotional: 5, future: 5};

async function openProgress(options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp(options);
  await pressButton(/Open Progress$/);
}

describe('score hero', () => {
  it('shows the score with its three parts', async () => {
    await renderApp({
      records: [
        ...createCheckInRecords([TODAY], ALL_FIVES),
        {type: 'fuelLogs', id: TODAY, data: createFuelLog({waterCups: 8})},
      ],
    });

    expect(
      screen.getByRole('button', {
        name: 'Today’s score: 54.2 out of 100. Check-in 50 of 50, Routines 0 of 25, Train & fuel 4.2 of 25. Open Progress',
      }),
    ).toBeOnTheScreen();
  });

  it('explains where the points came from', async () => {
    await renderApp({records: createRoutineRecords({}, [TODAY])});

    await pressButton('See where today’s points came from');

    expect(screen.getByText('1 of 1 done. Each earns an equal share.')).toBeOnTheScreen();
  });
});

describe('Progress', () => {
  it('invites a new athlete to check in', async () => {
    await openProgress({account: createAccount({profile: createProfile({startDate: TODAY})})});

    expect(screen.getByLabelText('Week so far: —')).toBeOnTheScreen();
    expect(screen.getByText('Your story starts today')).toBeOnTheScreen();
  });

  it('shows the weekly score and both streaks', async () => {
    const dates = [...listDates('2027-01-01', '2027-01-05'), '2027-01-13', '2027-01-14'];
    await openProgress({records: createCheckInRecords(dates, ALL_FIVES)});

    expect(screen.getByLabelText('Week so far: 25')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: 5')).toBeOnTheScreen();
  });

  it('tells earned badges from unearned ones', async () => {
    await openProgress({records: createCheckInRecords(listDates('2027-01-01', '2027-01-03'))});

    const shelf = within(screen.getByLabelText('Check-in streak'));
    expect(shelf.getByLabelText('3-day badge, earned')).toBeOnTheScreen();
    expect(shelf.getByLabelText('7-day badge, not earned yet')).toBeOnTheScreen();
  });

  it('pages the calendar back to the month of onboarding', async () => {
    await openProgress({
      account: createAccount({profile: createProfile({startDate: '2026-12-20'})}),
      records: createCheckInRecords(['2026-12-21']),
    });

    await pressButton('Previous month');

    expect(screen.getByRole('button', {name: 'Monday, December 21: 25'})).toBeEnabled();
    expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });

  it('marks planned time away on the calendar', async () => {
    const period = {startDate: '2027-01-20', endDate: '2027-01-20'};
    await openProgress({
      records: [...createCheckInRecords([TODAY]), {type: 'awayPeriods', id: 'trip', data: period}],
    });

    expect(screen.getByLabelText('Wednesday, January 20: time away')).toBeOnTheScreen();
  });

  it('names the areas in a Rookie’s words', async () => {
    await openProgress({
      account: createAccount({profile: createProfile({level: 'rookie'})}),
      records: createCheckInRecords([TODAY]),
    });

    expect(screen.getByLabelText('Dreams: 3 out of 5 on average')).toBeOnTheScreen();
  });

  it('opens a past day with its notes and the target of that day', async () => {
    const date = '2027-01-01';
    const weekdays = [1, 2, 3, 4, 5, 6, 7];
    const schedules = [
      {effectiveFrom: date, weekdays, dailyTarget: 50},
      {effectiveFrom: TODAY, weekdays, dailyTarget: 100},
    ];
    await openProgress({
      records: [
        ...createCheckInRecords([date], {notes: {physical: 'Sore calves'}}),
        ...createTrainingRecords({schedules}, {[date]: 50}),
      ],
    });

    await pressButton('Friday, January 1: 37.5');

    expect(screen.getByText('Sore calves')).toBeOnTheScreen();
    expect(screen.getByText('50 of 50 reps')).toBeOnTheScreen();
  });
});

it('celebrates a habit badge earned on Today, once', async () => {
  await renderApp({
    records: createRoutineRecords({}, ['2027-01-13', '2027-01-14']),
  });

  await userEvent.press(screen.getByRole('checkbox', {name: /Make my bed/}));

  expect(await screen.findByText('Three in a row. That’s how habits start.')).toBeOnTheScreen();
  await pressButton('Keep it going');
  expect(screen.queryByText('New badge')).toBeNull();
});
