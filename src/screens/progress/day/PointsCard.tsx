import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CardHeader} from '../../../components/CardHeader';
import {formatScore, MAX_POINTS} from '../../../domain/score';

const PART_ICONS = {
  checkIn: {icon: 'streak', iconColor: 'lime'},
  routines: {icon: 'routine', iconColor: 'lavender'},
  training: {icon: 'training', iconColor: 'sky'},
  fuel: {icon: 'water', iconColor: 'sky'},
} as const;

interface PointsCardProps {
  part: keyof typeof MAX_POINTS;
  points: number;
  /** Says how `points` came about. */
  explanation: string;
  children: ReactNode;
}

/** One part of a day's score, with the records behind it. */
export function PointsCard({part, points, explanation, children}: PointsCardProps): ReactElement {
  const {t} = useTranslation();
  const title = t(`progress.parts.${part}`);
  return (
    <Card aria-label={title}>
      <CardHeader
        {...PART_ICONS[part]}
        title={title}
        subtitle={t('progress.day.points', {
          points: formatScore(points),
          maxPoints: MAX_POINTS[part],
        })}
      />
      {children}
      <AppText variant="caption" tone="secondary">
        {explanation}
      </AppText>
    </Card>
  );
}
