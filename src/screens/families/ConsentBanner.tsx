import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAccount} from '../../hooks/account/useAccount';
import {useLinks} from '../../hooks/links/useLinks';

/** Shows while an athlete under 13 has no parent's consent, so that records stay on the phone. */
export function ConsentBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {uploadsPaused} = useAccount();
  const hasParent = useLinks().data?.some(link => link.adultRole === 'parent');
  if (!uploadsPaused) {
    return null;
  }
  const invitation = {
    label: t('families.paused.action'),
    onPress: () => navigation.navigate('Connections'),
  };
  return (
    <Banner
      tone="warning"
      icon="shield"
      title={t('families.paused.title')}
      message={t(hasParent ? 'connections.awaitingConsent' : 'families.paused.message')}
      action={hasParent ? undefined : invitation}
    />
  );
}
