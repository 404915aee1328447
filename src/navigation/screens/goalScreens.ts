import {GoalBreakdownScreen} from '../../screens/goals/GoalBreakdownScreen';
import {GoalEditorScreen} from '../../screens/goals/GoalEditorScreen';
import {GoalFinderScreen} from '../../screens/goals/GoalFinderScreen';
import {GoalFinishedScreen} from '../../screens/goals/GoalFinishedScreen';
import {GoalScreen} from '../../screens/goals/GoalScreen';
import {PastGoalsScreen} from '../../screens/goals/PastGoalsScreen';
import {CourseEditorScreen} from '../../screens/gpa/CourseEditorScreen';
import {GpaResultScreen} from '../../screens/gpa/GpaResultScreen';
import {GpaScreen} from '../../screens/gpa/GpaScreen';

export const goalScreens = {
  Goal: GoalScreen,
  GoalFinder: GoalFinderScreen,
  GoalBreakdown: GoalBreakdownScreen,
  GoalEditor: GoalEditorScreen,
  GoalFinished: GoalFinishedScreen,
  PastGoals: PastGoalsScreen,
  Gpa: GpaScreen,
  GpaResult: GpaResultScreen,
  CourseEditor: CourseEditorScreen,
};
