import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon, type IconName} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {showStorageErrorToast} from '../../hooks/errors/showErrorToast';
import {useIsOnline} from '../../hooks/sync/useIsOnline';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';

function StatusLine({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <View role="status" className="flex-row items-center gap-2 px-1">
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="caption" tone="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

/** Shows nothing while sync is working as it should. */
export function SyncStatus(): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {queuedCount, rejectedCount, downloadProgress, retry} = useSyncStatus();

  // Shown with an empty queue too, so that the first tap offline does not move the page.
  if (!isOnline) {
    return <StatusLine icon="offline" text={t('today.sync.offline', {count: queuedCount})} />;
  }
  if (downloadProgress !== null) {
    return (
      <View className="gap-2">
        <StatusLine icon="download" text={t('today.sync.downloading')} />
        <ProgressBar label={t('today.sync.downloading')} progress={downloadProgress} height={4} />
      </View>
    );
  }
  if (rejectedCount > 0) {
    return (
      <Banner
        tone="warning"
        message={t('today.sync.rejected', {count: rejectedCount})}
        action={{label: t('today.sync.retry'), onPress: () => retry().catch(showStorageErrorToast)}}
      />
    );
  }
  return null;
}
