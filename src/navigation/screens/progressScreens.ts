import {DayDetailScreen} from '../../screens/progress/day/DayDetailScreen';
import {ProgressScreen} from '../../screens/progress/ProgressScreen';
import {TimeAwayScreen} from '../../screens/seasons/TimeAwayScreen';
import {WeeklyReviewScreen} from '../../screens/seasons/WeeklyReviewScreen';

export const progressScreens = {
  Progress: ProgressScreen,
  DayDetail: DayDetailScreen,
  TimeAway: TimeAwayScreen,
  WeeklyReview: WeeklyReviewScreen,
};
