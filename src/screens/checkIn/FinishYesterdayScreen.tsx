import {type StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {formatDate} from '../../domain/dateFormats';
import {useEditableYesterday} from '../../hooks/checkIn/useEditableYesterday';
import type {LocalDate} from '../../models/calendar';
import {FuelCard} from '../fuel/FuelCard';
import {RoutineCards} from '../routines/RoutineCards';
import {ClosedDayScreen} from '../shared/ClosedDayScreen';
import {TrainingCard} from '../training/TrainingCard';
import {CheckInCard} from './CheckInCard';

export function FinishYesterdayScreen({route}: StaticScreenProps<{date: LocalDate}>): ReactElement {
  const {t} = useTranslation();

  const {date} = route.params;
  const isEditable = useEditableYesterday() === date;
  const weekday = formatDate(date, 'weekday');
  const title = t('checkIn.yesterday.screenTitle', {weekday});

  if (!isEditable) {
    return <ClosedDayScreen title={title} date={date} />;
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Banner icon="clock" message={t('checkIn.yesterday.notice', {weekday})} />
      <CheckInCard date={date} />
      <RoutineCards date={date} />
      <TrainingCard date={date} />
      <FuelCard date={date} />
    </Screen>
  );
}
