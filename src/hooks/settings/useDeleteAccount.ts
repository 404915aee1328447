import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import {deleteAccount} from '../../services/api/account';
import {createApiClient} from '../../services/api/client';
import {useServices} from '../session/useServices';
import {useSessionStore} from '../session/useSessionStore';
import {useUserScope} from '../session/useUserScope';

/**
 * Deletes the account on the server, then this user's data on the phone. Ending the session also
 * cancels the reminders.
 */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const {apiUrl} = useServices();
  const {storage, journalKeyStore} = useUserScope();
  const sessionStore = useSessionStore();

  return useMutation({
    async mutationFn() {
      const {session, end} = sessionStore.getState();
      // Deletion revokes the session, and a 401 that arrives first aborts the scope's client. A
      // separate client still receives the answer, so the phone is cleared.
      await deleteAccount(createApiClient({apiUrl, token: session?.token}));

      const results = await Promise.allSettled([
        storage.erase(),
        journalKeyStore.getState().erase(),
        end(),
      ]);
      showToast(
        results.every(result => result.status === 'fulfilled')
          ? {message: t('settings.deletion.done'), tone: 'success'}
          : {message: t('settings.deletion.doneWithLeftovers'), tone: 'error'},
      );
    },
  });
}
