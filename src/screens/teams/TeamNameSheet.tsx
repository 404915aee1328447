import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {createTextSchema} from '../../domain/fields';
import {MAX_TEAM_NAME_LENGTH} from '../../domain/limits';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useSaveTeam} from '../../hooks/teams/useSaveTeam';
import type {Team} from '../../models/teams';
import {DraftSheet} from '../shared/DraftSheet';

const teamSchema = z.object({name: createTextSchema({maxLength: MAX_TEAM_NAME_LENGTH})});

interface TeamNameFormProps {
  /** The team to rename. Without it, the form makes a new team. */
  team?: Team;
  onSaved: (team: Team) => void;
}

function TeamNameForm({
  team,
  onSaved,
  onDirtyChange,
}: TeamNameFormProps & {onDirtyChange: (isDirty: boolean) => void}): ReactElement {
  const {t} = useTranslation();
  const {mutate, error, isPending} = useSaveTeam(team?.id);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: {name: team?.name ?? ''},
  });
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const submitName = handleSubmit(({name}) => {
    if (!isPending) {
      mutate(name, {onSuccess: savedTeam => onSaved(savedTeam)});
    }
  });
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('teams.name.label')}
        placeholder={t('teams.name.placeholder')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submitName()}
        error={
          error && !formState.errors.name
            ? getErrorMessage(error, {limit_reached: t('teams.name.limitReached')})
            : undefined
        }
      />
      <Button
        label={team ? t('common.save') : t('teams.name.create')}
        isLoading={isPending}
        onPress={submitName}
      />
    </>
  );
}

/** Open for as long as it is mounted. */
export function TeamNameSheet({
  onClose,
  ...formProps
}: TeamNameFormProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <DraftSheet
      title={t(formProps.team ? 'teams.rename' : 'teams.new')}
      onClose={onClose}
      renderForm={onDirtyChange => <TeamNameForm {...formProps} onDirtyChange={onDirtyChange} />}
    />
  );
}
