import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Divider} from '../../components/Divider';
import {Skeleton} from '../../components/Skeleton';
import {useAccount} from '../../hooks/account/useAccount';
import {useAthleteNotes} from '../../hooks/notes/useAthleteNotes';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {SentNote} from './SentNote';

const RECENT_NOTE_COUNT = 3;

export function RecentNotesCard({athleteId}: {athleteId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const query = useAthleteNotes(athleteId);
  const notes = query.data;

  if (!notes) {
    return (
      <QueryPlaceholder query={query} isCompact>
        <Skeleton height={120} />
      </QueryPlaceholder>
    );
  }
  if (notes.length === 0) {
    return null;
  }
  const hasCoachNote = notes.some(note => note.fromAdultId !== accountId);
  return (
    <Card aria-label={t('roster.notes.title')}>
      <CardHeader
        title={t('roster.notes.title')}
        subtitle={hasCoachNote ? t('roster.notes.coachNotesShared') : undefined}
      />
      {notes.slice(0, RECENT_NOTE_COUNT).map((note, index) => (
        <Fragment key={note.id}>
          {index > 0 && <Divider />}
          <SentNote note={note} />
        </Fragment>
      ))}
      {notes.length > RECENT_NOTE_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={t('roster.notes.seeAll')}
          onPress={() => navigation.navigate('SentNotes', {athleteId})}
        />
      )}
    </Card>
  );
}
