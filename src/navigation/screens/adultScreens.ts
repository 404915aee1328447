import {RosterScreen} from '../../screens/roster/RosterScreen';

export const adultScreens = {Roster: RosterScreen};
