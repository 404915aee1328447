import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {formatDate} from '../../domain/dateFormats';
import {type DaySummary, formatScore} from '../../domain/score';
import {useScoringRange} from '../../hooks/progress/useScores';
import {useRecord} from '../../hooks/records/useRecords';
import {applyOpacity} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

/** Lowest first. Each tone keeps a contrast of 4.5 on its fill in both schemes. */
export const HEAT_LEVELS = [
  {minScore: 0, opacity: 0.16, tone: 'text'},
  {minScore: 50, opacity: 0.38, tone: 'text'},
  {minScore: 70, opacity: 0.68, tone: 'ink'},
  {minScore: 85, opacity: 1, tone: 'ink'},
] as const;

const STATE_CLASSES = {
  scored: 'border-transparent',
  missed: 'border-error',
  away: 'border-transparent bg-accent-soft',
  none: 'border-transparent',
};

export function HeatMapDay({day, onPress}: {day: DaySummary; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {startDate, today} = useScoringRange();
  const {date, score, state} = day;
  const status = useRecord('dayStatuses', date)?.status;
  const level = HEAT_LEVELS.filter(
    ({minScore}) => state === 'scored' && (score ?? 0) >= minScore,
  ).pop();
  const isInRange = startDate <= date && date <= today;
  const tone = level?.tone ?? (isInRange ? 'text' : 'secondary');
  const description = t(`common.trend.${state}`, {
    date: formatDate(date, 'longWithWeekday'),
    score: formatScore(score),
  });

  return (
    <Pressable
      role="button"
      aria-label={
        status
          ? t('progress.calendar.dayWithStatus', {
              day: description,
              status: t(`seasons.statuses.${status}`),
            })
          : description
      }
      disabled={!isInRange}
      onPress={onPress}
      className="h-11 w-[14.28%] p-0.5 active:opacity-60">
      <View
        className={clsx(
          'flex-1 items-center justify-center rounded-xl border-[1.5px]',
          date === today ? 'border-text' : STATE_CLASSES[state],
        )}
        style={level && {backgroundColor: applyOpacity(colors.score, level.opacity)}}>
        <AppText
          variant="caption"
          tone={tone}
          weight={isInRange ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={1.2}>
          {formatDate(date, 'day')}
        </AppText>
        {state === 'away' && <Icon name="away" size={12} color="accent" isFilled />}
        {status && (
          <View
            className="absolute right-1 top-1 h-1.5 w-1.5 rounded-full"
            style={{backgroundColor: colors[tone]}}
          />
        )}
      </View>
    </Pressable>
  );
}
