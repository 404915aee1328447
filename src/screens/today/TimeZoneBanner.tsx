import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {describeTimeZone} from '../../domain/timeZones';
import {useProfile} from '../../hooks/account/useAccount';
import {useUpdateAccount} from '../../hooks/account/useUpdateAccount';
import {showErrorToast} from '../../hooks/errors/showErrorToast';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {useDifferentTimeZone} from '../../hooks/today/useDifferentTimeZone';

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
    accountUpdate.mutate({timezone}, {onError: error => showErrorToast(error)});
  }

  return (
    <Banner
      icon="globe"
      title={t('today.timeZone.title')}
      message={t('today.timeZone.message', {city: describeTimeZone(profileTimeZone).city})}
      action={{
        label: accountUpdate.isPending
          ? t('today.timeZone.switching')
          : t('today.timeZone.switch', {city: describeTimeZone(phoneTimeZone).city}),
        onPress: () => switchTimeZone(phoneTimeZone),
      }}
      onDismiss={() => dismissTimeZone(phoneTimeZone)}
    />
  );
}
