import { getCalendars, getLocales } from 'expo-localization';

export function createLocale() {
  return {
    getRegionCode: () => getLocales()[0].regionCode || null,
    uses24HourClock: () => Boolean(getCalendars()[0].uses24hourClock),
  };
}
