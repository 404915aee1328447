import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {listActiveItems} from '../../domain/items';
import type {RoutineSlot} from '../../domain/routines';
import {useRecords} from '../../hooks/records/useRecords';
import {ItemListScreen} from '../habits/ItemListScreen';
import {HabitDetail} from './HabitDetail';
import {RoutineSuggestions} from './RoutineSuggestions';
import {SlotControl} from './SlotControl';

export function RoutinesScreen({
  route,
}: StaticScreenProps<{slot: RoutineSlot} | undefined>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const slot = route.params?.slot ?? 'morning';
  const items = useRecords(records =>
    listActiveItems(records, 'routineItems').filter(item => item.slot === slot),
  );

  return (
    <ItemListScreen
      type="routineItems"
      title={t('routines.title')}
      items={items}
      renderDetail={item => <HabitDetail item={item} />}
      onOpenItem={id => navigation.navigate('RoutineItem', {id, slot})}
      addLabel={t('routines.add')}
      onAdd={() => navigation.navigate('RoutineItem', {slot})}
      filter={
        <SlotControl
          value={slot}
          onChange={value => navigation.navigate('Routines', {slot: value})}
        />
      }
      emptyState={
        <EmptyState
          isCompact
          illustration="routines"
          title={t(`routines.emptySlot.${slot}.title`)}
          message={t(`routines.emptySlot.${slot}.message`)}
        />
      }
      suggestions={<RoutineSuggestions slot={slot} addedTitles={items.map(item => item.title)} />}
    />
  );
}
