import {sumValues} from './decimal';

export const SESSION_CATEGORIES = ['game', 'setback', 'life', 'simple'] as const;
export type SessionCategory = (typeof SESSION_CATEGORIES)[number];

interface GuidedSession {
  category: SessionCategory;
  /** One duration for each text of `mindset.sessions.<id>.steps` in the translations. */
  stepSeconds: number[];
}

export const GUIDED_SESSIONS = {
  beforeGame: {category: 'game', stepSeconds: [20, 30, 25, 40, 30, 25, 10]},
  afterMistake: {category: 'game', stepSeconds: [10, 15, 15, 10, 10]},
  onBench: {category: 'game', stepSeconds: [20, 20, 25, 25, 15, 15]},
  pressureMoment: {category: 'game', stepSeconds: [20, 20, 20, 20, 25, 15]},
  afterLoss: {category: 'setback', stepSeconds: [25, 35, 30, 40, 40, 40, 30]},
  injured: {category: 'setback', stepSeconds: [25, 35, 40, 45, 35, 35, 25]},
  toughFeedback: {category: 'setback', stepSeconds: [20, 30, 35, 30, 30, 35]},
  slump: {category: 'setback', stepSeconds: [20, 40, 30, 35, 30, 25]},
  beforeExam: {category: 'life', stepSeconds: [20, 35, 25, 35, 35, 30]},
  tooMuch: {category: 'life', stepSeconds: [20, 35, 35, 30, 30, 30]},
  bedtime: {category: 'life', stepSeconds: [25, 40, 40, 35, 45, 45, 70]},
  butterflies: {category: 'simple', stepSeconds: [15, 15, 25, 25, 25, 15]},
  coolDown: {category: 'simple', stepSeconds: [15, 20, 15, 30, 20, 20]},
  notYet: {category: 'simple', stepSeconds: [15, 15, 25, 20, 25, 20]},
} satisfies Record<string, GuidedSession>;

export type SessionId = keyof typeof GUIDED_SESSIONS;

export function listSessionIds(category: SessionCategory): SessionId[] {
  return (Object.keys(GUIDED_SESSIONS) as SessionId[]).filter(
    id => GUIDED_SESSIONS[id].category === category,
  );
}

/** Returns the time at which a step starts. An index past the last step gives the session's end. */
export function getStepStartMs(id: SessionId, stepIndex: number): number {
  const earlierSteps = GUIDED_SESSIONS[id].stepSeconds.slice(0, stepIndex);
  return sumValues(earlierSteps) * 1000;
}

export function getSessionDurationMs(id: SessionId): number {
  return getStepStartMs(id, GUIDED_SESSIONS[id].stepSeconds.length);
}

/** Returns the step that is running at `elapsedMs`, or the last one once the session is over. */
export function getStepIndex(id: SessionId, elapsedMs: number): number {
  const startedSteps = GUIDED_SESSIONS[id].stepSeconds.filter(
    (_seconds, index) => getStepStartMs(id, index) <= elapsedMs,
  );
  return startedSteps.length - 1;
}
