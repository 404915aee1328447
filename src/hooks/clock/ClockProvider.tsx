import {type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useState} from 'react';
import {getLocalDate, getLocalTime} from '../../domain/calendar';
import {useAccount} from '../account/useAccount';
import {useOnForeground} from '../session/useOnForeground';
import {useServices} from '../session/useServices';
import {MinuteContext, TodayContext} from './useClock';

const MINUTE_MS = 60_000;

/** Follows the clock in the profile's time zone, on each minute and on return to the foreground. */
export function ClockProvider({children}: {children: ReactNode}): ReactElement {
  const {clock} = useServices();
  const timeZone = useAccount().profile?.timezone ?? clock.getTimeZone();
  const [now, setNow] = useState(() => clock.getNow());
  const readClock = useCallback(() => setNow(clock.getNow()), [clock]);

  useOnForeground(readClock);
  useEffect(() => {
    const timer = setTimeout(readClock, MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now, readClock]);

  const minute = useMemo(() => ({now, localTime: getLocalTime(now, timeZone)}), [now, timeZone]);
  return (
    <TodayContext value={getLocalDate(now, timeZone)}>
      <MinuteContext value={minute}>{children}</MinuteContext>
    </TodayContext>
  );
}
