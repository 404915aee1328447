import {CheckInCompleteScreen} from '../../screens/checkIn/CheckInCompleteScreen';

export const checkInScreens = {CheckInComplete: CheckInCompleteScreen};
