import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useAccount} from '../../hooks/account/useAccount';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {usePushPermission} from '../../hooks/reminders/usePushPermission';

interface NotificationsOffBannerProps {
  /** For home screens. Settings shows the banner for as long as notifications are off. */
  isDismissible?: boolean;
}

export function NotificationsOffBanner({
  isDismissible = false,
}: NotificationsOffBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const audience = useAccount().role === 'athlete' ? 'athlete' : 'adult';
  const {permission, enable} = usePushPermission();
  const [isDismissed, setIsDismissed] = useStoredValue<boolean>('notificationsOffDismissed');
  if (!permission || permission === 'granted' || (isDismissible && isDismissed)) {
    return null;
  }
  return (
    <Banner
      icon="bell"
      title={t(`reminders.off.${audience}.title`)}
      message={t(`reminders.off.${audience}.message`)}
      action={{
        label: t(permission === 'denied' ? 'reminders.off.openSettings' : 'reminders.off.turnOn'),
        onPress: () => void enable(),
      }}
      onDismiss={isDismissible ? () => setIsDismissed(true) : undefined}
    />
  );
}
