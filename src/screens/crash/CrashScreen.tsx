import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

/** Replaces the app after an uncaught error. Reopening loads everything again from storage. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen isCentered>
      <EmptyState
        illustration="error"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{
          label: t('errors.crashAction'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Screen>
  );
}
