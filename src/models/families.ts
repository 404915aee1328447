import type {Schemas} from './api';

export type AgeCorrection = Schemas['AgeCorrection'];
export type ChildCode = Schemas['ChildCode'];
export type Family = Schemas['Family'];
export type NewChild = Schemas['NewChild'];
export type OtherAdult = Schemas['OtherAdult'];
export type SignedInPhone = Schemas['SignedInPhone'];

/** A child whose account the signed-in parent manages. */
export type ManagedChild = Family & {account: Schemas['ManagedAccount']};
