import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Account} from '../../models/account';
import {type AccountUpdate, updateAccount} from '../../services/api/account';
import {useSessionStore} from '../session/useSessionStore';
import {useUserScope} from '../session/useUserScope';

/** Changes the account or profile on the server, so it needs a connection. */
export function useUpdateAccount(): UseMutationResult<Account, Error, AccountUpdate> {
  const {apiClient} = useUserScope();
  const {saveAccount} = useSessionStore().getState();
  return useMutation({
    mutationFn: update => updateAccount(apiClient, update),
    onSuccess: saveAccount,
  });
}
