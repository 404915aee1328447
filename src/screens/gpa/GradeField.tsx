import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/Field';
import {GRADES} from '../../domain/gpa';
import type {Course} from '../../models/records';

interface GradeFieldProps {
  value: Course['grade'];
  onChange: (grade: Course['grade']) => void;
}

/** Three columns, so that each letter has a row of its own. */
export function GradeField({value, onChange}: GradeFieldProps): ReactElement {
  const label = useTranslation().t('gpa.editor.grade');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {GRADES.map(grade => (
          <View key={grade} className="grow basis-[30%]">
            <Chip
              role="radio"
              label={grade}
              isSelected={grade === value}
              onPress={() => onChange(grade)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
