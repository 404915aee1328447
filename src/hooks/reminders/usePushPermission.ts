import {useQuery} from '@tanstack/react-query';
import type {PushPermission} from '../../services/push';
import {useServices} from '../session/useServices';

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's permission prompt. */
  request(): Promise<void>;
  /** Shows the prompt, or opens the system settings once the user has refused it. */
  enable(): Promise<void>;
}

/**
 * Follows the notification permission. Every query is refetched on return to the foreground, which
 * picks up a change made in the system settings.
 */
export function usePushPermission(): PushPermissionState {
  const {push} = useServices();
  const {data: permission, refetch} = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });

  async function request(): Promise<void> {
    await push.requestPermission();
    await refetch();
  }

  async function openSettings(): Promise<void> {
    await push.openSettings();
    await refetch();
  }

  return {permission, request, enable: permission === 'denied' ? openSettings : request};
}
