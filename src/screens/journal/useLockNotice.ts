import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {type LockReason, useReloadJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useStartJournal} from '../../hooks/journal/useStartJournal';

interface LockNotice {
  title: string;
  message: string;
  action: {label: string; onPress: () => void; isLoading: boolean};
}

/** Returns the words for a locked journal, and the one action that resolves `reason`. */
export function useLockNotice(reason: LockReason): LockNotice {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reloadKeys = useReloadJournalKeys();
  const startJournal = useStartJournal();
  const actions: Record<LockReason, () => void> = {
    missingKey: () => navigation.navigate('UnlockJournal'),
    keystoreUnreadable: reloadKeys,
    notSetUp: () => !startJournal.isPending && startJournal.mutate(),
  };
  return {
    title: t(`journal.lock.${reason}.title`),
    message: t(`journal.lock.${reason}.message`),
    action: {
      label: t(`journal.lock.${reason}.action`),
      onPress: () => actions[reason](),
      isLoading: startJournal.isPending,
    },
  };
}
