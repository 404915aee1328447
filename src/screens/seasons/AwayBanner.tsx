import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {findAwayPeriod} from '../../domain/away';
import {formatDate} from '../../domain/dateFormats';
import {useToday} from '../../hooks/clock/useClock';
import {useRecords} from '../../hooks/records/useRecords';

export function AwayBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const period = useRecords(records => findAwayPeriod(records, today));
  if (!period) {
    return null;
  }
  return (
    <Banner
      icon="away"
      title={t('seasons.away.banner.title', {date: formatDate(period.endDate, 'short')})}
      message={t('seasons.away.banner.message')}
      action={{
        label: t('seasons.away.banner.action'),
        onPress: () => navigation.navigate('TimeAway'),
      }}
    />
  );
}
