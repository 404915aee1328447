import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListScreen} from '../../components/ListScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useAthleteNotes} from '../../hooks/notes/useAthleteNotes';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import type {RosterAthlete} from '../../models/reports';
import {OfflineBanner} from '../shared/OfflineBanner';
import {LinkedAthleteGuard} from './LinkedAthleteGuard';
import {SentNote} from './SentNote';

function SentNoteList({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {t} = useTranslation();
  const query = useAthleteNotes(athlete.athleteId);
  return (
    <ListScreen
      glow="blue"
      header={<ScreenHeader title={t('roster.notes.screenTitle', {name: athlete.displayName})} />}
      {...usePullToRefresh()}
      data={query.data}
      renderItem={({item}) => (
        <Card>
          <SentNote note={item} />
        </Card>
      )}
      ListHeaderComponent={<OfflineBanner query={query} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="secondary"
            label={t('roster.notes.showEarlier')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        ) : null
      }
    />
  );
}

export function SentNotesScreen({route}: StaticScreenProps<{athleteId: string}>): ReactElement {
  return (
    <LinkedAthleteGuard
      athleteId={route.params.athleteId}
      renderScreen={athlete => <SentNoteList athlete={athlete} />}
    />
  );
}
