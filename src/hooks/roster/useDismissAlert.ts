import type {UseMutationResult} from '@tanstack/react-query';
import {dismissAlert} from '../../services/api/alerts';
import {useApiMutation} from '../session/useApiMutation';

export function useDismissAlert(alertId: string): UseMutationResult<void, Error, void> {
  return useApiMutation({request: client => dismissAlert(client, alertId), topics: ['reports']});
}
