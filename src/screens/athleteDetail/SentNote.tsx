import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Pill} from '../../components/Pill';
import {useAccount} from '../../hooks/account/useAccount';
import type {Note} from '../../models/links';
import {useFormatAge} from './useFormatAge';

export function SentNote({note}: {note: Note}): ReactElement {
  const {t} = useTranslation();
  const age = useFormatAge()(note.sentAt);
  const isOwn = note.fromAdultId === useAccount().id;
  return (
    <View className="gap-2">
      <AppText selectable>{note.body}</AppText>
      <View className="flex-row items-center gap-3">
        <AppText variant="caption" tone="secondary" className="flex-1">
          {isOwn
            ? t('roster.notes.fromYou', {age})
            : t('roster.notes.fromCoach', {name: note.fromName, age})}
        </AppText>
        {note.readAt ? (
          <Pill label={t('roster.notes.read')} icon="success" tone="success" />
        ) : (
          <Pill label={t('roster.notes.unread')} />
        )}
      </View>
    </View>
  );
}
