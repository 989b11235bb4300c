import { useEffect, useReducer } from 'react';

import { MS_PER_SECOND } from '../../src/domain/time/duration';
import { toZonedTimestamp, type ZonedTimestamp } from '../../src/domain/time/zoned-timestamp';
import type { Clock } from '../../src/services/clock';

export function useClockTime(clock: Clock): ZonedTimestamp {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, MS_PER_SECOND);
    return () => clearInterval(timer);
  }, []);
  return toZonedTimestamp(clock.getEpochMs(), clock.getTimeZone());
}
