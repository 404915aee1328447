import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListScreen} from '../../components/ListScreen';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {TextField} from '../../components/TextField';
import {useJournalEntries} from '../../hooks/journal/useJournalEntries';
import {useJournalKeys} from '../../hooks/journal/useJournalKeys';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useHasFullHistory} from '../../hooks/sync/useSyncStatus';
import type {JournalEntry} from '../../models/records';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {EntryCard} from './EntryCard';
import {PRIVATE_INPUT_PROPS} from './entryDisplay';
import {JournalLock} from './JournalLock';
import {PrivacyLine} from './PrivacyLine';
import {RecoveryOffer} from './RecoveryOffer';
import {WriteButtons} from './WriteButtons';

/** In screen heights. Each mounted row costs one decryption. */
const LIST_WINDOW_SIZE = 5;

interface PlaceholderProps {
  isSearching: boolean;
  isFiltered: boolean;
}

function ListPlaceholder({isSearching, isFiltered}: PlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const isDownloading = !useHasFullHistory() && !isFiltered;
  const isOnline = useIsOnline();
  if (isDownloading && !isOnline) {
    return <EmptyState illustration="offline" message={t('journal.notDownloaded')} />;
  }
  if (isSearching || isDownloading) {
    return (
      <SkeletonGroup>
        <Skeleton height={112} />
        <Skeleton height={112} />
        <Skeleton height={112} />
      </SkeletonGroup>
    );
  }
  const state = isFiltered ? 'noMatches' : 'empty';
  return (
    <EmptyState
      illustration={isFiltered ? 'search' : 'journal'}
      title={t(`journal.${state}.title`)}
      message={t(`journal.${state}.message`)}
    />
  );
}

export function JournalScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {keys, lockReason} = useJournalKeys();
  const [type, setType] = useState<JournalEntry['type'] | null>(null);
  const [query, setQuery] = useState('');
  const {entries, totalCount} = useJournalEntries(type, query);
  const refreshProps = usePullToRefresh();

  if (lockReason && Object.keys(keys).length === 0) {
    return (
      <Screen glow="purple" isCentered header={<ScreenHeader title={t('journal.title')} />}>
        <JournalLock reason={lockReason} />
      </Screen>
    );
  }

  const recoveryButton = (
    <IconButton
      icon="key"
      variant="outline"
      label={t('journal.recovery.title')}
      onPress={() => navigation.navigate('RecoveryCode')}
    />
  );
  const listHeader = (
    <View className="gap-3">
      <PrivacyLine />
      <ReadOnlyBanner feature="journal" />
      {lockReason ? <JournalLock reason={lockReason} isCompact /> : <RecoveryOffer />}
      {totalCount > 0 && (
        <>
          <TextField
            {...PRIVATE_INPUT_PROPS}
            label={t('journal.search')}
            isLabelHidden
            placeholder={t('journal.search')}
            leadingIcon="search"
            returnKeyType="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
            value={query}
            onChangeText={setQuery}
          />
          <ChipGroup
            isScrollable
            label={t('journal.filter')}
            options={[
              {value: null, label: t('common.all')},
              {value: 'gratitude', label: t('journal.types.gratitude')},
              {value: 'download', label: t('journal.types.download')},
            ]}
            value={type}
            onChange={setType}
          />
        </>
      )}
    </View>
  );
  return (
    <ListScreen
      {...refreshProps}
      glow="purple"
      header={<ScreenHeader title={t('journal.title')} trailing={recoveryButton} />}
      footer={!lockReason && query === '' && <WriteButtons />}
      data={entries}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({item}) => <EntryCard entry={item} />}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<ListPlaceholder isSearching={!entries} isFiltered={totalCount > 0} />}
    />
  );
}
