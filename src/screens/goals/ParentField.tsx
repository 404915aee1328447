import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/Field';
import {findVisibleParent, type GoalTree, listParentCandidates} from '../../domain/goalTree';
import {useProfile} from '../../hooks/account/useAccount';
import {useToday} from '../../hooks/clock/useClock';
import type {Goal} from '../../models/records';

interface ParentFieldProps {
  tree: GoalTree;
  horizon: Goal['horizon'];
  /** The goal being edited, whose present parent stays on offer even if finished or past due. */
  goal?: Goal;
  value: string | null;
  onChange: (parentGoalId: string | null) => void;
}

export function ParentField({
  tree,
  horizon,
  goal,
  value,
  onChange,
}: ParentFieldProps): ReactElement | null {
  const {t} = useTranslation();
  const {level} = useProfile();
  const today = useToday();
  const visibleParent = goal && findVisibleParent(tree, goal, level);
  const candidates = listParentCandidates(tree, horizon, level, today);
  const parents =
    visibleParent && !candidates.includes(visibleParent)
      ? [visibleParent, ...candidates]
      : candidates;
  if (parents.length === 0) {
    return null;
  }

  // The option under which the goal shows now keeps its stored parent, which the level may hide.
  function getOptionValue(parentId: string | null): string | null {
    return goal && parentId === (visibleParent?.id ?? null) ? goal.parentGoalId : parentId;
  }

  return (
    <Field label={t('goals.fields.parent')}>
      <ChipGroup
        label={t('goals.fields.parent')}
        options={[
          {value: getOptionValue(null), label: t('goals.fields.noParent')},
          ...parents.map(({id, title}) => ({value: getOptionValue(id), label: title})),
        ]}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
