import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {TextField} from '../../components/TextField';
import {useEntryContent} from '../../hooks/journal/useEntryContent';
import {useEntryForm} from '../../hooks/journal/useEntryForm';
import {useGratitudeEntries} from '../../hooks/journal/useGratitude';
import {useHasJournalDraft} from '../../hooks/journal/useJournalDraft';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import type {LocalDate} from '../../models/calendar';
import type {Identified, JournalEntry} from '../../models/records';
import type {JournalKey} from '../../services/journal/cipher';
import {formatEntryDate, PRIVATE_INPUT_PROPS} from './entryDisplay';
import {JournalLock} from './JournalLock';
import {RecoveryOffer} from './RecoveryOffer';

const DRAFT_ID = 'morningStart';

function GratitudeForm({
  date,
  currentKey,
}: {
  date: LocalDate;
  currentKey: JournalKey;
}): ReactElement {
  const {t} = useTranslation();
  const form = useEntryForm({currentKey, draftId: DRAFT_ID, type: 'gratitude', date});
  const draftHint = t('journal.editor.draftFrom', {date: formatEntryDate(form.date, date)});
  return (
    <View className="gap-2">
      <TextField
        {...PRIVATE_INPUT_PROPS}
        label={t('journal.gratitude.label')}
        isLabelHidden
        placeholder={t('journal.gratitude.placeholder')}
        trailingIcon="lock"
        returnKeyType="done"
        value={form.text}
        error={form.error}
        hint={form.date === date ? undefined : draftHint}
        onChangeText={form.setText}
        onSubmitEditing={() => form.hasDraft && form.save()}
      />
      {form.hasDraft && (
        <Button isCompact label={t('journal.gratitude.save')} onPress={form.save} />
      )}
    </View>
  );
}

function SavedGratitude({entry}: {entry: Identified<JournalEntry>}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const content = useEntryContent(entry);
  const isReadable = content.status === 'readable';
  const text = isReadable ? content.text : t(`journal.entry.${content.status}.title`);
  return (
    <Pressable
      role="button"
      aria-label={t('journal.gratitude.edit', {text})}
      onPress={() =>
        isReadable
          ? navigation.navigate('JournalEditor', {type: 'gratitude', entryId: entry.id})
          : navigation.navigate('JournalEntry', {entryId: entry.id})
      }
      className="flex-row items-center gap-3 rounded-2xl bg-track px-4 py-3 active:opacity-70">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Icon name="lock" size={12} color="secondary" isFilled />
          <AppText variant="caption" tone="secondary" className="shrink">
            {t('journal.gratitude.saved')}
          </AppText>
        </View>
        <AppText weight="medium" numberOfLines={3}>
          {text}
        </AppText>
      </View>
      <Icon name="edit" size={18} color="secondary" />
    </Pressable>
  );
}

/** Morning Start's gratitude: a private journal entry that needs no entitlement. */
export function GratitudeField({date}: {date: LocalDate}): ReactElement {
  const {keys, currentKey, lockReason} = useJournalKeys();
  const entry = useGratitudeEntries(date).find(({keyId}) => keyId in keys);
  const hasDraft = useHasJournalDraft(DRAFT_ID);
  if (lockReason) {
    return <JournalLock reason={lockReason} isCompact />;
  }
  return (
    <View className="gap-3">
      {entry && <SavedGratitude entry={entry} />}
      {(!entry || hasDraft) && <GratitudeForm date={date} currentKey={currentKey} />}
      {entry && <RecoveryOffer />}
    </View>
  );
}
