import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useQueueReadReceipt, useSendReadReceipts} from '../../hooks/notes/useReadReceipts';
import {useReceivedNotes} from '../../hooks/notes/useReceivedNotes';
import type {Note} from '../../models/links';
import {NoteView} from './NoteView';
import {UnreadNoteCard} from './UnreadNoteCard';

const MAX_CARD_COUNT = 2;

export function UnreadNotes(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {notes = [], unreadCount = 0} = useReceivedNotes().data ?? {};
  const queueReadReceipt = useQueueReadReceipt();
  const [openNote, setOpenNote] = useState<Note | null>(null);
  // Today stays mounted under every other screen, so this also covers the list of notes.
  useSendReadReceipts();

  const shownNotes = notes.filter(note => note.isUnread).slice(0, MAX_CARD_COUNT);
  const hiddenCount = unreadCount - shownNotes.length;

  function showAllNotes(): void {
    setOpenNote(null);
    navigation.navigate('Notes');
  }

  return (
    <>
      {shownNotes.map(note => (
        <UnreadNoteCard
          key={note.id}
          note={note}
          onPress={() => {
            setOpenNote(note);
            queueReadReceipt(note.id);
          }}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          isCompact
          label={t('notes.unread.more', {count: hiddenCount})}
          onPress={showAllNotes}
        />
      )}
      {openNote && (
        <Sheet isOpen title={t('notes.sheetTitle')} onClose={() => setOpenNote(null)}>
          <NoteView note={openNote} isHighlighted />
          <Button variant="secondary" label={t('notes.showAll')} onPress={showAllNotes} />
        </Sheet>
      )}
    </>
  );
}
