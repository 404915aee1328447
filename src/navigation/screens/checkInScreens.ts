import {CheckInCompleteScreen} from '../../screens/checkIn/CheckInCompleteScreen';
import {FinishYesterdayScreen} from '../../screens/checkIn/FinishYesterdayScreen';

export const checkInScreens = {
  CheckInComplete: {screen: CheckInCompleteScreen, options: {animation: 'fade'}},
  FinishYesterday: FinishYesterdayScreen,
} as const;
