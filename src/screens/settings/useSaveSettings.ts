import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/showToast';
import {useUpdateAccount} from '../../hooks/account/useUpdateAccount';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import type {AccountUpdate} from '../../services/api/account';
import {useDiscardGuard} from '../shared/useDiscardGuard';

export interface SaveState {
  hasChanges: boolean;
  isSaving: boolean;
  errorMessage: string | null;
}

/** Guards a settings screen's unsaved changes. `save` closes the screen once the server has them. */
export function useSaveSettings(
  hasChanges: boolean,
): SaveState & {save(update: AccountUpdate): void} {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const mutation = useUpdateAccount();
  const markSaved = useDiscardGuard(hasChanges);

  return {
    hasChanges,
    isSaving: mutation.isPending,
    errorMessage:
      mutation.error &&
      getErrorMessage(mutation.error, {
        birth_year_locked: t('settings.errors.birthYearLocked'),
        pro_unavailable: t('settings.errors.proUnavailable'),
      }),
    save: update =>
      mutation.mutate(update, {
        onSuccess() {
          markSaved();
          navigation.goBack();
          showToast({message: t('settings.saved'), tone: 'success'});
        },
      }),
  };
}
