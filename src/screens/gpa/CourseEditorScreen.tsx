import {zodResolver} from '@hookform/resolvers/zod';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {type CourseFields, courseSchema} from '../../domain/courses';
import {COURSE_TYPES} from '../../domain/gpa';
import {CREDITS_RANGE} from '../../domain/limits';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useCourses, useDeleteCourse, useSaveCourse} from '../../hooks/gpa/useCourses';
import {useRecord} from '../../hooks/records/useRecords';
import {createRecordId} from '../../services/recordId';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {GpaFigures} from './GpaFigures';
import {GradeField} from './GradeField';

const NEW_COURSE: CourseFields = {name: '', grade: 'A', credits: 1, type: 'regular'};

/** Edits the course `courseId`, or adds one. Saving is gated and deleting is not. */
export function CourseEditorScreen({route}: StaticScreenProps<{courseId?: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('gpa');
  const saveCourse = useSaveCourse();
  const deleteCourse = useDeleteCourse();
  const isNew = route.params.courseId === undefined;
  const [courseId] = useState(() => route.params.courseId ?? createRecordId());
  const storedCourse = useRecord('courses', courseId);
  // State, so that Undo still has the course after another phone has deleted it.
  const [initialCourse] = useState(storedCourse ?? NEW_COURSE);
  const course = storedCourse ?? initialCourse;
  const otherCourses = useCourses().filter(({id}) => id !== courseId);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(courseSchema),
    defaultValues: {...course, credits: String(course.credits)},
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const grade = useController({control, name: 'grade'}).field;
  const type = useController({control, name: 'type'}).field;
  const credits = courseSchema.shape.credits.safeParse(useWatch({control, name: 'credits'})).data;
  const previewCourses = credits
    ? [...otherCourses, {grade: grade.value, type: type.value, credits}]
    : otherCourses;

  async function submitCourse(fields: CourseFields): Promise<void> {
    if (await saveCourse(courseId, fields)) {
      markSaved();
      navigation.goBack();
    }
  }

  async function removeCourse(): Promise<void> {
    if (await deleteCourse(courseId)) {
      markSaved();
      navigation.goBack();
      showToast({
        message: t('gpa.editor.deleted', {name: course.name}),
        action: {label: t('common.undo'), onPress: () => saveCourse(courseId, course)},
      });
    }
  }

  const deleteButton = (
    <IconButton
      icon="trash"
      variant="outline"
      label={t('gpa.editor.delete')}
      onPress={removeCourse}
    />
  );

  return (
    <Screen
      glow="turquoise"
      header={
        <ScreenHeader
          title={t(isNew ? 'gpa.editor.newTitle' : 'gpa.editor.editTitle')}
          trailing={!isNew && deleteButton}
        />
      }
      footer={
        <Button
          label={t('gpa.editor.save')}
          isLoading={formState.isSubmitting}
          onPress={() => runIfEntitled(handleSubmit(submitCourse))}
        />
      }>
      <ReadOnlyBanner feature="gpa" />
      <Card isHighlighted aria-label={t('gpa.editor.preview')}>
        <GpaFigures courses={previewCourses} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('gpa.editor.name')}
          placeholder={t('gpa.editor.namePlaceholder')}
          autoCapitalize="words"
        />
        <GradeField value={grade.value} onChange={grade.onChange} />
        <Field label={t('gpa.editor.type')}>
          <ChipGroup
            label={t('gpa.editor.type')}
            options={COURSE_TYPES.map(value => ({value, label: t(`gpa.types.${value}`)}))}
            value={type.value}
            onChange={type.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="credits"
          label={t('gpa.editor.credits')}
          hint={t('gpa.editor.creditsHint', CREDITS_RANGE)}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Card>
    </Screen>
  );
}
