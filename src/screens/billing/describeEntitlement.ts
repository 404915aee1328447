import {t} from 'i18next';
import {countTrialDaysLeft, isEntitlementActive} from '../../domain/access';
import {formatDate} from '../../domain/dateFormats';
import type {Entitlement} from '../../models/billing';

/** Describes an athlete's entitlement in one line, such as "Free trial: 3 days left". */
export function describeEntitlement(entitlement: Entitlement, now: Date): string {
  const {source, clubName, planId} = entitlement;
  if (!isEntitlementActive(entitlement, now)) {
    return t(source === 'trial' ? 'billing.status.trialEnded' : 'billing.status.ended');
  }
  const trialDaysLeft = countTrialDaysLeft(entitlement, now);
  if (trialDaysLeft !== null) {
    return t('billing.status.trial', {count: trialDaysLeft});
  }
  if (source === 'club') {
    return t('billing.status.club', {clubName});
  }
  return t(planId === 'annual' ? 'billing.plans.annual' : 'billing.plans.monthly');
}

export function describeExpiry({expiresAt}: Entitlement): string {
  return expiresAt === null
    ? t('billing.member.noEnd')
    : t('billing.member.until', {date: formatDate(new Date(expiresAt), 'longWithYear')});
}
