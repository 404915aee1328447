import type {Family} from '../src/models/families';
import type {RosterAthlete} from '../src/models/reports';

export function createFamily(athlete: RosterAthlete, overrides: Partial<Family> = {}): Family {
  return {
    athleteId: athlete.athleteId,
    displayName: athlete.displayName,
    isUnder13: false,
    birthYear: null,
    needsConsent: false,
    adults: [],
    account: null,
    ...overrides,
  };
}
