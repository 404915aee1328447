import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  getIsoWeekday,
  getMonthStart,
  listDates,
  listWeekDates,
} from '../../domain/calendar';
import {formatDate} from '../../domain/dateFormats';
import {useDaySummaries, useScoringRange} from '../../hooks/progress/useScores';
import type {LocalDate} from '../../models/calendar';
import {HeatMapDay} from './HeatMapDay';
import {HeatMapLegend} from './HeatMapLegend';
import {PeriodPager} from './PeriodPager';

export function HeatMapCard({onPressDay}: {onPressDay: (date: LocalDate) => void}): ReactElement {
  const {t} = useTranslation();
  const {startDate, today} = useScoringRange();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const days = useDaySummaries(listDates(monthStart, addDaysToDate(nextMonthStart, -1)));
  const leadingShare = (getIsoWeekday(monthStart) - 1) / DAYS_PER_WEEK;

  return (
    <Card>
      <PeriodPager
        title={formatDate(monthStart, 'month')}
        previous={{
          label: t('progress.calendar.previous'),
          isAvailable: monthStart > startDate,
          onPress: () => setMonthStart(getMonthStart(monthStart, -1)),
        }}
        next={{
          label: t('progress.calendar.next'),
          isAvailable: nextMonthStart <= today,
          onPress: () => setMonthStart(nextMonthStart),
        }}
      />
      <View className="-mx-0.5 gap-1">
        <View aria-hidden className="flex-row">
          {listWeekDates(monthStart).map(date => (
            <AppText key={date} variant="caption" tone="secondary" className="flex-1 text-center">
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        <View className="flex-row flex-wrap">
          <View style={{width: `${leadingShare * 100}%`}} />
          {days.map(day => (
            <HeatMapDay key={day.date} day={day} onPress={() => onPressDay(day.date)} />
          ))}
        </View>
      </View>
      <HeatMapLegend />
    </Card>
  );
}
