import {useEffect} from 'react';
import {storeDeviceToken} from '../../services/api/devices';
import {usePushPermission} from '../reminders/usePushPermission';
import {useServices} from '../session/useServices';
import {useUserScope} from '../session/useUserScope';
import {useIsOnline} from '../sync/useIsOnline';

/** Registers this phone for missed-day pushes, and calls `onOpen` when the user taps one. */
export function useAlertPushes(onOpen: () => void): void {
  const {push} = useServices();
  const {apiClient, queryClient} = useUserScope();
  const {permission} = usePushPermission();
  const canRegister = useIsOnline() && permission === 'granted';

  useEffect(() => {
    if (canRegister) {
      push
        .registerDevice()
        .then(token => (token ? storeDeviceToken(apiClient, token) : undefined))
        // The next reconnect or launch registers again. Alerts are listed and emailed meanwhile.
        .catch(() => {});
    }
  }, [canRegister, push, apiClient]);

  useEffect(
    () =>
      push.onMessage(({kind, wasOpened}) => {
        if (kind === 'alert') {
          void queryClient.invalidateQueries({queryKey: ['reports']});
          if (wasOpened) {
            onOpen();
          }
        }
      }),
    [push, queryClient, onOpen],
  );
}
