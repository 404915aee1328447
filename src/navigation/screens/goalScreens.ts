import {GoalFinderScreen} from '../../screens/goals/GoalFinderScreen';

export const goalScreens = {GoalFinder: GoalFinderScreen};
