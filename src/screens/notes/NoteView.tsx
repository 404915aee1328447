import {format} from 'date-fns/format';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {RowText} from '../../components/RowText';
import type {Note} from '../../models/links';

interface NoteViewProps {
  note: Note;
  isHighlighted?: boolean;
}

export function NoteView({note, isHighlighted = false}: NoteViewProps): ReactElement {
  const {t} = useTranslation();
  const time = format(note.sentAt, 'MMM d, p');
  return (
    <Card isHighlighted={isHighlighted}>
      <View className="flex-row items-center gap-3">
        <Avatar name={note.fromName} />
        <RowText
          weight="semibold"
          title={note.fromName}
          subtitle={t('notes.byline', {role: t(`common.roles.${note.fromRole}`), time})}
        />
      </View>
      <AppText variant={isHighlighted ? 'lead' : 'reading'} selectable>
        {note.body}
      </AppText>
      {note.visibleToParents && (
        <View className="flex-row items-center gap-2">
          <Icon name="eye" size={16} color="secondary" />
          <AppText variant="caption" tone="secondary" className="flex-1">
            {t('notes.visibleToParents')}
          </AppText>
        </View>
      )}
    </Card>
  );
}
