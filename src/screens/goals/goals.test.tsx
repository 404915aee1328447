import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {TODAY} from '../../../test/factories';
import {READ_ONLY_ROUTES} from '../../../test/fakeApi';
import {
  CHILD_ID,
  createChildGoal,
  createGoalChange,
  createYearGoal,
  openGoal,
  openGoals,
  ROOKIE,
  YEAR_ID,
} from '../../../test/goalFixtures';
import {receiveChange} from '../../../test/receiveChange';
import {renderApp} from '../../../test/renderApp';
import {pressButton, pressButtons} from '../../../test/userActions';
import {addDaysToDate} from '../../domain/calendar';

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
      return createGoalChange(id, {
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

it('lets another phone’s earlier edit of a child outrank the deletion of its parent', async () => {
  const app = await openGoals({records: [createYearGoal(), createChildGoal()]});
  await openGoal('Make varsity');
  await pressButtons('Delete goal', 'Delete');
  const remoteEdit = createChildGoal({title: 'Winter runs'});

  await receiveChange(app, remoteEdit);

  expect(await screen.findByText('Winter runs')).toBeVisible();
});

describe('without an entitlement', () => {
  async function openReadOnlyGoal() {
    const app = await openGoals({routes: READ_ONLY_ROUTES, records: [createChildGoal()]});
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
