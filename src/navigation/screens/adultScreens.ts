import {AthleteDetailScreen} from '../../screens/athleteDetail/AthleteDetailScreen';
import {SentNotesScreen} from '../../screens/athleteDetail/SentNotesScreen';
import {RosterScreen} from '../../screens/roster/RosterScreen';
import {TeamScreen} from '../../screens/teams/TeamScreen';
import {TeamsScreen} from '../../screens/teams/TeamsScreen';

export const adultScreens = {
  Roster: RosterScreen,
  AthleteDetail: AthleteDetailScreen,
  SentNotes: SentNotesScreen,
};

export const coachScreens = {Teams: TeamsScreen, Team: TeamScreen};
