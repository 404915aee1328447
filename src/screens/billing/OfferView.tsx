import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Pill} from '../../components/Pill';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {type GatedFeature, TRIAL_DAY_COUNT} from '../../domain/access';
import {useEntitlement, useServerTime} from '../../hooks/billing/useEntitlement';
import {usePlans} from '../../hooks/billing/usePlans';
import {usePurchase} from '../../hooks/billing/usePurchase';
import type {Plan} from '../../models/billing';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {BenefitList} from './BenefitList';
import {describeEntitlement} from './describeEntitlement';
import {PaywallHero} from './PaywallHero';
import {formatBilledPrice, PlanPicker} from './PlanPicker';
import {PurchaseNotice} from './PurchaseNotice';

interface OfferViewProps {
  /** The feature that the athlete tried to use, which the title then names. */
  feature?: GatedFeature;
  onEnterClubCode: () => void;
}

export function OfferView({feature, onEnterClubCode}: OfferViewProps): ReactElement {
  const {t} = useTranslation();
  const entitlement = useEntitlement().data;
  const now = useServerTime();
  const plansQuery = usePlans();
  const purchase = usePurchase();
  const [planId, setPlanId] = useState<Plan['id']>('annual');
  const selectedPlan = plansQuery.data?.find(plan => plan.id === planId);

  const footer = purchase.isAvailable ? (
    <>
      <PurchaseNotice purchase={purchase} />
      <Button
        label={
          selectedPlan
            ? t('billing.subscribeFor', {price: formatBilledPrice(selectedPlan)})
            : t('billing.subscribe')
        }
        isLoading={purchase.activeRequest === 'purchase'}
        isDisabled={!selectedPlan || purchase.activeRequest === 'restore'}
        onPress={() => purchase.startPurchase(planId)}
      />
    </>
  ) : (
    <Button label={t('billing.club.title')} icon="ticket" onPress={onEnterClubCode} />
  );
  const statusPill = entitlement && (
    <Pill label={describeEntitlement(entitlement, now)} className="justify-end" />
  );

  return (
    <Screen header={<ScreenHeader leading="close">{statusPill}</ScreenHeader>} footer={footer}>
      <PaywallHero
        icon="unlock"
        markSize={72}
        title={t(`billing.offerTitles.${feature ?? 'general'}`)}
        message={t('billing.alwaysFree')}
      />
      {!purchase.isAvailable && (
        <Banner tone="warning" message={t('billing.outcomes.unavailable')} />
      )}
      <OfflineBanner query={plansQuery} />
      {plansQuery.data ? (
        <PlanPicker plans={plansQuery.data} value={planId} onChange={setPlanId} />
      ) : (
        <QueryPlaceholder query={plansQuery} isCompact>
          <Skeleton height={96} />
          <Skeleton height={96} />
        </QueryPlaceholder>
      )}
      {purchase.isAvailable && (
        <View className="gap-1">
          <Button
            label={t('billing.club.title')}
            icon="ticket"
            variant="secondary"
            onPress={onEnterClubCode}
          />
          <Button
            label={t('billing.restore')}
            variant="text"
            isLoading={purchase.activeRequest === 'restore'}
            isDisabled={purchase.activeRequest === 'purchase'}
            onPress={purchase.restore}
          />
        </View>
      )}
      <BenefitList />
      <AppText variant="caption" tone="secondary" className="text-center">
        {t('billing.terms', {dayCount: TRIAL_DAY_COUNT})}
      </AppText>
    </Screen>
  );
}
