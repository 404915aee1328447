import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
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
  if (!query.error) {
    return <SkeletonGroup>{children}</SkeletonGroup>;
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      isOffline={!isOnline}
      isCompact={isCompact}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  );
}
