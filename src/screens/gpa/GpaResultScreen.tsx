import {StackActions, type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {useConfirm} from '../../components/useConfirm';
import {formatDate} from '../../domain/dateFormats';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useDeleteGpaResult} from '../../hooks/gpa/useGpaResults';
import {useRecord} from '../../hooks/records/useRecords';
import {CourseRow} from './CourseRow';
import {GpaFigures} from './GpaFigures';
import {useConfirmedReplace} from './useConfirmedReplace';

/** Shows a saved result without touching the calculator, until the athlete chooses to edit it. */
export function GpaResultScreen({route}: StaticScreenProps<{resultId: string}>): ReactElement {
  const {resultId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const {runIfEntitled} = useFeatureGate('gpa');
  const replaceCourses = useConfirmedReplace();
  const deleteResult = useDeleteGpaResult();
  const result = useRecord('gpaResults', resultId);
  if (!result) {
    return (
      <Screen glow="turquoise" header={<ScreenHeader />} isCentered>
        <EmptyState illustration="grades" message={t('gpa.history.missing')} />
      </Screen>
    );
  }
  const {termName, courses, savedAt} = result;

  async function reopenResult(): Promise<void> {
    if (await replaceCourses(courses)) {
      navigation.dispatch(StackActions.popTo('Gpa', {termName}));
    }
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('gpa.history.deleteTitle', {termName}),
      message: t('gpa.history.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteResult(resultId))) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      glow="turquoise"
      header={
        <ScreenHeader
          title={t('gpa.history.resultTitle')}
          trailing={
            <IconButton
              icon="trash"
              variant="outline"
              label={t('gpa.history.delete')}
              onPress={confirmDelete}
            />
          }
        />
      }
      footer={
        <Button label={t('gpa.history.reopen')} onPress={() => runIfEntitled(reopenResult)} />
      }>
      <Card isHighlighted>
        <CardHeader
          icon="document"
          title={termName}
          subtitle={t('gpa.history.savedOn', {
            date: formatDate(new Date(savedAt), 'shortWithYear'),
          })}
        />
        <GpaFigures courses={courses} />
      </Card>
      <SectionHeading title={t('gpa.courseCount', {count: courses.length})} />
      <Card spacing="rows">
        {courses.map((course, index) => (
          <CourseRow key={index} course={course} />
        ))}
      </Card>
    </Screen>
  );
}
