import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DateTimeField} from '../../components/DateTimeField';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {OptionCard} from '../../components/OptionCard';
import {SectionHeading} from '../../components/SectionHeading';
import {SegmentedControl} from '../../components/SegmentedControl';
import {addDaysToDate} from '../../domain/calendar';
import {goalSchema} from '../../domain/goalFields';
import {formatGoalAmount} from '../../domain/goalProgress';
import {AREAS, type Goal} from '../../models/records';
import {useAreaNames} from '../shared/useAreaNames';
import {GoalHeading} from './GoalHeading';
import {GoalProgress} from './GoalProgress';
import {TargetFields, WhyField} from './GoalTextFields';
import type {GoalForm} from './useGoalForm';

interface StepProps {
  form: GoalForm;
}

const DEADLINE_DAY_COUNTS = {sixMonths: 182, nineMonths: 273, year: 365} as const;
const DEADLINES = ['sixMonths', 'nineMonths', 'year'] as const;

export function AreaStep({form}: StepProps): ReactElement {
  const {t} = useTranslation();
  const areaNames = useAreaNames();
  return (
    <View role="radiogroup" aria-label={t('goals.fields.area')} className="gap-2">
      {AREAS.map(area => (
        <OptionCard
          key={area}
          icon={area}
          iconColor={area}
          title={areaNames[area]}
          description={t(`goals.finder.areas.${area}.summary`)}
          isSelected={form.values.area === area}
          onPress={() => form.changeValues({area})}
        />
      ))}
    </View>
  );
}

export function WhatStep({form}: StepProps): ReactElement {
  const {t} = useTranslation();
  const examples = t(`goals.finder.areas.${form.values.area}.examples`, {returnObjects: true});
  return (
    <>
      <Card>
        <TargetFields control={form.control} />
      </Card>
      <SectionHeading title={t('goals.finder.examples')} />
      <Card spacing="rows">
        {examples.map(example => (
          <ListRow
            key={example.title}
            title={example.title}
            subtitle={formatGoalAmount(Number(example.targetValue), example.unit)}
            trailing={
              example.title === form.values.title ? (
                <Icon name="success" color="success" isFilled />
              ) : (
                <Icon name="plus" color="accent" />
              )
            }
            onPress={() => form.changeValues(example)}
          />
        ))}
      </Card>
    </>
  );
}

export function WhyStep({form}: StepProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <AppText variant="heading">{form.values.title}</AppText>
        <WhyField control={form.control} />
      </Card>
      <Card spacing="rows">
        <ListRow
          icon="idea"
          iconColor="yellow"
          title={t('goals.finder.whyPrompt')}
          subtitle={t(`goals.finder.areas.${form.values.area}.whyPrompt`)}
        />
      </Card>
    </>
  );
}

export function DeadlineStep({form}: StepProps): ReactElement {
  const {t} = useTranslation();
  const {startDate, dueDate} = form.values;
  // The earlier steps have validated every typed value.
  const goal: Goal = {...goalSchema.parse(form.values), status: 'active'};
  return (
    <>
      <SegmentedControl
        label={t('goals.finder.deadlineOptions')}
        options={DEADLINES.map(deadline => ({
          value: addDaysToDate(startDate, DEADLINE_DAY_COUNTS[deadline]),
          label: t(`goals.finder.deadlines.${deadline}`),
        }))}
        value={dueDate}
        onChange={date => form.changeValues({dueDate: date})}
      />
      <DateTimeField
        mode="date"
        label={t('goals.fields.dueDate')}
        value={dueDate}
        minimum={addDaysToDate(startDate, 1)}
        onChange={date => form.changeValues({dueDate: date})}
      />
      <Card isHighlighted className="mt-2">
        <GoalHeading goal={goal} />
        <GoalProgress goal={goal} isLarge />
      </Card>
    </>
  );
}
