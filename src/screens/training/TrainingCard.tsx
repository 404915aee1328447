import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useLogTraining} from '../../hooks/training/useLogTraining';
import {type TrainingProgress, useTrainingDay} from '../../hooks/training/useTrainingDay';
import type {LocalDate} from '../../models/calendar';
import {FoldingCard} from '../habits/FoldingCard';
import {UnscheduledItems} from '../habits/UnscheduledItems';
import {TrainingAmountSheet} from './TrainingAmountSheet';
import {TrainingRow} from './TrainingRow';

/** The training of `date`, today by default. */
export function TrainingCard({date: requestedDate}: {date?: LocalDate}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const date = requestedDate ?? today;
  const {runIfEntitled} = useFeatureGate('training');
  const {dueItems, unscheduledItems, status} = useTrainingDay(date);
  const logTraining = useLogTraining();
  // Holds its own date, so that an amount typed across midnight goes to the day that it was for.
  const [editedProgress, setEditedProgress] = useState<TrainingProgress | null>(null);

  const dueCount = dueItems.length;
  const doneCount = dueItems.filter(item => item.amount >= item.dailyTarget).length;
  const openEditor = (): void => navigation.navigate('Training');

  function getSummary(): string {
    if (status) {
      return t(`training.metByStatus.${status}`);
    }
    return dueCount > 0 ? t('training.summary', {doneCount, dueCount}) : t('habits.nothingDue');
  }

  if (dueCount + unscheduledItems.length === 0 && !status) {
    // A new item starts today, so a past date has nothing to offer.
    return date === today ? (
      <Card aria-label={t('training.title')}>
        <EmptyState
          isCompact
          illustration="training"
          title={t('training.empty.title')}
          message={t('training.empty.message')}
          action={{label: t('training.setUp'), onPress: openEditor}}
        />
      </Card>
    ) : null;
  }

  return (
    <>
      <FoldingCard
        title={t('training.title')}
        summary={getSummary()}
        icon="training"
        iconColor="peach"
        isFinished={status !== undefined || doneCount === dueCount}
        editLabel={t('training.edit')}
        onEdit={openEditor}>
        {status && <Banner tone="success" message={t('training.metByStatusHint')} />}
        {dueItems.map(progress => (
          <TrainingRow
            key={progress.itemId}
            progress={progress}
            onQuickAdd={added => runIfEntitled(() => logTraining(progress, total => total + added))}
            onEnterAmount={() => runIfEntitled(() => setEditedProgress(progress))}
          />
        ))}
        <UnscheduledItems items={unscheduledItems} />
      </FoldingCard>
      {editedProgress && (
        <TrainingAmountSheet progress={editedProgress} onClose={() => setEditedProgress(null)} />
      )}
    </>
  );
}
