import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {useToday} from '../../hooks/clock/useClock';
import {useDismissAlert} from '../../hooks/roster/useDismissAlert';
import type {OpenAlert} from '../../models/reports';
import {describeAlert} from '../roster/athleteText';

export function AlertBanner({alert}: {alert: OpenAlert}): ReactElement | null {
  const {t} = useTranslation();
  const today = useToday();
  const dismissal = useDismissAlert(alert.id);
  if (dismissal.isPending || dismissal.isSuccess) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={describeAlert(alert, today)}
      message={t(`roster.alert.${alert.kind}`)}
      onDismiss={() => dismissal.mutate()}
    />
  );
}
