import {RoutinesScreen} from '../../screens/routines/RoutinesScreen';

export const habitScreens = {Routines: RoutinesScreen};
