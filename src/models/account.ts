import type {Schemas} from './api';

export type Account = Schemas['Account'];
export type AthleteProfile = Schemas['AthleteProfile'];
export type Level = Schemas['Level'];
export type Role = Schemas['Role'];
export type Session = Schemas['SignInResponse'];
