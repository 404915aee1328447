import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** Takes the place of the title, such as WizardProgress. */
  children?: ReactNode;
  trailing?: ReactNode;
  leading?: 'back' | 'close';
  /** Replaces the default, which goes back in the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  children,
  trailing,
  leading = 'back',
  onBack,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <IconButton
        icon={leading === 'back' ? 'chevronLeft' : 'close'}
        label={t(`common.${leading}`)}
        variant="outline"
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        {title ? (
          <AppText variant="subtitle" isHeading numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          children
        )}
      </View>
      {trailing}
    </View>
  );
}
