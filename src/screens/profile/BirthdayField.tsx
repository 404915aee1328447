import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field';
import {SegmentedControl} from '../../components/SegmentedControl';

interface BirthdayFieldProps {
  /** Whether the 13th birthday has passed, or null while unanswered. */
  value: boolean | null;
  onChange: (hasHadBirthday: boolean) => void;
  error?: string;
  /** Words the question for a parent. */
  isForChild?: boolean;
}

/** For the year of the 13th birthday, in which the birth year leaves the age open. */
export function BirthdayField({
  value,
  onChange,
  error,
  isForChild,
}: BirthdayFieldProps): ReactElement {
  const {t} = useTranslation();
  const label = t(isForChild ? 'families.add.birthday' : 'onboarding.birthday.label');
  return (
    <Field label={label} error={error}>
      <SegmentedControl
        label={label}
        options={[
          {
            value: 'true',
            label: t(isForChild ? 'families.add.birthdayPassed' : 'onboarding.birthday.passed'),
          },
          {value: 'false', label: t('onboarding.birthday.upcoming')},
        ]}
        value={String(value)}
        onChange={answer => onChange(answer === 'true')}
      />
    </Field>
  );
}
