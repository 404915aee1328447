import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useIsReadOnly} from '../../hooks/billing/AccessProvider';
import {useEntitlement} from '../../hooks/billing/useEntitlement';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {PaywallHero} from './PaywallHero';

const FACTS = [
  {name: 'free', icon: 'eye', color: 'mental'},
  {name: 'oneAthlete', icon: 'people', color: 'lime'},
  {name: 'howTo', icon: 'phone', color: 'yellow'},
] as const;

/** An adult buys nothing, so their paywall explains how linked athletes cover them. */
export function CoverageView(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useEntitlement();
  const state = useIsReadOnly() ? 'uncovered' : 'covered';
  return (
    <Screen
      glow="blue"
      header={<ScreenHeader leading="close" />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <OfflineBanner query={query} />
      {query.data ? (
        <PaywallHero
          icon={state === 'covered' ? 'shield' : 'note'}
          title={t(`billing.coverage.${state}.title`)}
          message={t(`billing.coverage.${state}.message`)}
        />
      ) : (
        <QueryPlaceholder query={query} isCompact>
          <Skeleton height={220} />
        </QueryPlaceholder>
      )}
      <Card spacing="rows">
        {FACTS.map(({name, icon, color}) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={color}
            title={t(`billing.coverage.${name}.title`)}
            subtitle={t(`billing.coverage.${name}.detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
}
