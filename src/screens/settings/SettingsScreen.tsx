import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {useAccount} from '../../hooks/account/useAccount';
import {MembershipRow} from '../billing/MembershipRow';
import {FamilySettings} from '../families/FamilySettings';
import {OfflineBanner} from '../shared/OfflineBanner';
import {AlertSettings} from './AlertSettings';
import {AppearanceSettings} from './AppearanceSettings';
import {AthleteDataRows} from './AthleteDataRows';
import {DaySettings} from './DaySettings';
import {ProfileCard} from './ProfileCard';
import {useConfirmedSignOut} from './useConfirmedSignOut';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAthlete = useAccount().role === 'athlete';
  const signOut = useConfirmedSignOut();

  return (
    <Screen
      glow={isAthlete ? 'violet' : 'blue'}
      header={<ScreenHeader title={t('settings.title')} />}>
      <OfflineBanner />
      <ProfileCard />
      <Card spacing="rows">
        <MembershipRow />
        {isAthlete && (
          <ListRow
            icon="people"
            iconColor="mental"
            title={t('settings.connections.title')}
            subtitle={t('settings.connections.detail')}
            onPress={() => navigation.navigate('Connections')}
          />
        )}
      </Card>
      {isAthlete ? <DaySettings /> : <AlertSettings />}
      <FamilySettings />
      <AppearanceSettings />
      <SectionHeading title={t('settings.dataHeading')} />
      <Card spacing="rows">
        {isAthlete && <AthleteDataRows />}
        <ListRow
          icon="shield"
          iconColor="future"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="trash"
          iconColor="emotional"
          title={t('settings.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <Button
        label={t('settings.signOut.action')}
        icon="signOut"
        variant="secondary"
        className="mt-2"
        onPress={signOut}
      />
    </Screen>
  );
}
