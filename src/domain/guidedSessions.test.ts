import {en} from '../../translations/en';
import {getStepIndex, GUIDED_SESSIONS, type SessionId} from './guidedSessions';

it.each(Object.keys(GUIDED_SESSIONS) as SessionId[])('has a duration for each step of %s', id => {
  expect(GUIDED_SESSIONS[id].stepSeconds).toHaveLength(en.mindset.sessions[id].steps.length);
});

it.each([
  [0, 0],
  [9_999, 0],
  [10_000, 1],
  [60_000, 4],
])('at %i ms is on step index %i', (elapsedMs, expectedIndex) => {
  expect(getStepIndex('afterMistake', elapsedMs)).toBe(expectedIndex);
});
