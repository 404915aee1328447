import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';

export function PrivacyLine(): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon name="lock" size={16} color="secondary" isFilled />
      </View>
      <AppText variant="caption" tone="secondary" className="flex-1">
        {t('journal.privacy')}
      </AppText>
    </View>
  );
}
