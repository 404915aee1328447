import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {TextField} from '../../components/TextField';

interface NameFieldProps {
  value: string;
  error?: string;
  isForChild?: boolean;
  onChange: (name: string) => void;
  onSubmit: () => void;
}

/** A name input under the avatar that the name will get. */
export function NameField({
  value,
  error,
  isForChild,
  onChange,
  onSubmit,
}: NameFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="gap-4">
      <View className="items-center">
        <Avatar name={value.trim()} size={72} />
      </View>
      <TextField
        label={t(isForChild ? 'families.add.nameLabel' : 'onboarding.name.label')}
        autoFocus
        autoComplete={isForChild ? 'off' : 'name'}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        value={value}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
