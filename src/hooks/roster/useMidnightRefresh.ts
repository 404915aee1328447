import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useCurrentMinute} from '../clock/useClock';

/** Midnight falls on a quarter hour in every time zone. */
const PERIOD_MS = 15 * 60_000;
/** Covers a phone whose clock is slightly ahead of the server's. */
const DELAY_MS = 60_000;

/** Refetches the reports after each athlete's midnight, for which the server sends no event. */
export function useMidnightRefresh(): void {
  const queryClient = useQueryClient();
  const periodIndex = Math.floor((useCurrentMinute().now.getTime() - DELAY_MS) / PERIOD_MS);
  const refreshedIndexRef = useRef(periodIndex);

  useEffect(() => {
    if (periodIndex !== refreshedIndexRef.current) {
      refreshedIndexRef.current = periodIndex;
      void queryClient.invalidateQueries({queryKey: ['reports']});
    }
  }, [periodIndex, queryClient]);
}
