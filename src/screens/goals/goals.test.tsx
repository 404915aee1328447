import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Button} from 'react-native';
import {createTestServices} from '../../../test/createTestServices';
import {createAccount, createGoal, createProfile, TODAY} from '../../../test/factories';
import {flushTabNavigator, renderApp} from '../../../test/renderApp';
import {addDaysToDate} from '../../domain/calendar';
import type {DateTimePickerProps} from '../../models/picker';
import type {Goal, RecordChange} from '../../models/records';

const YEAR_ID = '01900000-0000-7000-8000-000000000001';
const CHILD_ID = '01900000-0000-7000-8000-000000000002';
const ROOKIE = createAccount({profile: createProfile({level: 'rookie'})});

function createRecord(id: string, overrides: Partial<Goal>): RecordChange {
  return {type: 'goals', id, data: createGoal({unit: 'runs', ...overrides})};
}

function createYearGoal(overrides: Partial<Goal> = {}) {
  const dates = {startDate: '2027-01-01', dueDate: '2028-01-01'};
  return createRecord(YEAR_ID, {
    horizon: 'year',
    title: 'Make varsity',
    targetValue: 100,
    ...dates,
    ...overrides,
  });
}

function createChildGoal(overrides: Partial<Goal> = {}) {
  return createRecord(CHILD_ID, {title: 'January runs', parentGoalId: YEAR_ID, ...overrides});
}

/** A phone whose date picker offers only `date`. */
function createServicesPicking(date: string) {
  function DateTimePicker({isVisible, onConfirm}: DateTimePickerProps) {
    return isVisible ? <Button title="Pick" onPress={() => onConfirm(date)} /> : null;
  }
  return {...createTestServices(), DateTimePicker};
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

async function openGoals(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', {name: 'Goals'}));
  await flushTabNavigator();
  return app;
}

async function openGoal(title: string) {
  await userEvent.press(await screen.findByText(title));
}

describe('the list', () => {
  it('shows today’s mark and the rate that catches up', async () => {
    await openGoals({records: [createChildGoal({currentValue: 3})]});

    expect(screen.getByText('Today’s mark: 4.7')).toBeVisible();
    expect(screen.getByText('4 a week from here')).toBeVisible();
  });

  it('marks an unfinished goal after its due date as past due', async () => {
    await openGoals({records: [createChildGoal({dueDate: '2027-01-14'})]});

    expect(screen.getByText('Past due')).toBeVisible();
  });

  it('hides GPA and 90-day goals from Rookie', async () => {
    await openGoals({
      account: ROOKIE,
      records: [createYearGoal(), createChildGoal({horizon: 'q90'})],
    });

    expect(screen.getByText('Make varsity')).toBeVisible();
    expect(screen.queryByText('January runs')).toBeNull();
    expect(screen.queryByText('GPA calculator')).toBeNull();
  });

  it('renders only the first of five years of past goals', async () => {
    const records = Array.from({length: 260}, (_item, index) => {
      const dueDate = addDaysToDate(TODAY, -7 * (index + 1));
      const id = `01900000-0000-7000-8000-${String(index).padStart(12, '0')}`;
      const startDate = addDaysToDate(dueDate, -7);
      return createRecord(id, {
        horizon: 'week',
        status: 'done',
        title: 'Old week',
        startDate,
        dueDate,
      });
    });
    await openGoals({records});

    await pressButton(/Past goals/);

    expect(screen.getAllByText('Old week').length).toBeLessThan(30);
  });
});

describe('progress', () => {
  it('updates this week’s goal from Today in two taps', async () => {
    const app = await renderApp({records: [createChildGoal({horizon: 'week'})]});

    await pressButton('Update progress: January runs');
    await pressButton('Add 2');

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.currentValue).toBe(2);
  });

  it('counts toward a parent with the same unit', async () => {
    const app = await openGoals({records: [createYearGoal(), createChildGoal()]});

    await pressButton('Update progress: January runs');
    await pressButton('Add 2');

    expect((await app.readStoredRecords()).get('goals', YEAR_ID)?.currentValue).toBe(2);
  });

  it('leaves the parent alone when the athlete unticks it', async () => {
    const app = await openGoals({records: [createYearGoal(), createChildGoal()]});

    await pressButton('Update progress: January runs');
    await userEvent.press(screen.getByRole('checkbox', {name: /bigger goal/}));
    await pressButton('Add 2');

    expect((await app.readStoredRecords()).get('goals', YEAR_ID)?.currentValue).toBe(0);
  });

  it('takes the amount back on Undo', async () => {
    const app = await openGoals({records: [createChildGoal({currentValue: 3})]});
    await pressButton('Update progress: January runs');
    await pressButton('Add 2');

    await pressButton('Undo');

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.currentValue).toBe(3);
  });

  it('celebrates a typed total that reaches the target', async () => {
    await openGoals({records: [createChildGoal()]});

    await pressButton('Update progress: January runs');
    fireEvent.changeText(screen.getByLabelText('Or type your total so far'), '10');
    await pressButton('Save total');

    expect(await screen.findByText('Goal achieved.')).toBeVisible();
  });
});

describe('status', () => {
  it.each([
    ['Finish', 'done'],
    ['Drop', 'dropped'],
  ] as const)('%s marks a goal as %s', async (action, expected) => {
    const app = await openGoals({records: [createChildGoal()]});
    await openGoal('January runs');

    await pressButton(action);

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.status).toBe(expected);
  });

  it('reopens a dropped goal from Past goals', async () => {
    const app = await openGoals({records: [createChildGoal({status: 'dropped'})]});
    await pressButton(/Past goals/);
    await openGoal('January runs');

    await pressButton('Reopen');

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.status).toBe('active');
  });

  it('reopens a reached goal with a higher target', async () => {
    const app = await openGoals({records: [createChildGoal({status: 'done', currentValue: 10})]});
    await pressButton(/Past goals/);
    await openGoal('January runs');

    await pressButton('Reopen');
    await userEvent.paste(screen.getByLabelText('Target'), '15');
    await pressButton('Save goal');

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.status).toBe('active');
  });
});

describe('the editor', () => {
  it('refuses a target of 0 beside the field', async () => {
    await openGoals();
    await pressButton('Add a goal');

    await userEvent.paste(screen.getByLabelText('Target'), '0');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a number from 0.01/);
  });

  it('refuses a due date after the parent’s', async () => {
    const services = createServicesPicking('2028-01-02');
    await openGoals({services, records: [createYearGoal(), createChildGoal()]});
    await openGoal('January runs');
    await pressButton('Edit goal');

    await pressButton(/^Due date/);
    await pressButton('Pick');

    expect(screen.getByRole('alert')).toHaveTextContent(/“Make varsity”, which is due Jan 1, 2028/);
    expect(screen.getByRole('button', {name: 'Save goal'})).toBeDisabled();
  });

  it('refuses to move a parent before its child, and names the child', async () => {
    const services = createServicesPicking('2027-01-30');
    await openGoals({services, records: [createYearGoal(), createChildGoal()]});
    await openGoal('Make varsity');
    await pressButton('Edit goal');

    await pressButton(/^Due date/);
    await pressButton('Pick');

    expect(screen.getByRole('alert')).toHaveTextContent(/“January runs” is part of this goal/);
  });

  it('proposes this week’s target from Today', async () => {
    await renderApp({records: [createYearGoal()]});

    await pressButton(/Set this week’s goal/);

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('2');
  });

  it('keeps a typed target when the horizon changes', async () => {
    await renderApp({records: [createYearGoal()]});
    await pressButton(/Set this week’s goal/);
    await userEvent.paste(screen.getByLabelText('Target'), '7');

    await userEvent.press(screen.getByRole('radio', {name: '30 days'}));

    expect(screen.getByLabelText('Target')).toHaveDisplayValue('7');
  });

  it('keeps the link to a hidden parent when Rookie edits its child', async () => {
    const records = [createYearGoal({horizon: 'q90'}), createChildGoal()];
    const app = await openGoals({account: ROOKIE, records});
    await openGoal('January runs');
    await pressButton('Edit goal');

    await userEvent.paste(screen.getByLabelText('Goal name'), 'Winter runs');
    await pressButton('Save goal');

    expect((await app.readStoredRecords()).get('goals', CHILD_ID)).toMatchObject({
      title: 'Winter runs',
      parentGoalId: YEAR_ID,
    });
  });
});

describe('the Goal Finder', () => {
  it('keeps the answers after Back', async () => {
    await openGoals();
    await pressButton('Find my goal');
    await pressButton('Continue');
    await pressButton(/Build my engine/);

    await pressButton('Back');
    await pressButton('Continue');

    expect(screen.getByLabelText('Goal name')).toHaveDisplayValue('Build my engine');
  });

  it('asks for a name and a target before the next step', async () => {
    await openGoals();
    await pressButton('Find my goal');
    await pressButton('Continue');

    await pressButton('Continue');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });
});

it('links each included step of a breakdown to the previous included one', async () => {
  const app = await openGoals({records: [createYearGoal()]});
  await pressButton('Break it down');

  await userEvent.press(screen.getByRole('switch', {name: '90-day goal'}));
  await pressButton('Add 2 goals');

  const goals = (await app.readStoredRecords()).list('goals');
  const monthGoal = goals.find(goal => goal.horizon === 'd30');
  expect(monthGoal?.parentGoalId).toBe(YEAR_ID);
  expect(goals.find(goal => goal.horizon === 'week')?.parentGoalId).toBe(monthGoal?.id);
});

describe('without an entitlement', () => {
  const routes = {
    'GET /entitlements': () => ({
      source: 'trial',
      active: false,
      expiresAt: null,
      clubName: null,
      planId: null,
    }),
  };

  async function openReadOnlyGoal() {
    const app = await openGoals({routes, records: [createChildGoal()]});
    await screen.findByRole('button', {name: 'See plans'});
    await openGoal('January runs');
    return app;
  }

  it('leaves the goal for the paywall instead of dropping it', async () => {
    const app = await openReadOnlyGoal();

    await pressButton('Drop');

    await waitFor(() => expect(screen.queryByRole('button', {name: 'Drop'})).toBeNull());
    expect((await app.readStoredRecords()).get('goals', CHILD_ID)?.status).toBe('active');
  });

  it('still deletes a goal', async () => {
    const app = await openReadOnlyGoal();

    await pressButton('Delete goal');
    await pressButton('Delete');

    expect((await app.readStoredRecords()).list('goals')).toEqual([]);
  });
});
