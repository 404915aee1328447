import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useAccount} from '../../hooks/account/useAccount';
import {useSignedInPhones, useSignOutPhone} from '../../hooks/families/useSignedInPhones';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {PhoneRows} from './PhoneRows';

export function SignedInPhonesScreen(): ReactElement {
  const {t} = useTranslation();
  const {role, email} = useAccount();
  const query = useSignedInPhones();
  const signOut = useSignOutPhone();
  return (
    <Screen
      glow={role === 'athlete' ? 'violet' : 'blue'}
      header={<ScreenHeader title={t('families.phones.title')} />}
      {...usePullToRefresh()}>
      <OfflineBanner query={query} />
      <AppText variant="reading" tone="secondary">
        {t('families.phones.message')}
      </AppText>
      {query.data ? (
        <Card spacing="rows">
          <PhoneRows phones={query.data} signOut={signOut} />
        </Card>
      ) : (
        <QueryPlaceholder query={query}>
          <Skeleton height={130} />
        </QueryPlaceholder>
      )}
      {!email && <Banner icon="lock" message={t('families.phones.managed')} />}
    </Screen>
  );
}
