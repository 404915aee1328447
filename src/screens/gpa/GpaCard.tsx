import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Icon} from '../../components/Icon';
import {useCourses} from '../../hooks/gpa/useCourses';
import {GpaFigures} from './GpaFigures';

export function GpaCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const courses = useCourses();
  const hasCourses = courses.length > 0;
  return (
    <Card onPress={() => navigation.navigate('Gpa', {})}>
      <CardHeader
        icon="grades"
        iconColor="mental"
        title={t('gpa.title')}
        subtitle={hasCourses ? t('gpa.courseCount', {count: courses.length}) : t('gpa.summary')}
        trailing={<Icon name="chevronRight" size={16} color="secondary" />}
      />
      {hasCourses && <GpaFigures courses={courses} />}
    </Card>
  );
}
