import type {Schemas} from './api';

export type JoinRequest = Schemas['PendingAthlete'];
export type Membership = Schemas['Membership'];
export type Team = Schemas['TeamDetails'];
export type TeamPreview = Schemas['TeamPreview'];
