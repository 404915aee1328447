import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {FactCard} from './FactCard';

export function SharedDataSummary(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FactCard
        icon="eye"
        iconColor="mental"
        title={t('connections.sharing.visibleTitle')}
        facts={t('connections.sharing.visible', {returnObjects: true})}
      />
      <FactCard
        icon="lock"
        iconColor="lime"
        title={t('connections.sharing.privateTitle')}
        facts={t('connections.sharing.private', {returnObjects: true})}
      />
      <Banner
        icon="chat"
        title={t('connections.sharing.promptTitle')}
        message={t('connections.sharing.promptMessage')}
      />
    </>
  );
}
