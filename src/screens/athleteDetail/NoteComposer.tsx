import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, type TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import {MAX_NOTE_LENGTH} from '../../domain/limits';
import type {NoteDraft} from '../../hooks/notes/useNoteDraft';
import {useIsOnline} from '../../hooks/sync/useIsOnline';

interface NoteComposerProps {
  label: string;
  draft: NoteDraft;
  /** First words to choose from while the draft is empty. */
  openers: string[];
  /** Says who else can read the note. */
  hint?: string;
  onSend: () => void;
}

export function NoteComposer({
  label,
  draft,
  openers,
  hint,
  onSend,
}: NoteComposerProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const inputRef = useRef<TextInput>(null);

  function applyOpener(opener: string): void {
    draft.setBody(`${opener} `);
    inputRef.current?.focus();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label={label}
        isLabelHidden
        placeholder={t('roster.composer.placeholder')}
        multiline
        minLineCount={draft.body ? 4 : 2}
        characterLimit={MAX_NOTE_LENGTH}
        value={draft.body}
        onChangeText={draft.setBody}
        error={draft.error}
        hint={isOnline ? hint : t('roster.composer.offline')}
      />
      {!draft.body && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{gap: 8}}>
          {openers.map(opener => (
            <Chip
              key={opener}
              label={t('roster.composer.openerLabel', {opener})}
              onPress={() => applyOpener(opener)}
            />
          ))}
        </ScrollView>
      )}
      <Button
        label={t('roster.composer.send')}
        isLoading={draft.isSending}
        isDisabled={!isOnline}
        onPress={onSend}
      />
    </>
  );
}
