import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TRAINING_AMOUNT_RANGE} from '../../domain/limits';
import {useLogTraining} from '../../hooks/training/useLogTraining';
import type {TrainingProgress} from '../../hooks/training/useTrainingDay';
import {AmountSheet} from '../habits/AmountSheet';
import {formatAmount} from './formatAmount';

interface TrainingAmountSheetProps {
  progress: TrainingProgress;
  onClose: () => void;
}

export function TrainingAmountSheet({progress, onClose}: TrainingAmountSheetProps): ReactElement {
  const {t} = useTranslation();
  const logTraining = useLogTraining();
  const {name, unit, amount, dailyTarget} = progress;
  return (
    <AmountSheet
      title={name}
      date={progress.date}
      label={t('training.total')}
      hint={t('training.targetHint', {target: formatAmount(dailyTarget, unit)})}
      suffix={t(`training.suffixes.${unit}`)}
      range={TRAINING_AMOUNT_RANGE}
      initialAmount={amount}
      presets={amount < dailyTarget ? [{label: t('training.full'), amount: dailyTarget}] : []}
      onSave={total => logTraining(progress, () => total)}
      onClose={onClose}
    />
  );
}
