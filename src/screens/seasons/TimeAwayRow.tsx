import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {formatDate} from '../../domain/dateFormats';
import {useToday} from '../../hooks/clock/useClock';
import {useAwayPeriods} from '../../hooks/seasons/useAwayPeriods';
import {formatDateRange} from './formatDates';

export function TimeAwayRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [period] = useAwayPeriods().openPeriods;

  function getSubtitle(): string {
    if (!period) {
      return t('seasons.away.rowHint');
    }
    return period.startDate <= today
      ? t('seasons.away.through', {date: formatDate(period.endDate, 'short')})
      : t('seasons.away.planned', {dates: formatDateRange(period)});
  }

  return (
    <ListRow
      icon="away"
      title={t('seasons.away.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('TimeAway')}
    />
  );
}
