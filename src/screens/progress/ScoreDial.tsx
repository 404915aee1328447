import {clsx} from 'clsx';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SegmentedRing} from '../../components/SegmentedRing';
import {type DailyScore, formatScore, MAX_POINTS} from '../../domain/score';
import type {ColorName} from '../../theme/colors';
import {useIsNarrow, useScaledWidth} from '../../theme/useScaledWidth';
import {useTheme} from '../../theme/useTheme';

interface ScorePart {
  name: 'checkIn' | 'routines' | 'trainingAndFuel';
  points: number;
  maxPoints: number;
  color: ColorName;
}

const MIN_ROW_WIDTH = 300;

function listScoreParts({checkIn, routines, training, fuel}: DailyScore): ScorePart[] {
  return [
    {name: 'checkIn', points: checkIn.points, maxPoints: MAX_POINTS.checkIn, color: 'score'},
    {name: 'routines', points: routines.points, maxPoints: MAX_POINTS.routines, color: 'violet'},
    {
      name: 'trainingAndFuel',
      points: training.points + fuel.points,
      maxPoints: MAX_POINTS.training + MAX_POINTS.fuel,
      color: 'mental',
    },
  ];
}

export function describeScoreParts(t: TFunction, dailyScore: DailyScore): string {
  return listScoreParts(dailyScore)
    .map(({name, points, maxPoints}) =>
      t('progress.hero.part', {
        name: t(`progress.parts.${name}`),
        points: formatScore(points),
        maxPoints,
      }),
    )
    .join(', ');
}

interface ScoreDialProps {
  dailyScore: DailyScore;
  /** The word under the score. */
  caption: string;
}

/** A day's score in a ring of its three parts, with each part's points beside it. */
export function ScoreDial({dailyScore, caption}: ScoreDialProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isStacked = useScaledWidth() < MIN_ROW_WIDTH;
  const isCompact = useIsNarrow() && !isStacked;
  const textVariant = isCompact ? 'caption' : 'body';
  const parts = listScoreParts(dailyScore);
  const [wholeText, tenthsText] = formatScore(dailyScore.score).split('.');

  return (
    <View className={clsx('items-center', isCompact ? 'gap-3' : 'gap-4', !isStacked && 'flex-row')}>
      <SegmentedRing
        size={isCompact ? 96 : 124}
        strokeWidth={isCompact ? 10 : 12}
        segments={parts.map(({points, maxPoints, color}) => ({
          weight: maxPoints,
          progress: points / maxPoints,
          color,
        }))}>
        <AppText variant={isCompact ? 'title' : 'display'}>
          {wholeText}
          {/* A plain Text inherits the line height, which a nested AppText would lower. */}
          {tenthsText && <Text style={{fontSize: isCompact ? 14 : 20}}>{`.${tenthsText}`}</Text>}
        </AppText>
        <AppText variant="caption" tone="secondary" className="-mt-1">
          {caption}
        </AppText>
      </SegmentedRing>
      <View className={clsx('gap-2', isStacked ? 'self-stretch' : 'flex-1', isCompact && 'pt-5')}>
        {parts.map(({name, points, maxPoints, color}) => (
          <View key={name} className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full" style={{backgroundColor: colors[color]}} />
            <AppText variant={textVariant} tone="secondary" className="flex-1">
              {t(`progress.parts.${name}`)}
            </AppText>
            <AppText variant={textVariant} weight="semibold">
              {`${formatScore(points)}/${maxPoints}`}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
