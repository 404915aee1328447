import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {showToast} from '../../components/showToast';
import {calculateGpa, formatGpa} from '../../domain/gpa';
import {MAX_COURSE_COUNT} from '../../domain/limits';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useCourses} from '../../hooks/gpa/useCourses';
import {useGpaResults} from '../../hooks/gpa/useGpaResults';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import type {GpaResult} from '../../models/records';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {CourseRow} from './CourseRow';
import {GpaFigures} from './GpaFigures';
import {SaveResultCard} from './SaveResultCard';
import {useConfirmedReplace} from './useConfirmedReplace';
import {WeightingCard} from './WeightingCard';

/** `termName` names the saved result that was reopened. */
export function GpaScreen({route}: StaticScreenProps<{termName?: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('gpa');
  const courses = useCourses();
  const results = useGpaResults();
  const replaceCourses = useConfirmedReplace();

  function addCourse(): void {
    if (courses.length >= MAX_COURSE_COUNT) {
      showToast({message: t('gpa.courseLimit', {limit: MAX_COURSE_COUNT}), tone: 'error'});
    } else {
      runIfEntitled(() => navigation.navigate('CourseEditor', {}));
    }
  }

  async function clearCourses(): Promise<void> {
    if (await replaceCourses([])) {
      navigation.setParams({termName: undefined});
    }
  }

  function describeResult(result: GpaResult): string {
    const gpa = calculateGpa(result.courses);
    return t('gpa.history.summary', {
      unweighted: formatGpa(gpa?.unweightedGpa),
      weighted: formatGpa(gpa?.weightedGpa),
    });
  }

  return (
    <Screen
      glow="turquoise"
      header={<ScreenHeader title={t('gpa.title')} />}
      {...usePullToRefresh()}>
      <ReadOnlyBanner feature="gpa" />
      <Card isHighlighted>
        <GpaFigures courses={courses} />
      </Card>
      {courses.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            illustration="grades"
            message={t('gpa.empty')}
            action={{label: t('gpa.addCourse'), icon: 'plus', onPress: addCourse}}
          />
        </Card>
      ) : (
        <>
          <SectionHeading
            title={t('gpa.courseCount', {count: courses.length})}
            trailing={
              <Button isCompact variant="text" label={t('gpa.clear')} onPress={clearCourses} />
            }
          />
          <Card spacing="rows">
            {courses.map(course => (
              <CourseRow
                key={course.id}
                course={course}
                onPress={() => navigation.navigate('CourseEditor', {courseId: course.id})}
              />
            ))}
            <Button
              variant="secondary"
              icon="plus"
              label={t('gpa.addCourse')}
              onPress={addCourse}
              className="my-2"
            />
          </Card>
          <SaveResultCard initialTermName={route.params.termName} />
        </>
      )}
      {results.length > 0 && (
        <>
          <SectionHeading title={t('gpa.history.title')} />
          <Card spacing="rows">
            {results.map(result => (
              <ListRow
                key={result.id}
                icon="document"
                title={result.termName}
                subtitle={describeResult(result)}
                onPress={() => navigation.navigate('GpaResult', {resultId: result.id})}
              />
            ))}
          </Card>
        </>
      )}
      <WeightingCard />
    </Screen>
  );
}
