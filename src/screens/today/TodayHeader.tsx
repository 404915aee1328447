import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {HomeHeader} from '../../components/HomeHeader';
import {StreakPill} from '../../components/StreakPill';
import {useAccount} from '../../hooks/account/useAccount';
import {useCheckInStreak} from '../../hooks/checkIn/useCheckInStreak';
import {useCurrentMinute, useToday} from '../../hooks/clock/useClock';
import type {LocalTime} from '../../models/calendar';

function getDayPeriod(localTime: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '04:00' || localTime >= '17:00') {
    return 'evening';
  }
  return localTime < '12:00' ? 'morning' : 'afternoon';
}

export function TodayHeader(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {displayName} = useAccount();
  const today = useToday();
  const {localTime} = useCurrentMinute();
  const streak = useCheckInStreak();
  return (
    <HomeHeader
      date={today}
      title={t(`today.greetings.${getDayPeriod(localTime)}`)}
      trailing={
        <>
          <StreakPill count={streak} />
          <Avatar
            name={displayName}
            label={t('today.openSettings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
