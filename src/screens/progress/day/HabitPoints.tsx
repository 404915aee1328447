import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CheckMark} from '../../../components/CheckMark';
import {ProgressBar} from '../../../components/ProgressBar';
import {type DailyScore, FUEL_FIELDS, FUEL_TARGETS, type ItemPoints} from '../../../domain/score';
import {useRecord} from '../../../hooks/records/useRecords';
import {useRoutineDay} from '../../../hooks/routines/useRoutineDay';
import {useTrainingDay} from '../../../hooks/training/useTrainingDay';
import type {LocalDate} from '../../../models/calendar';
import {formatAmount} from '../../training/formatAmount';
import {PointsCard} from './PointsCard';

interface PartProps<Name extends keyof DailyScore> {
  date: LocalDate;
  part: DailyScore[Name];
}

function explainItems(t: TFunction, name: 'routines' | 'training', part: ItemPoints): string {
  const {itemCount, dueCount, doneCount} = part;
  if (itemCount === 0) {
    return t(`progress.day.${name}.none`);
  }
  return dueCount === 0
    ? t('progress.day.nothingDue')
    : t(`progress.day.${name}.done`, {doneCount, dueCount});
}

interface AmountRowProps {
  name: string;
  amount: number;
  target: number;
  /** `target` with its unit. */
  targetText: string;
}

function AmountRow({name, amount, target, targetText}: AmountRowProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText weight="medium" className="shrink">
          {name}
        </AppText>
        <AppText tone={amount >= target ? 'success' : 'secondary'}>
          {t('progress.day.amountOfTarget', {amount, target: targetText})}
        </AppText>
      </View>
      <ProgressBar label={name} progress={amount / target} color="mental" />
    </View>
  );
}

export function RoutinePoints({date, part}: PartProps<'routines'>): ReactElement {
  const {t} = useTranslation();
  const morning = useRoutineDay('morning', date);
  const night = useRoutineDay('night', date);
  return (
    <PointsCard
      part="routines"
      points={part.points}
      explanation={explainItems(t, 'routines', part)}>
      {[...morning.dueHabits, ...night.dueHabits].map(({id, title, isDone}) => (
        <View
          key={id}
          role="group"
          accessible
          aria-label={t(`progress.day.routines.${isDone ? 'itemDone' : 'itemNotDone'}`, {title})}
          className="flex-row items-center gap-3">
          <CheckMark isChecked={isDone} />
          <AppText weight="medium" tone={isDone ? 'text' : 'secondary'} className="flex-1">
            {title}
          </AppText>
        </View>
      ))}
    </PointsCard>
  );
}

export function TrainingPoints({date, part}: PartProps<'training'>): ReactElement {
  const {t} = useTranslation();
  const {dueItems} = useTrainingDay(date);
  const explanation = part.isMetByStatus
    ? t('progress.day.training.metByStatus')
    : explainItems(t, 'training', part);
  return (
    <PointsCard part="training" points={part.points} explanation={explanation}>
      {dueItems.map(({itemId, name, unit, amount, dailyTarget}) => (
        <AmountRow
          key={itemId}
          name={name}
          amount={amount}
          target={dailyTarget}
          targetText={formatAmount(dailyTarget, unit)}
        />
      ))}
    </PointsCard>
  );
}

export function FuelPoints({date, part}: PartProps<'fuel'>): ReactElement {
  const {t} = useTranslation();
  const log = useRecord('fuelLogs', date);
  return (
    <PointsCard
      part="fuel"
      points={part.points}
      explanation={t('progress.day.fuel.done', {metCount: part.metCount})}>
      {FUEL_FIELDS.map(field => (
        <AmountRow
          key={field}
          name={t(`fuel.names.${field}`)}
          amount={log?.[field] ?? 0}
          target={FUEL_TARGETS[field]}
          targetText={t(`fuel.amounts.${field}`, {count: FUEL_TARGETS[field]})}
        />
      ))}
    </PointsCard>
  );
}
