import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Pill} from '../../components/Pill';
import {ProgressBar} from '../../components/ProgressBar';
import {formatGoalAmount, getGoalStatus} from '../../domain/goalProgress';
import {getElapsedShare, getPaceStatus, getProgressShare, isPastDue} from '../../domain/pace';
import {useToday} from '../../hooks/clock/useClock';
import type {Goal} from '../../models/records';
import {describeCatchUpRate, describeExpectedValue, describeProgress} from './paceText';

const STATUS_PILLS = {
  on_pace: {tone: 'success', icon: 'trendUp'},
  behind: {tone: 'warning', icon: 'clock'},
  done: {tone: 'lime', icon: 'trophy'},
  dropped: {tone: 'neutral', icon: 'archive'},
} as const;

interface GoalProgressProps {
  goal: Goal;
  isLarge?: boolean;
}

/** A goal's value and pace, over a bar with a tick where even progress would be today. */
export function GoalProgress({goal, isLarge = false}: GoalProgressProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const status = getGoalStatus(goal);
  const isActive = status === 'active';
  const shownStatus = isActive ? getPaceStatus(goal, today) : status;
  const isOverdue = isActive && isPastDue(goal, today);

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink flex-row flex-wrap items-baseline gap-x-1">
          <AppText variant={isLarge ? 'display' : 'heading'}>
            {formatGoalAmount(goal.currentValue)}
          </AppText>
          <AppText tone="secondary" className="shrink">
            {t('goals.ofTarget', {target: formatGoalAmount(goal.targetValue, goal.unit)})}
          </AppText>
        </View>
        <View className="shrink flex-row flex-wrap gap-1">
          <Pill label={t(`goals.statuses.${shownStatus}`)} {...STATUS_PILLS[shownStatus]} />
          {isOverdue && <Pill label={t('goals.statuses.pastDue')} tone="error" />}
        </View>
      </View>
      <ProgressBar
        label={describeProgress(goal)}
        progress={getProgressShare(goal)}
        marker={isActive ? getElapsedShare(goal, today) : undefined}
        color={status === 'dropped' ? 'control' : goal.area}
        height={isLarge ? 12 : 8}
      />
      {isActive && !isOverdue && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="caption" tone="secondary">
            {describeExpectedValue(goal, today)}
          </AppText>
          <AppText variant="caption" weight="semibold">
            {describeCatchUpRate(goal, today)}
          </AppText>
        </View>
      )}
      {isOverdue && (
        <AppText variant="caption" tone="secondary">
          {t('goals.pace.pastDueHint')}
        </AppText>
      )}
    </View>
  );
}
