import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {formatDate} from '../domain/dateFormats';
import type {DaySummary} from '../domain/score';
import type {LocalDate} from '../models/calendar';
import {AppText} from './AppText';

interface TrendChartProps {
  /** Oldest first. The last day is highlighted. */
  days: readonly DaySummary[];
  onPressDay?: (date: LocalDate) => void;
}

const PLOT_HEIGHT = 124;
const MIN_BAR_HEIGHT = 6;
const AXIS_SCORES = [100, 50, 0];
const MARKER_CLASSES = {
  missed: 'h-3 w-3 rounded-full border-2 border-error',
  away: 'mb-0.5 h-2 w-2 rounded-sm bg-accent',
  none: 'h-1 w-1 rounded-full bg-control',
};
const LEGEND_STATES = ['missed', 'away'] as const;

function DayMarker({state}: {state: keyof typeof MARKER_CLASSES}): ReactElement {
  // The rotation makes the square marker a diamond. The others are round.
  return <View className={MARKER_CLASSES[state]} style={{transform: [{rotate: '45deg'}]}} />;
}

function DayColumn({day, isLast}: {day: DaySummary; isLast: boolean}): ReactElement {
  return (
    <>
      <View className="w-full items-center justify-end" style={{height: PLOT_HEIGHT}}>
        {day.state === 'scored' ? (
          <View
            className={clsx('w-[64%] max-w-4 rounded-full bg-score', !isLast && 'opacity-70')}
            style={{height: Math.max(MIN_BAR_HEIGHT, ((day.score ?? 0) / 100) * PLOT_HEIGHT)}}
          />
        ) : (
          <DayMarker state={day.state} />
        )}
      </View>
      <AppText
        variant="caption"
        tone={isLast ? 'text' : 'secondary'}
        weight={isLast ? 'semibold' : 'regular'}
        allowFontScaling={false}
        className="mt-1.5">
        {formatDate(day.date, 'weekdayInitial')}
      </AppText>
    </>
  );
}

export function TrendChart({days, onPressDay}: TrendChartProps): ReactElement {
  const {t} = useTranslation();
  const legendStates = LEGEND_STATES.filter(state => days.some(day => day.state === state));

  function describeDay({date, score, state}: DaySummary): string {
    return t(`common.trend.${state}`, {date: formatDate(date, 'longWithWeekday'), score});
  }

  return (
    <View
      role={onPressDay ? 'group' : 'img'}
      accessible={!onPressDay}
      aria-label={t('common.trend.summary', {days: days.map(describeDay).join('. ')})}
      className="gap-2 pt-2">
      <View className="flex-row pl-7">
        {AXIS_SCORES.map(score => (
          <View
            key={score}
            aria-hidden
            className="absolute inset-x-0 h-[18px] flex-row items-center"
            style={{top: (1 - score / 100) * PLOT_HEIGHT - 9}}>
            <AppText variant="caption" tone="secondary" allowFontScaling={false} className="w-7">
              {score}
            </AppText>
            {score > 0 && <View className="h-px flex-1 bg-track" />}
          </View>
        ))}
        {days.map((day, index) => {
          const column = <DayColumn day={day} isLast={index === days.length - 1} />;
          return onPressDay ? (
            <Pressable
              key={day.date}
              role="button"
              aria-label={describeDay(day)}
              onPress={() => onPressDay(day.date)}
              className="flex-1 items-center active:opacity-50">
              {column}
            </Pressable>
          ) : (
            <View key={day.date} className="flex-1 items-center">
              {column}
            </View>
          );
        })}
      </View>
      {legendStates.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-4 pl-7">
          {legendStates.map(state => (
            <View key={state} className="flex-row items-center gap-1.5">
              <DayMarker state={state} />
              <AppText variant="caption" tone="secondary">
                {t(`common.trend.${state}Legend`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
