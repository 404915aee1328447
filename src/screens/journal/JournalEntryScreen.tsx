import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatDate} from '../../domain/dateFormats';
import {useDeleteEntry} from '../../hooks/journal/useDeleteEntry';
import {useEntryContent} from '../../hooks/journal/useEntryContent';
import {useHasJournalDraft} from '../../hooks/journal/useJournalDraft';
import {useRecord} from '../../hooks/records/useRecords';
import type {JournalEntry} from '../../models/records';
import {ENTRY_ICONS} from './entryDisplay';
import {PrivacyLine} from './PrivacyLine';
import {useOpenEditor} from './useOpenEditor';

function EntryReader({id, entry}: {id: string; entry: JournalEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const content = useEntryContent({...entry, id});
  const hasDraft = useHasJournalDraft(id);
  const deleteEntry = useDeleteEntry(id, entry);
  const openEditor = useOpenEditor();

  const deleteButton = (
    <IconButton
      icon="trash"
      variant="outline"
      label={t('journal.entry.delete')}
      onPress={async () => (await deleteEntry()) && navigation.goBack()}
    />
  );
  const editButton = content.status === 'readable' && (
    <Button
      icon="edit"
      label={t(hasDraft ? 'journal.entry.continueEditing' : 'common.edit')}
      onPress={() => openEditor(entry.type, id)}
    />
  );
  const unlockAction = {
    label: t('journal.lock.missingKey.action'),
    onPress: () => navigation.navigate('UnlockJournal'),
  };
  return (
    <Screen
      glow="purple"
      header={<ScreenHeader title={t(`journal.types.${entry.type}`)} trailing={deleteButton} />}
      footer={editButton}>
      <Card>
        <CardHeader
          {...ENTRY_ICONS[entry.type]}
          title={formatDate(entry.date, 'weekday')}
          subtitle={formatDate(entry.date, 'longWithYear')}
        />
        {content.status === 'readable' ? (
          <AppText variant="reading" selectable>
            {content.text}
          </AppText>
        ) : (
          <EmptyState
            isCompact
            illustration={content.status === 'missingKey' ? 'lock' : 'error'}
            title={t(`journal.entry.${content.status}.title`)}
            message={t(`journal.entry.${content.status}.message`)}
            action={content.status === 'missingKey' ? unlockAction : undefined}
          />
        )}
      </Card>
      <PrivacyLine />
    </Screen>
  );
}

export function JournalEntryScreen({route}: StaticScreenProps<{entryId: string}>): ReactElement {
  const {entryId} = route.params;
  const {t} = useTranslation();
  const entry = useRecord('journalEntries', entryId);
  if (entry) {
    return <EntryReader id={entryId} entry={entry} />;
  }
  return (
    <Screen glow="purple" isCentered header={<ScreenHeader title={t('journal.title')} />}>
      <EmptyState illustration="journal" message={t('journal.entry.absent')} />
    </Screen>
  );
}
