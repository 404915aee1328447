import type {Entitlement} from '../models/billing';

/**
 * What becomes read-only without an entitlement; `notes` is an adult's sending of notes. The
 * check-in, Morning Start, reading, linking, exporting and deleting are never gated.
 */
export type GatedFeature =
  'routines' | 'training' | 'fuel' | 'goals' | 'gpa' | 'mindset' | 'journal' | 'notes';

const DAY_MS = 86_400_000;

/** Applies `expiresAt` to the server's last answer, which may be days old while offline. */
export function isEntitlementActive({active, expiresAt}: Entitlement, now: Date): boolean {
  return active && (expiresAt === null || now.getTime() < Date.parse(expiresAt));
}

/** Decides whether the gated features are read-only. An entitlement not yet known gates nothing. */
export function isAccessReadOnly(entitlement: Entitlement | undefined, now: Date): boolean {
  return entitlement !== undefined && !isEntitlementActive(entitlement, now);
}

/** Returns the days left in an active trial, counting a part of a day as one, or otherwise null. */
export function countTrialDaysLeft(entitlement: Entitlement, now: Date): number | null {
  const {source, expiresAt} = entitlement;
  if (source !== 'trial' || expiresAt === null || !isEntitlementActive(entitlement, now)) {
    return null;
  }
  return Math.ceil((Date.parse(expiresAt) - now.getTime()) / DAY_MS);
}
