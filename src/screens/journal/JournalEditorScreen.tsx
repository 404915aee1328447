import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {showToast} from '../../components/showToast';
import {TextField} from '../../components/TextField';
import {MAX_JOURNAL_TEXT_LENGTH} from '../../domain/limits';
import {useToday} from '../../hooks/clock/useClock';
import {type EntryFormOptions, useEntryForm} from '../../hooks/journal/useEntryForm';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useOriginalEntry} from '../../hooks/journal/useOriginalEntry';
import type {JournalEntry} from '../../models/records';
import {useConfirmDiscard} from '../shared/useDiscardGuard';
import {formatEntryDate, PRIVATE_INPUT_PROPS} from './entryDisplay';
import {JournalLock} from './JournalLock';
import {PrivacyLine} from './PrivacyLine';
import {WritingPrompt} from './WritingPrompt';

/** The length from which the field shows its character count. */
const COUNTER_THRESHOLD = MAX_JOURNAL_TEXT_LENGTH * 0.9;

type Props = StaticScreenProps<{type: JournalEntry['type']; entryId?: string}>;

function EntryEditor(options: EntryFormOptions): ReactElement {
  const {type, original} = options;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const confirmDiscard = useConfirmDiscard();
  const form = useEntryForm(options);
  const [isSaving, setIsSaving] = useState(false);

  async function saveEntry(): Promise<void> {
    setIsSaving(true);
    if (await form.save()) {
      showToast({message: t('journal.editor.saved')});
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) {
      form.discardDraft();
    }
  }

  const discardButton = form.hasDraft && (
    <IconButton
      icon="trash"
      variant="outline"
      label={t('journal.editor.discard')}
      onPress={discardDraft}
    />
  );
  return (
    <Screen
      glow="purple"
      header={<ScreenHeader title={t(`journal.types.${type}`)} trailing={discardButton} />}
      footer={<Button label={t('journal.editor.save')} isLoading={isSaving} onPress={saveEntry} />}>
      {!original && <WritingPrompt type={type} date={form.date} />}
      <TextField
        {...PRIVATE_INPUT_PROPS}
        label={t('journal.editor.label', {date: formatEntryDate(form.date, today)})}
        placeholder={t(`journal.editor.placeholders.${type}`)}
        multiline
        minLineCount={9}
        characterLimit={form.text.length > COUNTER_THRESHOLD ? MAX_JOURNAL_TEXT_LENGTH : undefined}
        value={form.text}
        error={form.error}
        hint={form.hasDraft ? t('journal.editor.draftKept') : undefined}
        onChangeText={form.setText}
      />
      <PrivacyLine />
    </Screen>
  );
}

/** Writes a new entry, or edits the readable entry `entryId`. Leaving keeps the draft. */
export function JournalEditorScreen({route}: Props): ReactElement {
  const {type, entryId} = route.params;
  const {t} = useTranslation();
  const today = useToday();
  const {currentKey, lockReason} = useJournalKeys();
  const original = useOriginalEntry(entryId);

  if (lockReason) {
    return (
      <Screen glow="purple" isCentered header={<ScreenHeader title={t(`journal.types.${type}`)} />}>
        <JournalLock reason={lockReason} />
      </Screen>
    );
  }
  return (
    <EntryEditor
      currentKey={currentKey}
      draftId={entryId ?? type}
      type={type}
      date={original?.date ?? today}
      original={original}
    />
  );
}
