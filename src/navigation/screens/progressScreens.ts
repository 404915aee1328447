import {ProgressScreen} from '../../screens/progress/ProgressScreen';
import {TimeAwayScreen} from '../../screens/seasons/TimeAwayScreen';

export const progressScreens = {Progress: ProgressScreen, TimeAway: TimeAwayScreen};
