import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {TextField} from '../../components/TextField';
import {SPORTS} from '../../domain/sports';

interface SportFieldProps {
  value: string;
  onChange: (sport: string) => void;
  error?: string;
}

/** Any sport can be typed, and the common ones are one tap away. */
export function SportField({value, onChange, error}: SportFieldProps): ReactElement {
  const {t} = useTranslation();
  const sportNames = SPORTS.map(sport => t(`training.sports.${sport}`));
  return (
    <View className="gap-4">
      <TextField
        label={t('onboarding.sport.label')}
        placeholder={t('onboarding.sport.placeholder')}
        leadingIcon="trophy"
        autoCapitalize="words"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <ChipGroup<string>
        label={t('onboarding.sport.suggestions')}
        options={sportNames.map(name => ({value: name, label: name}))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
