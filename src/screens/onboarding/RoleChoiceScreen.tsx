import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Illustration} from '../../components/illustrations/Illustration';
import {Screen} from '../../components/Screen';
import {StepHeading} from '../../components/StepHeading';
import {useAccount} from '../../hooks/account/useAccount';
import {useSignOut} from '../../hooks/session/useSignOut';
import type {Role} from '../../models/account';

const ROLES: readonly Role[] = ['athlete', 'parent', 'coach'];

export function RoleChoiceScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {email} = useAccount();
  const signOut = useSignOut();

  function openOnboarding(role: Role): void {
    if (role === 'athlete') {
      navigation.navigate('AthleteOnboarding');
    } else {
      navigation.navigate('AdultOnboarding', {role});
    }
  }

  return (
    <Screen>
      <StepHeading title={t('onboarding.role.title')} message={t('onboarding.role.message')} />
      {ROLES.map(role => (
        <Card key={role} className="flex-row items-center" onPress={() => openOnboarding(role)}>
          <Illustration name={role} size={88} />
          <View className="flex-1">
            <AppText variant="subtitle">{t(`common.roles.${role}`)}</AppText>
            <AppText tone="secondary">{t(`onboarding.role.descriptions.${role}`)}</AppText>
          </View>
          <Icon name="chevronRight" size={16} color="secondary" />
        </Card>
      ))}
      <View className="grow justify-end pt-3">
        <AppText variant="caption" tone="secondary" className="text-center">
          {t('onboarding.role.signedInAs', {email})}
        </AppText>
        <Button variant="text" label={t('onboarding.role.signOut')} onPress={signOut} />
      </View>
    </Screen>
  );
}
