import {useNavigation} from '@react-navigation/native';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import type {JournalEntry} from '../../models/records';

/** Returns a function that opens the editor. Only a Daily Download needs an entitlement. */
export function useOpenEditor(): (type: JournalEntry['type'], entryId?: string) => void {
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('journal');
  return (type, entryId) => {
    const openEditor = (): void => navigation.navigate('JournalEditor', {type, entryId});
    if (type === 'gratitude') {
      openEditor();
    } else {
      runIfEntitled(openEditor);
    }
  };
}
