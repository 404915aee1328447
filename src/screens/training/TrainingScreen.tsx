import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {getLatestSchedule, listActiveItems} from '../../domain/items';
import {useRecords} from '../../hooks/records/useRecords';
import type {TrainingItem} from '../../models/records';
import {ItemListScreen} from '../habits/ItemListScreen';
import {formatWeekdays} from '../habits/weekdays';
import {formatAmount} from './formatAmount';
import {TrainingSuggestions} from './TrainingSuggestions';

export function TrainingScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const items = useRecords(records => listActiveItems(records, 'trainingItems'));

  function describeItem(item: TrainingItem): string {
    const {dailyTarget, weekdays} = getLatestSchedule(item);
    return t('training.targetAndDays', {
      target: formatAmount(dailyTarget, item.unit),
      days: formatWeekdays(weekdays),
    });
  }

  return (
    <ItemListScreen
      type="trainingItems"
      title={t('training.title')}
      items={items}
      renderDetail={describeItem}
      onOpenItem={id => navigation.navigate('TrainingItem', {id})}
      addLabel={t('training.add')}
      onAdd={() => navigation.navigate('TrainingItem', {})}
      emptyState={
        <EmptyState
          isCompact
          illustration="training"
          title={t('training.editorTitle')}
          message={t('training.empty.message')}
        />
      }
      suggestions={<TrainingSuggestions addedNames={items.map(item => item.name)} />}
    />
  );
}
