import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {showToast} from '../../components/showToast';
import {useProfile} from '../../hooks/account/useAccount';
import {useUpdateAccount} from '../../hooks/account/useUpdateAccount';
import {getErrorMessage} from '../../hooks/errors/getErrorMessage';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {useDifferentTimeZone} from '../../hooks/today/useDifferentTimeZone';

/** Returns "Los Angeles" for America/Los_Angeles. */
function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function TimeZoneBanner(): ReactElement | null {
  const {t} = useTranslation();
  const profileTimeZone = useProfile().timezone;
  const phoneTimeZone = useDifferentTimeZone();
  const [dismissedTimeZone, dismissTimeZone] = useStoredValue<string>('dismissedTimeZone');
  const accountUpdate = useUpdateAccount();
  if (!phoneTimeZone || phoneTimeZone === dismissedTimeZone) {
    return null;
  }

  function switchTimeZone(timezone: string): void {
    accountUpdate.mutate(
      {timezone},
      {onError: error => showToast({message: getErrorMessage(error), tone: 'error'})},
    );
  }

  return (
    <Banner
      icon="globe"
      title={t('today.timeZone.title')}
      message={t('today.timeZone.message', {city: getCityName(profileTimeZone)})}
      action={{
        label: accountUpdate.isPending
          ? t('today.timeZone.switching')
          : t('today.timeZone.switch', {city: getCityName(phoneTimeZone)}),
        onPress: () => switchTimeZone(phoneTimeZone),
      }}
      onDismiss={() => dismissTimeZone(phoneTimeZone)}
    />
  );
}
