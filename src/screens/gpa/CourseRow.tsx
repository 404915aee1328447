import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/ListRow';
import type {Course} from '../../models/records';

interface CourseRowProps {
  course: Course;
  onPress?: () => void;
}

function getGradeColorClass(grade: Course['grade']): string {
  if (grade.startsWith('A')) {
    return 'bg-lime';
  }
  return grade.startsWith('B') ? 'bg-mental' : 'bg-yellow';
}

export function CourseRow({course, onPress}: CourseRowProps): ReactElement {
  const {t} = useTranslation();
  const {name, grade, credits, type} = course;
  return (
    <ListRow
      title={name}
      subtitle={`${t(`gpa.types.${type}`)} · ${t('gpa.creditCount', {count: credits})}`}
      leading={
        <View
          className={`h-11 w-11 items-center justify-center rounded-[14px] ${getGradeColorClass(grade)}`}>
          <AppText variant="heading" tone="ink" maxFontSizeMultiplier={1.3}>
            {grade}
          </AppText>
        </View>
      }
      onPress={onPress}
    />
  );
}
