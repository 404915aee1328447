import type {StaticParamList} from '@react-navigation/native';
import type {RootStack} from '../../src/navigation/RootStack';
import {TODAY} from '../factories';
import {ATHLETE_ID, ENTRY_ID, GOAL_ID, GPA_RESULT_ID, TEAM_ID, YESTERDAY} from './scenarios';

type ParamList = StaticParamList<typeof RootStack>;

/** Has a key for each screen that cannot open without params. */
type RequiredParams = {
  [Name in keyof ParamList as undefined extends ParamList[Name] ? never : Name]: ParamList[Name];
};

export const SCREEN_PARAMS: RequiredParams = {
  AdultOnboarding: {role: 'coach'},
  AthleteDetail: {athleteId: ATHLETE_ID},
  Breathing: {minutes: 2},
  CheckInComplete: {date: YESTERDAY},
  ChildAccount: {athleteId: ATHLETE_ID},
  ChildAge: {athleteId: ATHLETE_ID, name: 'Nina', birthYear: 2018},
  ChildCode: {athleteId: ATHLETE_ID},
  ChildEmail: {athleteId: ATHLETE_ID, name: 'Nina'},
  Consent: {code: 'ABC234', athleteName: 'Nina'},
  CourseEditor: {},
  DayDetail: {date: YESTERDAY},
  DependentChild: {athleteId: ATHLETE_ID},
  FinishYesterday: {date: YESTERDAY},
  Fuel: {date: TODAY},
  Goal: {goalId: GOAL_ID},
  GoalBreakdown: {goalId: GOAL_ID},
  GoalEditor: {goalId: GOAL_ID},
  GoalFinished: {goalId: GOAL_ID},
  Gpa: {},
  GpaResult: {resultId: GPA_RESULT_ID},
  GuidedSession: {sessionId: 'bedtime'},
  HandOverChild: {athleteId: ATHLETE_ID},
  JournalEditor: {type: 'download'},
  JournalEntry: {entryId: ENTRY_ID},
  RoutineItem: {slot: 'morning'},
  SentNotes: {athleteId: ATHLETE_ID},
  SignInCode: {email: 'jordan@example.com'},
  Team: {teamId: TEAM_ID},
  TrainingItem: {},
};
