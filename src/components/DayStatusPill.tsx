import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DayStatus} from '../models/records';
import type {IconName} from './Icon';
import {Pill} from './Pill';

export const DAY_STATUS_ICONS: Record<DayStatus['status'] | 'away', IconName> = {
  rest: 'rest',
  game: 'trophy',
  travel: 'travel',
  sick: 'sick',
  injured: 'injured',
  away: 'away',
};

export function DayStatusPill({status}: {status: keyof typeof DAY_STATUS_ICONS}): ReactElement {
  const {t} = useTranslation();
  return (
    <Pill label={t(`seasons.statuses.${status}`)} icon={DAY_STATUS_ICONS[status]} tone="accent" />
  );
}
