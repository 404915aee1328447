import type {UseQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useState} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {SkeletonGroup} from '../../components/Skeleton';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useIsOnline} from '../../hooks/sync/useIsOnline';

interface QueryPlaceholderProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & {refetch(): Promise<unknown>};
  /** Skeleton blocks in the shape of the content. */
  children: ReactNode;
  isCompact?: boolean;
}

/** Stands in for a query that has no data yet: a skeleton while it loads, or its error and Retry. */
export function QueryPlaceholder({
  query,
  children,
  isCompact,
}: QueryPlaceholderProps): ReactElement {
  const isOnline = useIsOnline();
  // A refetch clears `query.error`. Keeping it stops each retry from flashing the skeleton.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) {
    setLastError(query.error);
  }
  if (!lastError) {
    return <SkeletonGroup>{children}</SkeletonGroup>;
  }
  return (
    <ErrorState
      message={getErrorMessage(lastError)}
      isOffline={!isOnline}
      isCompact={isCompact}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
