import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton} from '../../components/Skeleton';
import {useQueueReadReceipt} from '../../hooks/notes/useReadReceipts';
import {useReceivedNotes} from '../../hooks/notes/useReceivedNotes';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {OfflineBanner} from '../shared/OfflineBanner';
import {QueryPlaceholder} from '../shared/QueryPlaceholder';
import {NoteView} from './NoteView';
import {UnreadNoteCard} from './UnreadNoteCard';

export function NotesScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useReceivedNotes();
  const queueReadReceipt = useQueueReadReceipt();
  return (
    <ListScreen
      header={<ScreenHeader title={t('notes.title')} />}
      {...usePullToRefresh()}
      data={query.data?.notes}
      renderItem={({item: note}) =>
        note.isUnread ? (
          <UnreadNoteCard note={note} onPress={() => queueReadReceipt(note.id)} />
        ) : (
          <NoteView note={note} />
        )
      }
      ListHeaderComponent={<OfflineBanner query={query} />}
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            illustration="notes"
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
          />
        ) : (
          <QueryPlaceholder query={query}>
            <Skeleton height={130} />
            <Skeleton height={130} />
          </QueryPlaceholder>
        )
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            variant="secondary"
            label={t('notes.showEarlier')}
            isLoading={query.isFetchingNextPage}
            onPress={() => void query.fetchNextPage()}
          />
        ) : null
      }
    />
  );
}
