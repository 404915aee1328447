import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../components/TextField';

interface BirthYearFieldProps extends Pick<
  TextFieldProps,
  'value' | 'error' | 'autoFocus' | 'onSubmitEditing'
> {
  onChange: (text: string) => void;
}

export function BirthYearField({onChange, ...textFieldProps}: BirthYearFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <TextField
      {...textFieldProps}
      label={t('onboarding.birthYear.label')}
      placeholder={t('onboarding.birthYear.placeholder')}
      leadingIcon="birthday"
      inputMode="numeric"
      onChangeText={onChange}
    />
  );
}
