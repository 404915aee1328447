import {screen, userEvent} from '@testing-library/react-native';
import type {Goal, RecordChange} from '../src/models/records';
import {createAccount, createGoal, createProfile} from './factories';
import {renderApp, type RenderedApp} from './renderApp';
import {openTab} from './userActions';

export const YEAR_ID = '01900000-0000-7000-8000-000000000001';
export const CHILD_ID = '01900000-0000-7000-8000-000000000002';
export const ROOKIE = createAccount({profile: createProfile({level: 'rookie'})});

export function createGoalChange(id: string, overrides: Partial<Goal>): RecordChange {
  return {type: 'goals', id, data: createGoal({unit: 'runs', ...overrides})};
}

export function createYearGoal(overrides: Partial<Goal> = {}): RecordChange {
  const dates = {startDate: '2027-01-01', dueDate: '2028-01-01'};
  return createGoalChange(YEAR_ID, {
    horizon: 'year',
    title: 'Make varsity',
    targetValue: 100,
    ...dates,
    ...overrides,
  });
}

export function createChildGoal(overrides: Partial<Goal> = {}): RecordChange {
  return createGoalChange(CHILD_ID, {title: 'January runs', parentGoalId: YEAR_ID, ...overrides});
}

export async function openGoals(
  options: Parameters<typeof renderApp>[0] = {},
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await openTab('Goals');
  return app;
}

export async function openGoal(title: string): Promise<void> {
  await userEvent.press(await screen.findByText(title));
}
