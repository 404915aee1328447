import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {getQuickAddAmount} from '../../domain/training';
import type {TrainingProgress} from '../../hooks/training/useTrainingDay';
import {formatAmount} from './formatAmount';

interface TrainingRowProps {
  progress: TrainingProgress;
  onQuickAdd: (amount: number) => void;
  onEnterAmount: () => void;
}

export function TrainingRow({progress, onQuickAdd, onEnterAmount}: TrainingRowProps): ReactElement {
  const {t} = useTranslation();
  const {name, unit, amount, dailyTarget} = progress;
  const isMet = amount >= dailyTarget;
  const quickAddAmount = getQuickAddAmount(dailyTarget);
  const progressText = t('training.progress', {amount, target: formatAmount(dailyTarget, unit)});

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Pressable
          role="button"
          aria-label={t('training.log', {name, progress: progressText})}
          onPress={onEnterAmount}
          className="min-h-11 flex-1 justify-center active:opacity-60">
          <AppText weight="medium">{name}</AppText>
          <View className="flex-row items-center gap-1.5">
            <AppText tone={isMet ? 'success' : 'secondary'} className="shrink">
              {progressText}
            </AppText>
            <Icon
              name={isMet ? 'success' : 'edit'}
              size={14}
              color={isMet ? 'success' : 'secondary'}
              isFilled={isMet}
            />
          </View>
        </Pressable>
        <Button
          variant="secondary"
          isCompact
          label={`+${quickAddAmount}`}
          aria-label={t('training.quickAdd', {amount: formatAmount(quickAddAmount, unit), name})}
          onPress={() => onQuickAdd(quickAddAmount)}
          className="min-w-16"
        />
      </View>
      <ProgressBar
        label={t('training.progressLabel', {name})}
        progress={amount / dailyTarget}
        color={isMet ? 'score' : 'physical'}
        height={6}
      />
    </View>
  );
}
