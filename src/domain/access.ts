import type {Entitlement, Plan} from '../models/billing';
import {MILLISECONDS_PER_DAY} from './calendar';

/**
 * What becomes read-only without an entitlement; `notes` is an adult's sending of notes. The
 * check-in, Morning Start, reading, linking, exporting and deleting are never gated.
 */
export type GatedFeature =
  'routines' | 'training' | 'fuel' | 'goals' | 'gpa' | 'mindset' | 'journal' | 'notes';

export const TRIAL_DAY_COUNT = 7;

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
  // `now` can lag by a minute, which must not add an eighth day to a new trial.
  return Math.min(
    TRIAL_DAY_COUNT,
    Math.ceil((Date.parse(expiresAt) - now.getTime()) / MILLISECONDS_PER_DAY),
  );
}

/** Tells whether a subscription or a club seat is active, as opposed to a trial. */
export function isMember(entitlement: Entitlement | undefined, now: Date): boolean {
  return (
    entitlement !== undefined &&
    entitlement.source !== 'trial' &&
    isEntitlementActive(entitlement, now)
  );
}

export function calculateMonthlyCents({period, priceCents}: Plan): number {
  return period === 'year' ? priceCents / 12 : priceCents;
}

/** Returns what `plan` saves against the most expensive of `plans`, rounded down so as never to overstate. */
export function calculateSavingPercent(plan: Plan, plans: Plan[]): number {
  const highestCents = Math.max(...plans.map(calculateMonthlyCents));
  return Math.floor((100 * (highestCents - calculateMonthlyCents(plan))) / highestCents);
}
