import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ScoreRing} from '../../components/ScoreRing';
import {formatDate} from '../../domain/dateFormats';
import type {DaySummary} from '../../domain/score';
import {useToday} from '../../hooks/clock/useClock';

const MIN_REGULAR_WIDTH = 360;

/** A ring for each day's score. Whatever holds the strip describes it to screen readers. */
export function WeekStrip({days}: {days: readonly DaySummary[]}): ReactElement {
  const today = useToday();
  const ringSize = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 30 : 34;
  return (
    <View aria-hidden className="flex-row justify-between">
      {days.map(({date, score, state}) => (
        <View key={date} className="items-center gap-0.5">
          <AppText
            variant="caption"
            tone={date === today ? 'text' : 'secondary'}
            weight={date === today ? 'bold' : 'regular'}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
          {state === 'away' ? (
            <View
              className="items-center justify-center rounded-full bg-accent-soft"
              style={{width: ringSize, height: ringSize}}>
              <Icon name="away" size={18} color="accent" isFilled />
            </View>
          ) : (
            <ScoreRing score={score} size={ringSize}>
              <AppText variant="caption" weight="semibold">
                {formatDate(date, 'day')}
              </AppText>
            </ScoreRing>
          )}
        </View>
      ))}
    </View>
  );
}
