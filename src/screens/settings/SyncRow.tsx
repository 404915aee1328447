import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useAccount} from '../../hooks/account/useAccount';
import {showStorageErrorToast} from '../../hooks/errors/showErrorToast';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useHasFullHistory, useSyncStatus} from '../../hooks/sync/useSyncStatus';

export function SyncRow(): ReactElement {
  const {t} = useTranslation();
  const {uploadsPaused} = useAccount();
  const {queuedCount, rejectedCount, downloadProgress, retry} = useSyncStatus();
  const hasFullHistory = useHasFullHistory();
  const isOnline = useIsOnline();
  const isSynced = queuedCount === 0 && hasFullHistory;

  function describeStatus(): string {
    if (uploadsPaused) {
      return t('settings.sync.paused');
    }
    if (rejectedCount > 0) {
      return t('settings.sync.rejected', {count: rejectedCount});
    }
    if (queuedCount > 0) {
      return t(isOnline ? 'settings.sync.uploading' : 'settings.sync.waiting', {
        count: queuedCount,
      });
    }
    if (downloadProgress !== null) {
      return t('settings.sync.downloading', {percent: Math.floor(downloadProgress * 100)});
    }
    return t(hasFullHistory ? 'settings.sync.synced' : 'settings.sync.incomplete');
  }

  function retrySync(): void {
    retry().catch(showStorageErrorToast);
  }

  return (
    <ListRow
      icon={isOnline ? 'sync' : 'offline'}
      iconColor={isSynced ? 'lavender' : 'physical'}
      title={t('settings.sync.title')}
      subtitle={describeStatus()}
      trailing={
        !isSynced &&
        !uploadsPaused && (
          <IconButton
            icon="refresh"
            variant="tonal"
            label={t('settings.sync.retry')}
            onPress={retrySync}
          />
        )
      }
    />
  );
}
