import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useRecordList} from '../../hooks/records/useRecords';
import {JournalLock} from './JournalLock';
import {WriteButtons} from './WriteButtons';

/** The journal's entrance on Mindset. It shows no text, since others may see this screen. */
export function JournalCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {lockReason} = useJournalKeys();
  const count = useRecordList('journalEntries').length;
  return (
    <Card spacing="rows">
      <ListRow
        icon="lock"
        iconColor="spiritual"
        title={t('journal.title')}
        subtitle={count === 0 ? t('journal.card.empty') : t('journal.card.entryCount', {count})}
        onPress={() => navigation.navigate('Journal')}
      />
      <View className="pb-2 pt-1">
        {lockReason ? <JournalLock reason={lockReason} isCompact /> : <WriteButtons />}
      </View>
    </Card>
  );
}
