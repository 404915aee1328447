import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/FormTextField';
import {showToast} from '../../components/showToast';
import {useConfirm} from '../../components/useConfirm';
import {termSchema} from '../../domain/courses';
import {MAX_COURSE_COUNT} from '../../domain/limits';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useCourses} from '../../hooks/gpa/useCourses';
import {useGpaResults, useSaveGpaResult} from '../../hooks/gpa/useGpaResults';
import {createRecordId} from '../../services/recordId';
import {useDiscardGuard} from '../shared/useDiscardGuard';

export function SaveResultCard({initialTermName = ''}: {initialTermName?: string}): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {runIfEntitled} = useFeatureGate('gpa');
  const courseCount = useCourses().length;
  const results = useGpaResults();
  const saveResult = useSaveGpaResult();
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(termSchema),
    values: {termName: initialTermName},
  });
  useDiscardGuard(formState.isDirty);

  const submitResult = handleSubmit(async ({termName}) => {
    // Two phones that add courses offline can pass the limit together.
    if (courseCount > MAX_COURSE_COUNT) {
      showToast({message: t('gpa.courseLimit', {limit: MAX_COURSE_COUNT}), tone: 'error'});
      return;
    }
    const existing = results.find(item => item.termName.toLowerCase() === termName.toLowerCase());
    const isAllowed =
      !existing ||
      (await confirm({
        title: t('gpa.save.updateTitle', {termName: existing.termName}),
        message: t('gpa.save.updateMessage'),
        confirmLabel: t('gpa.save.update'),
      }));
    if (isAllowed && (await saveResult(existing?.id ?? createRecordId(), termName))) {
      Keyboard.dismiss();
      reset({termName: ''});
      showToast({message: t('gpa.save.saved', {termName})});
    }
  });

  return (
    <Card>
      <FormTextField
        control={control}
        name="termName"
        label={t('gpa.save.termName')}
        placeholder={t('gpa.save.termNamePlaceholder')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => runIfEntitled(submitResult)}
      />
      <Button
        label={t('gpa.save.action')}
        isLoading={formState.isSubmitting}
        onPress={() => runIfEntitled(submitResult)}
      />
    </Card>
  );
}
