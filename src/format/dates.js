import { DAYS_PER_WEEK, formatLocalDate, getEpochDay } from '@quickfire/domain';

/** Returns '4 Feb', with the year if it differs from that of `currentDate`. */
export function formatShortDate(localDate, currentDate) {
  const isSameYear = localDate.slice(0, 4) === currentDate.slice(0, 4);
  return formatLocalDate(localDate, isSameYear ? 'D MMM' : 'D MMM YYYY');
}

export function formatWeekday(localDate) {
  return formatLocalDate(localDate, 'dddd');
}

export function formatRelativeDate(localDate, currentDate) {
  const daysAgo = getEpochDay(currentDate) - getEpochDay(localDate);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return formatWeekday(localDate);
  return formatShortDate(localDate, currentDate);
}

/** `time` is 'HH:mm'. `locale` is the service that knows the phone's clock format. */
export function formatTimeOfDay(time, locale) {
  if (locale.uses24HourClock()) return time;
  const [hour, minute] = time.split(':');
  return `${hour % 12 || 12}:${minute} ${Number(hour) < 12 ? 'AM' : 'PM'}`;
}
