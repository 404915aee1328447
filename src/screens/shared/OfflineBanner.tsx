import type {UseQueryResult} from '@tanstack/react-query';
import {formatDistanceToNow} from 'date-fns/formatDistanceToNow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useIsOnline} from '../../hooks/sync/useIsOnline';

interface OfflineBannerProps {
  /** The query whose cached data is on screen. The banner then gives that data's age. */
  query?: Pick<UseQueryResult, 'dataUpdatedAt' | 'isError'>;
}

/** Shows while the server is unreachable, or while `query` could not be refreshed. */
export function OfflineBanner({query}: OfflineBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (!query) {
    return isOnline ? null : <Banner tone="offline" message={t('errors.offline')} />;
  }
  // Without cached data, QueryPlaceholder explains the failure instead.
  if (query.dataUpdatedAt === 0 || (isOnline && !query.isError)) {
    return null;
  }
  const age = formatDistanceToNow(query.dataUpdatedAt, {addSuffix: true});
  const message = t(isOnline ? 'errors.refreshFailedWithAge' : 'errors.offlineWithAge', {age});
  return <Banner tone="offline" message={message} />;
}
