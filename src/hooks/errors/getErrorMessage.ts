import {t} from 'i18next';
import {ApiError, type ApiErrorCode} from '../../services/api/client';

/** Returns what to tell the user about a failed request. `messages` adds the caller's own codes. */
export function getErrorMessage(
  error: unknown,
  messages: Partial<Record<ApiErrorCode, string>> = {},
): string {
  const allMessages: typeof messages = {
    unreachable: t('errors.unreachable'),
    service_unavailable: t('errors.serviceUnavailable'),
    rate_limited: t('errors.rateLimited'),
    validation_failed: t('errors.validationFailed'),
    ...messages,
  };
  return (error instanceof ApiError && allMessages[error.code]) || t('errors.unexpected');
}
