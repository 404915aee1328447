import {t} from 'i18next';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, {
    invalid_code: t('auth.errors.invalidCode'),
    mail_failed: t('auth.errors.mailFailed'),
    validation_failed: t('validation.notEmail'),
  });
}
