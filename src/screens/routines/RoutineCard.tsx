import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Checkbox} from '../../components/Checkbox';
import {Icon} from '../../components/Icon';
import {StreakPill} from '../../components/StreakPill';
import type {RoutineSlot} from '../../domain/routines';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useRoutineDay} from '../../hooks/routines/useRoutineDay';
import {useToggleRoutineItem} from '../../hooks/routines/useToggleRoutineItem';
import type {LocalDate} from '../../models/calendar';
import {FoldingCard} from '../habits/FoldingCard';
import {UnscheduledItems} from '../habits/UnscheduledItems';
import {SLOT_ICONS} from './slotIcons';

export function RoutineCard({
  slot,
  date,
}: {
  slot: RoutineSlot;
  date: LocalDate;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {runIfEntitled} = useFeatureGate('routines');
  const {dueHabits, unscheduledItems} = useRoutineDay(slot, date);
  const toggleItem = useToggleRoutineItem();

  const title = t(`routines.cardTitles.${slot}`);
  const dueCount = dueHabits.length;
  const doneCount = dueHabits.filter(habit => habit.isDone).length;
  const openEditor = (): void => navigation.navigate('Routines', {slot});

  if (dueCount + unscheduledItems.length === 0) {
    return date === today ? (
      <Card onPress={openEditor}>
        <CardHeader
          {...SLOT_ICONS[slot]}
          title={title}
          subtitle={t(`routines.emptySlot.${slot}.prompt`)}
          trailing={<Icon name="plus" color="secondary" />}
        />
      </Card>
    ) : null;
  }

  return (
    <FoldingCard
      {...SLOT_ICONS[slot]}
      title={title}
      summary={dueCount > 0 ? t('routines.summary', {doneCount, dueCount}) : t('habits.nothingDue')}
      isFinished={doneCount === dueCount}
      editLabel={t(`routines.edit.${slot}`)}
      onEdit={openEditor}>
      <View className="-mb-1.5 pl-1.5">
        {dueHabits.map(habit => (
          <Checkbox
            key={habit.id}
            label={habit.title}
            isChecked={habit.isDone}
            onChange={() => runIfEntitled(() => toggleItem(habit.id, date))}
            trailing={
              // The fixed width keeps a title from wrapping anew when its streak appears.
              <View className="min-w-10 items-end">
                {habit.streak > 0 && <StreakPill isInline count={habit.streak} />}
              </View>
            }
          />
        ))}
        <UnscheduledItems items={unscheduledItems} />
      </View>
    </FoldingCard>
  );
}
