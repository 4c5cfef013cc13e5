import { MS_PER_DAY } from '@quickfire/domain';
import { createTimeZone } from './timeZone';

/** All methods are synchronous. A local date is 'YYYY-MM-DD' and a local time is 'HH:mm'. */
export function createClock() {
  const { getOffsetMs } = createTimeZone();

  function formatLocalDateTime(timeMs) {
    return new Date(timeMs + getOffsetMs(timeMs)).toISOString();
  }

  return {
    getNowMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getLocalDate: (timeMs = Date.now()) => formatLocalDateTime(timeMs).slice(0, 10),
    getLocalTime: (timeMs = Date.now()) => formatLocalDateTime(timeMs).slice(11, 16),

    /** Returns the epoch time. A `localTime` that daylight saving skips moves forward by the gap. */
    getTimeMs(localDate, localTime) {
      const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
      const previousOffsetMs = getOffsetMs(wallClockMs - MS_PER_DAY);
      const nextOffsetMs = getOffsetMs(wallClockMs + MS_PER_DAY);
      const isNextOffsetInEffect = getOffsetMs(wallClockMs - nextOffsetMs) === nextOffsetMs;
      return wallClockMs - (isNextOffsetInEffect ? nextOffsetMs : previousOffsetMs);
    },
  };
}
