import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import type {ApiErrorCode} from '../../services/api/client';
import {getErrorMessage} from './getErrorMessage';

/** Shows the message of `getErrorMessage` as a toast. */
export function showErrorToast(
  error: unknown,
  messages?: Partial<Record<ApiErrorCode, string>>,
): void {
  showToast({message: getErrorMessage(error, messages), tone: 'error'});
}

export function showStorageErrorToast(): void {
  showToast({message: t('errors.storageWrite'), tone: 'error'});
}
