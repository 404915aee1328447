import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeading} from '../../components/SectionHeading';
import {useSignOutChildPhone} from '../../hooks/families/useGuardianActions';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import type {ManagedChild} from '../../models/families';
import {OfflineBanner} from '../shared/OfflineBanner';
import {ChildInvite} from './ChildInvite';
import {GuardianOptions} from './GuardianOptions';
import {ManagedChildGuard} from './ManagedChildGuard';
import {OtherAdults} from './OtherAdults';
import {PhoneRows} from './PhoneRows';

function ChildAccount({child}: {child: ManagedChild}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {athleteId, displayName: name, account} = child;
  const signOut = useSignOutChildPhone(athleteId);
  return (
    <Screen
      glow="blue"
      header={<ScreenHeader title={t('families.account.title', {name})} />}
      {...usePullToRefresh()}>
      <OfflineBanner />
      <SectionHeading title={t('families.phones.title')} />
      <Card spacing="rows">
        <PhoneRows phones={account.phones} signOut={signOut} />
        <ListRow
          icon="key"
          iconColor="lime"
          title={t('families.account.signIn')}
          subtitle={t('families.account.signInDetail')}
          onPress={() => navigation.navigate('ChildCode', {athleteId})}
        />
      </Card>
      <SectionHeading title={t('families.adults.heading')} />
      <OtherAdults family={child} />
      {/* A newly linked adult has used the code on screen, so the key discards it. */}
      <ChildInvite key={child.adults.length} child={child} label={t('connections.card.action')} />
      <SectionHeading title={t('families.account.heading')} />
      <GuardianOptions child={child} />
    </Screen>
  );
}

export function ChildAccountScreen({route}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return (
    <ManagedChildGuard
      athleteId={route.params.athleteId}
      renderScreen={child => <ChildAccount child={child} />}
    />
  );
}
