import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {DateTimeField} from '../../components/DateTimeField';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getDueDateError, type GoalFields, type GoalInput} from '../../domain/goalFields';
import {getGoalStatus} from '../../domain/goalProgress';
import {proposeStartDate} from '../../domain/goalProposals';
import {findGoal, listChildren, listHorizons} from '../../domain/goalTree';
import {isTargetReached} from '../../domain/pace';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useCreateGoals} from '../../hooks/goals/useCreateGoals';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {useUpdateGoal} from '../../hooks/goals/useUpdateGoal';
import {AREAS, type Goal} from '../../models/records';
import {createRecordId} from '../../services/recordId';
import {useAreaNames} from '../shared/useAreaNames';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {proposeGoalInput, toGoalInput} from './goalInput';
import {TargetFields, WhyField} from './GoalTextFields';
import {ParentField} from './ParentField';
import {useGoalForm} from './useGoalForm';

/** Edits the goal `goalId`. Without one, it creates a goal that starts from the other params. */
type Props = StaticScreenProps<{goalId?: string; parentGoalId?: string; horizon?: Goal['horizon']}>;

const PROPOSED_FIELDS = ['dueDate', 'targetValue', 'unit', 'area'] as const;

export function GoalEditorScreen({route: {params}}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const areaNames = useAreaNames();
  const {level} = useProfile();
  const today = useToday();
  const tree = useGoalTree();
  const {runIfEntitled} = useFeatureGate('goals');
  const createGoals = useCreateGoals();
  const updateGoal = useUpdateGoal();
  // State, so that the draft survives a deletion of the goal on another phone.
  const [goal] = useState(findGoal(tree, params.goalId));
  const [goalId] = useState(() => goal?.id ?? createRecordId());

  function getInitialInput(): GoalInput {
    const initialParent = findGoal(tree, params.parentGoalId);
    const horizon = params.horizon ?? (initialParent && listHorizons(level, initialParent)[0]);
    return proposeGoalInput(
      horizon ?? 'd30',
      proposeStartDate(today, initialParent),
      initialParent,
    );
  }
  const form = useGoalForm(goal ? toGoalInput(goal) : getInitialInput());
  const {control, values, changeValues, formState} = form;
  const markSaved = useDiscardGuard(formState.isDirty);
  const parent = findGoal(tree, values.parentGoalId);
  const children = listChildren(tree, goalId);
  const dueDateError = getDueDateError(values, {level, parent, children});

  function proposeInput({horizon, startDate, parentGoalId}: GoalInput): GoalInput {
    return proposeGoalInput(horizon, startDate, findGoal(tree, parentGoalId));
  }

  /** On a new goal, also proposes again each value that the athlete has left as proposed. */
  function changePlan(changes: Partial<GoalInput>): void {
    const previous = proposeInput(values);
    const next = proposeInput({...values, ...changes});
    const names = goal ? [] : PROPOSED_FIELDS.filter(name => values[name] === previous[name]);
    changeValues({...Object.fromEntries(names.map(name => [name, next[name]])), ...changes});
  }

  function changeHorizon(horizon: Goal['horizon']): void {
    const fitsParent = listHorizons(level, parent).includes(horizon);
    changePlan({horizon, parentGoalId: fitsParent ? values.parentGoalId : null});
  }

  async function saveGoal({currentValue, ...input}: GoalFields): Promise<void> {
    const fields = {...input, parentGoalId: parent?.id ?? null};
    const isSaved = await (goal
      ? updateGoal(goal, fields)
      : createGoals([{...fields, currentValue, id: goalId}]));
    if (!isSaved) {
      return;
    }
    markSaved();
    const wasActive = !goal || getGoalStatus(goal) === 'active';
    if (wasActive && isTargetReached({...fields, currentValue})) {
      navigation.dispatch(StackActions.replace('GoalFinished', {goalId}));
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      glow="turquoise"
      header={<ScreenHeader title={t(goal ? 'goals.editor.editTitle' : 'goals.editor.newTitle')} />}
      footer={
        <Button
          label={t('goals.editor.save')}
          isLoading={formState.isSubmitting}
          isDisabled={dueDateError !== undefined}
          onPress={() => runIfEntitled(form.handleSubmit(saveGoal))}
        />
      }>
      {goal && isTargetReached(goal) && goal.status !== 'dropped' && (
        <Banner icon="trophy" message={t('goals.editor.raiseTarget')} />
      )}
      {!goal && (
        <SegmentedControl
          label={t('goals.fields.horizon')}
          options={listHorizons(level).map(value => ({value, label: t(`goals.horizons.${value}`)}))}
          value={values.horizon}
          onChange={changeHorizon}
        />
      )}
      <Card>
        <TargetFields control={control} />
        {!goal && (
          <FormTextField
            control={control}
            name="currentValue"
            label={t('goals.fields.current')}
            inputMode="decimal"
            selectTextOnFocus
          />
        )}
      </Card>
      <Card>
        <ParentField
          tree={tree}
          horizon={values.horizon}
          goal={goal}
          value={values.parentGoalId}
          onChange={parentGoalId => changePlan({parentGoalId})}
        />
        <DateTimeField
          mode="date"
          label={t('goals.fields.startDate')}
          hint={t('goals.fields.startDateHint')}
          value={values.startDate}
          onChange={startDate => changePlan({startDate})}
        />
        <DateTimeField
          mode="date"
          label={t('goals.fields.dueDate')}
          value={values.dueDate}
          maximum={parent?.dueDate}
          error={dueDateError}
          onChange={dueDate => changeValues({dueDate})}
        />
      </Card>
      <Card>
        <Field label={t('goals.fields.area')}>
          <ChipGroup
            label={t('goals.fields.area')}
            options={AREAS.map(area => ({value: area, label: areaNames[area], icon: area}))}
            value={values.area}
            onChange={area => changeValues({area})}
          />
        </Field>
        <WhyField control={control} />
      </Card>
    </Screen>
  );
}
