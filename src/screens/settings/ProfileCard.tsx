import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {useAccount} from '../../hooks/account/useAccount';

export function ProfileCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {displayName, email, profile, role} = useAccount();
  return (
    <Card
      isHighlighted
      aria-label={t('settings.profile.open', {displayName})}
      className="flex-row items-center"
      onPress={() => navigation.navigate('EditProfile')}>
      <Avatar name={displayName} size={60} />
      <View className="flex-1">
        <AppText variant="lead" weight="bold" numberOfLines={2}>
          {displayName}
        </AppText>
        <AppText>{profile ? profile.sport : role && t(`common.roles.${role}`)}</AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {email ?? t('settings.profile.noEmail')}
        </AppText>
      </View>
      <Icon name="edit" color="secondary" />
    </Card>
  );
}
