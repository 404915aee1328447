import {screen, userEvent} from '@testing-library/react-native';
import {Button} from 'react-native';
import {createTestServices} from '../../../test/createTestServices';
import {
  CHILD_ID,
  createChildGoal,
  createYearGoal,
  openGoal,
  openGoals,
  ROOKIE,
  YEAR_ID,
} from '../../../test/goalFixtures';
import {renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {DateTimePickerProps} from '../../models/picker';

/** A phone whose date picker offers only `date`. */
function createServicesPicking(date: string) {
  function DateTimePicker({isVisible, onConfirm}: DateTimePickerProps) {
    return isVisible ? <Button title="Pick" onPress={() => onConfirm(date)} /> : null;
  }
  return {...createTestServices(), DateTimePicker};
}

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
