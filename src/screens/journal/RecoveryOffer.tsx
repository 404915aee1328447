import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {showToast} from '../../components/showToast';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useRecoveryOffer} from '../../hooks/journal/useRecoveryOffer';

export function RecoveryOffer(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentKey} = useJournalKeys();
  const {isOffered, acknowledgeKey} = useRecoveryOffer();
  if (!isOffered || !currentKey) {
    return null;
  }
  return (
    <Banner
      icon="key"
      title={t('journal.offer.title')}
      message={t('journal.offer.message')}
      action={{
        label: t('journal.offer.action'),
        onPress: () => navigation.navigate('RecoveryCode'),
      }}
      onDismiss={() => {
        acknowledgeKey(currentKey.id);
        showToast({message: t('journal.offer.dismissed'), tone: 'info'});
      }}
    />
  );
}
