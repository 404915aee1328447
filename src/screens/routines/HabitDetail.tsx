import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {LabeledBadge} from '../../components/LabeledBadge';
import {StreakPill} from '../../components/StreakPill';
import {getLatestSchedule} from '../../domain/items';
import {countCurrentHabitStreak} from '../../domain/streak';
import {useToday} from '../../hooks/clock/useClock';
import {useRecords} from '../../hooks/records/useRecords';
import {useEarnedThresholds} from '../../hooks/routines/useEarnedThresholds';
import type {Identified, RoutineItem} from '../../models/records';
import {formatWeekdays} from '../habits/weekdays';

/** A habit's streak, days and earned badges, under its title in the editor. */
export function HabitDetail({item}: {item: Identified<RoutineItem>}): ReactElement {
  const today = useToday();
  const streak = useRecords(records => countCurrentHabitStreak(records, item, today));
  const earnedThresholds = useEarnedThresholds(item.id);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <StreakPill isInline count={streak} />
      <AppText tone="secondary" className="shrink">
        {formatWeekdays(getLatestSchedule(item).weekdays)}
      </AppText>
      <View className="flex-row">
        {earnedThresholds.map(threshold => (
          <LabeledBadge key={threshold} variant="habit" threshold={threshold} isEarned size={28} />
        ))}
      </View>
    </View>
  );
}
