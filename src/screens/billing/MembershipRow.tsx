import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {isEntitlementActive} from '../../domain/access';
import {useAccount} from '../../hooks/account/useAccount';
import {useEntitlement, useServerTime} from '../../hooks/billing/useEntitlement';
import type {Entitlement} from '../../models/billing';
import {describeEntitlement} from './describeEntitlement';

export function MembershipRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useAccount();
  const {data} = useEntitlement();
  const now = useServerTime();

  function describeStatus(entitlement: Entitlement): string {
    if (role === 'athlete') {
      return describeEntitlement(entitlement, now);
    }
    return t(
      `billing.coverage.${isEntitlementActive(entitlement, now) ? 'covered' : 'uncovered'}.title`,
    );
  }

  return (
    <ListRow
      icon="unlock"
      iconColor="lime"
      title={t('billing.title')}
      subtitle={data && describeStatus(data)}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
