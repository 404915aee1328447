import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Pill} from '../../components/Pill';
import {useToday} from '../../hooks/clock/useClock';
import {useEntryContent} from '../../hooks/journal/useEntryContent';
import type {Identified, JournalEntry} from '../../models/records';
import {ENTRY_ICONS, formatEntryDate} from './entryDisplay';

/** More than three lines hold. It bounds text layout and what a screen reader announces. */
const PREVIEW_LENGTH = 240;

/** Decrypts its own entry, so a virtualized list decrypts only the rows that it mounts. */
export const EntryCard = memo(function JournalEntryCard({
  entry,
}: {
  entry: Identified<JournalEntry>;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const content = useEntryContent(entry);
  return (
    <Card onPress={() => navigation.navigate('JournalEntry', {entryId: entry.id})}>
      <CardHeader
        {...ENTRY_ICONS[entry.type]}
        title={formatEntryDate(entry.date, today)}
        detail={t(`journal.types.${entry.type}`)}
      />
      {content.status === 'readable' ? (
        <AppText numberOfLines={3}>
          {content.text.replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH)}
        </AppText>
      ) : (
        <Pill
          icon={content.status === 'missingKey' ? 'lock' : 'warning'}
          label={t(`journal.entry.${content.status}.title`)}
        />
      )}
    </Card>
  );
});
