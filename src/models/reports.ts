import type {Schemas} from './api';

export type AthleteDetail = Schemas['AthleteDetail'];
export type OpenAlert = Schemas['OpenAlert'];
export type Roster = Schemas['Roster'];
export type RosterAthlete = Schemas['RosterAthlete'];
