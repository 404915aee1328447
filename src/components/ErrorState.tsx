import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isRetrying,
  isOffline = false,
  isCompact,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t('common.errorTitle')}
      message={message}
      isCompact={isCompact}
      action={{label: t('common.retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying}}
    />
  );
}
