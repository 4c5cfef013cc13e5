import { MS_PER_MINUTE } from '@quickfire/domain';
import { getCalendars } from 'expo-localization';

const ZONE_CACHE_DURATION_MS = 1000;
// Matches '01/08/2027, 03:05'. The separator between date and time depends on the engine.
const DATE_TIME_PATTERN = /^(\d+)\/(\d+)\/(\d{4})\D+(\d+):(\d+)$/;

/** Returns null if the engine does not know `timeZone`. */
function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}

/**
 * Reads UTC offsets in the phone's current time zone. `Date` is only the fallback, because on
 * Hermes it keeps the zone in which the app was launched.
 */
export function createTimeZone() {
  let zoneName = null;
  let formatter = null;
  let cacheExpiryMs = -Infinity;

  function getFormatter() {
    if (performance.now() >= cacheExpiryMs) {
      const { timeZone } = getCalendars()[0];
      if (timeZone !== zoneName) formatter = createFormatter(timeZone);
      zoneName = timeZone;
      cacheExpiryMs = performance.now() + ZONE_CACHE_DURATION_MS;
    }
    return formatter;
  }

  return {
    getOffsetMs(timeMs) {
      const match = getFormatter()?.format(timeMs).match(DATE_TIME_PATTERN);
      if (!match) return -new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
      const [month, day, year, hour, minute] = match.slice(1).map(Number);
      const minuteStartMs = Math.floor(timeMs / MS_PER_MINUTE) * MS_PER_MINUTE;
      // Some engines format midnight as hour 24.
      return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
    },
  };
}
