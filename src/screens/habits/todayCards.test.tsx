import {fireEvent, screen, userEvent, within} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createTestServices} from '../../../test/createTestServices';
import {createFuelLog, TODAY} from '../../../test/factories';
import {createRoutineRecords, createTrainingRecords} from '../../../test/habitRecords';
import {renderApp, resumeApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import * as cardModule from '../../components/Card';

const BOTH_ROUTINES = [
  ...createRoutineRecords({title: 'Make my bed'}, ['2027-01-14']),
  ...createRoutineRecords({title: 'Pack my bag', slot: 'night'}),
];
const MONDAYS = {effectiveFrom: '2027-01-01', weekdays: [1]};

const getHabit = (name: RegExp) => screen.getByRole('checkbox', {name});

afterEach(() => jest.restoreAllMocks());

describe('routines', () => {
  it('extends the streak of a ticked habit', async () => {
    await renderApp({records: BOTH_ROUTINES});

    await userEvent.press(getHabit(/Make my bed/));

    expect(await within(getHabit(/Make my bed/)).findByLabelText('2-day streak')).toBeOnTheScreen();
  });

  it('plays a haptic on a tick', async () => {
    const {services} = await renderApp({records: BOTH_ROUTINES});

    await userEvent.press(getHabit(/Pack my bag/));

    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it('lists the night routine first in the evening', async () => {
    await renderApp({records: BOTH_ROUTINES, services: createTestServices('2027-01-16T01:00:00Z')});

    expect(screen.getAllByRole('heading', {name: / routine$/})[0]).toHaveTextContent(
      'Night routine',
    );
  });

  it('keeps the last ticked habit in place to be unticked', async () => {
    await renderApp({records: BOTH_ROUTINES});
    await userEvent.press(getHabit(/Pack my bag/));
    await screen.findByRole('button', {name: 'Night routine, 1 of 1 done'});

    await userEvent.press(getHabit(/Pack my bag/));

    expect(
      await screen.findByRole('checkbox', {name: /Pack my bag/, checked: false}),
    ).toBeOnTheScreen();
  });

  it('folds a finished routine by the next visit', async () => {
    await renderApp({records: BOTH_ROUTINES});
    await userEvent.press(getHabit(/Pack my bag/));

    await resumeApp();

    expect(screen.getByRole('button', {name: 'Night routine, 1 of 1 done'})).toBeCollapsed();
    expect(screen.queryByText('Pack my bag')).toBeNull();
  });

  it('shows a habit that is not due only on request', async () => {
    const records = createRoutineRecords({title: 'Weigh in', schedules: [MONDAYS]});
    await renderApp({records: [...BOTH_ROUTINES, ...records]});
    expect(screen.queryByText('Weigh in')).toBeNull();

    await pressButton('1 on other days');

    expect(screen.getByText('Weigh in')).toBeOnTheScreen();
  });

  it('re-renders no other card than the score when a habit is ticked', async () => {
    const {Card} = cardModule;
    const onRender = jest.fn();
    jest.spyOn(cardModule, 'Card').mockImplementation(props => (
      <Profiler id={props['aria-label'] ?? 'unnamed card'} onRender={onRender}>
        <Card {...props} />
      </Profiler>
    ));
    const listRenderedCards = () => [...new Set(onRender.mock.calls.map(([id]) => id))].sort();
    await renderApp({records: [...BOTH_ROUTINES, ...createTrainingRecords()]});
    await userEvent.press(getHabit(/Pack my bag/));
    expect(listRenderedCards()).toEqual(
      expect.arrayContaining(['Morning routine', 'Training', 'Fuel']),
    );
    onRender.mockClear();

    await userEvent.press(getHabit(/Pack my bag/));

    expect(listRenderedCards()).toEqual(['Night routine', expect.stringMatching(/^Today’s score/)]);
  });
});

describe('training', () => {
  it('counts every quick add in a burst', async () => {
    await renderApp({records: createTrainingRecords()});
    const button = screen.getByRole('button', {name: 'Add 10 reps to Push-ups'});

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByText('20 of 50 reps')).toBeOnTheScreen();
  });

  it('saves a typed amount with a decimal comma', async () => {
    await renderApp({records: createTrainingRecords()});
    await pressButton(/^Log Push-ups/);

    await userEvent.type(screen.getByLabelText('Total so far'), '12,5', {submitEditing: true});

    expect(await screen.findByText('12.5 of 50 reps')).toBeOnTheScreen();
  });

  it('keeps an amount that is out of range, and says why', async () => {
    await renderApp({records: createTrainingRecords()});
    await pressButton(/^Log Push-ups/);

    await userEvent.type(screen.getByLabelText('Total so far'), '100001', {submitEditing: true});

    expect(await screen.findByText('Enter a number from 0 to 100000.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total so far')).toHaveDisplayValue('100001');
  });

  it('saves an amount typed across midnight to the day that it was for', async () => {
    const services = createTestServices('2027-01-16T04:55:00Z');
    const {readStoredRecords} = await renderApp({records: createTrainingRecords(), services});
    await pressButton(/^Log Push-ups/);
    services.clock.offsetMs = 10 * 60_000;
    await resumeApp();
    expect(screen.getByRole('heading', {name: 'Push-ups (Friday)'})).toBeOnTheScreen();

    await userEvent.type(screen.getByLabelText('Total so far'), '30', {submitEditing: true});

    expect((await readStoredRecords()).list('trainingLogs')).toMatchObject([
      {date: TODAY, amount: 30},
    ]);
  });

  it('takes no amount for a day that closed while its sheet was open', async () => {
    const {services} = await renderApp({records: createTrainingRecords()});
    await pressButton(/^Log Push-ups/);

    services.clock.offsetMs = 24 * 3_600_000;
    await resumeApp();

    expect(screen.getByRole('heading', {name: 'Friday has closed'})).toBeOnTheScreen();
    expect(screen.queryByLabelText('Total so far')).toBeNull();
  });

  it('shows training as met on a game day', async () => {
    await renderApp({
      records: [
        ...createTrainingRecords(),
        {type: 'dayStatuses', id: TODAY, data: {date: TODAY, status: 'game'}},
      ],
    });

    expect(screen.getByRole('button', {name: 'Training, Met: game day'})).toBeCollapsed();
  });
});

describe('fuel', () => {
  it('adds a cup of water from Today', async () => {
    await renderApp();

    await pressButton(/^Add a cup of water/);

    expect(await screen.findByText('1 of 8 cups')).toBeOnTheScreen();
  });

  it('logs no more than five meals', async () => {
    const {readStoredRecords} = await renderApp({
      records: [{type: 'fuelLogs', id: TODAY, data: createFuelLog({meals: 5})}],
    });

    await pressButton(/^Add a meal/);

    expect((await readStoredRecords()).get('fuelLogs', TODAY)?.meals).toBe(5);
  });

  it('steps sleep by a quarter hour', async () => {
    await renderApp({
      records: [{type: 'fuelLogs', id: TODAY, data: createFuelLog({sleepHours: 7})}],
    });
    await pressButton('Edit fuel');

    await pressButton('Increase Sleep');

    expect(await screen.findByText('7.25 h')).toBeOnTheScreen();
  });

  it('closes yesterday’s fuel at 10:00 instead of turning to today’s', async () => {
    const {services} = await renderApp({services: createTestServices('2027-01-15T14:59:00Z')});
    await pressButton(/^Finish yesterday/);
    await pressButton('Edit fuel');

    services.clock.offsetMs = 60_000;
    await resumeApp();

    expect(screen.getByText('Thursday has closed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Increase Water'})).toBeNull();
  });

  it('refuses sleep that is not in quarter hours', async () => {
    await renderApp();
    await pressButton(/^Log last night’s sleep/);

    await userEvent.type(screen.getByLabelText('Hours of sleep'), '7.3', {submitEditing: true});

    expect(await screen.findByText('Use steps of 0.25.')).toBeOnTheScreen();
  });
});
