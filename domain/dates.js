// A local date is a 'YYYY-MM-DD' string. Arithmetic runs in UTC, where every day has 24 hours.
import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(isoWeek);

export const MS_PER_MINUTE = 60 * 1000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** `template` is a dayjs format string. */
export function formatLocalDate(localDate, template) {
  return dayjs.utc(localDate).format(template);
}

export function isLocalDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && formatLocalDate(text, LOCAL_DATE_FORMAT) === text;
}

export function addDays(localDate, dayCount) {
  return dayjs.utc(localDate).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Returns the number of days from 1970-01-01 to `localDate`. */
export function getEpochDay(localDate) {
  return dayjs.utc(localDate).valueOf() / MS_PER_DAY;
}

export function getIsoWeek(localDate) {
  const date = dayjs.utc(localDate);
  return `${date.isoWeekYear()}-W${String(date.isoWeek()).padStart(2, '0')}`;
}

/** Returns Monday to Sunday of the week that contains `localDate`. */
export function listWeekDates(localDate) {
  const monday = dayjs.utc(localDate).startOf('isoWeek').format(LOCAL_DATE_FORMAT);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}

/** Returns `{ startDate, endDate }` for a `week` such as '2027-W01', or null if it does not exist. */
export function getIsoWeekRange(week) {
  const match = /^(\d{4})-W(\d\d)$/.exec(week);
  if (!match) return null;
  // 4 January is always in week 1.
  const dates = listWeekDates(addDays(`${match[1]}-01-04`, (match[2] - 1) * DAYS_PER_WEEK));
  return getIsoWeek(dates[0]) === week ? { startDate: dates[0], endDate: dates.at(-1) } : null;
}
