import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {LabeledBadge} from '../../components/LabeledBadge';
import {StatTile} from '../../components/StatTile';
import {BADGE_THRESHOLDS, getNextBadge} from '../../domain/badges';
import {calculateHabitStreak} from '../../domain/streak';
import {useToday} from '../../hooks/clock/useClock';
import {useRecordReader} from '../../hooks/records/useRecords';
import {useEarnedThresholds} from '../../hooks/routines/useEarnedThresholds';
import type {Identified, RoutineItem} from '../../models/records';

export function HabitStats({item}: {item: Identified<RoutineItem>}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const records = useRecordReader();
  const earnedThresholds = useEarnedThresholds(item.id);
  const {currentStreak, bestStreak} = useMemo(
    () => calculateHabitStreak(records, item, today),
    [records, item, today],
  );
  const nextBadge = getNextBadge(records, item.id, currentStreak);
  const nextBadgeText = nextBadge
    ? t('routines.stats.next', {count: nextBadge.remainingDayCount, threshold: nextBadge.threshold})
    : t('routines.stats.allEarned');

  return (
    <>
      <View className="flex-row gap-2">
        <StatTile label={t('routines.stats.current')} value={currentStreak} />
        <StatTile label={t('routines.stats.best')} value={bestStreak} />
      </View>
      <Card>
        <CardHeader title={t('routines.stats.badges')} subtitle={nextBadgeText} />
        <View className="flex-row justify-between">
          {BADGE_THRESHOLDS.map(threshold => (
            <LabeledBadge
              key={threshold}
              variant="habit"
              threshold={threshold}
              isEarned={earnedThresholds.includes(threshold)}
              size={56}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
