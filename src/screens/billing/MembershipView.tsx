import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Confetti} from '../../components/Confetti';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServerTime} from '../../hooks/billing/useEntitlement';
import {useServices} from '../../hooks/session/useServices';
import type {Entitlement} from '../../models/billing';
import {describeEntitlement, describeExpiry} from './describeEntitlement';
import {PaywallHero} from './PaywallHero';

interface MembershipViewProps {
  entitlement: Entitlement;
  /** True when the membership began while the paywall was open. */
  isNew: boolean;
  onEnterClubCode: () => void;
}

export function MembershipView({
  entitlement,
  isNew,
  onEnterClubCode,
}: MembershipViewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const now = useServerTime();
  const isClub = entitlement.source === 'club';

  useEffect(() => {
    if (isNew) {
      haptics.playSuccess();
    }
  }, [isNew, haptics]);

  return (
    <Screen
      glow="lime"
      isCentered
      header={<ScreenHeader leading="close" />}
      overlay={isNew && <Confetti />}
      footer={
        <Button
          label={t(isNew ? 'common.continue' : 'common.done')}
          onPress={() => navigation.goBack()}
        />
      }>
      <PaywallHero
        icon="unlock"
        title={t(isNew ? 'billing.member.welcome' : 'billing.member.title')}
        message={t('billing.member.message')}
      />
      <Card isHighlighted>
        <CardHeader
          icon={isClub ? 'ticket' : 'card'}
          iconColor="lime"
          title={describeEntitlement(entitlement, now)}
          subtitle={describeExpiry(entitlement)}
        />
        <AppText tone="secondary">
          {t(isClub ? 'billing.member.clubTerms' : 'billing.member.storeTerms')}
        </AppText>
      </Card>
      {!isNew && (
        <Button label={t('billing.club.title')} variant="text" onPress={onEnterClubCode} />
      )}
    </Screen>
  );
}
