import {useMutation, type UseMutationResult, useQueryClient} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {showToast} from '../../components/showToast';
import type {ApiErrorCode} from '../../services/api/client';
import type {Topic} from '../../sync/liveEvents';
import {getErrorMessage} from '../errors/getErrorMessage';
import {useUserScope} from './useUserScope';

interface ApiMutationOptions<Result, Input> {
  request(client: AxiosInstance, input: Input): Promise<Result>;
  /** The queries to refetch afterwards. The mutation is pending until they settle. */
  topics: Topic[];
  errorMessages?: Partial<Record<ApiErrorCode, string>>;
  /** Runs before the refetch, and also when the component has unmounted. */
  onSuccess?(result: Result, input: Input): void;
}

/** A change on the server whose failure is shown as a toast. */
export function useApiMutation<Result, Input = void>({
  request,
  topics,
  errorMessages,
  onSuccess,
}: ApiMutationOptions<Result, Input>): UseMutationResult<Result, Error, Input> {
  const {apiClient} = useUserScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => request(apiClient, input),
    async onSuccess(result, input) {
      onSuccess?.(result, input);
      await Promise.all(topics.map(topic => queryClient.invalidateQueries({queryKey: [topic]})));
    },
    onError: error => showToast({message: getErrorMessage(error, errorMessages), tone: 'error'}),
  });
}
