import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {mayBeUnder18} from '../../domain/levels';
import {useAccount, useProfile} from '../../hooks/account/useAccount';
import {useToday} from '../../hooks/clock/useClock';
import {FactCard} from './FactCard';
import {SharedDataSummary} from './SharedDataSummary';

export function WhatTheySeeScreen(): ReactElement {
  const {t} = useTranslation();
  const {email} = useAccount();
  const {birthYear, isUnder13} = useProfile();
  const isMinor = mayBeUnder18(birthYear, useToday());
  const parentFacts = [
    ...(isMinor ? t('connections.sharing.minor', {returnObjects: true}) : []),
    ...(isUnder13 ? [t('connections.sharing.under13')] : []),
    ...(isUnder13 || !email ? [t('connections.sharing.managed')] : []),
  ];
  return (
    <Screen header={<ScreenHeader title={t('connections.sharing.title')} />}>
      <AppText variant="lead">{t('connections.sharing.summary')}</AppText>
      <SharedDataSummary />
      {parentFacts.length > 0 && (
        <FactCard
          icon="shield"
          iconColor="yellow"
          title={t('connections.sharing.parentsTitle')}
          facts={parentFacts}
        />
      )}
    </Screen>
  );
}
