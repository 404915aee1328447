import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {Note} from '../../models/links';

export function UnreadNoteCard({note, onPress}: {note: Note; onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const title = t('notes.unread.title', {name: note.fromName});
  return (
    <Card spacing="rows" aria-label={title} onPress={onPress}>
      <ListRow
        leading={<Avatar name={note.fromName} />}
        title={title}
        subtitle={t('notes.unread.hint')}
        trailing={<View className="h-2.5 w-2.5 rounded-full bg-emotional" />}
      />
    </Card>
  );
}
