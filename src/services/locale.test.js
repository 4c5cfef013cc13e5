import { getLocales } from 'expo-localization';
import { createLocale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['GB', 'GB'],
  ['', null],
  [null, null],
])('reports the region code %p as %p', (regionCode, expected) => {
  getLocales.mockReturnValue([{ regionCode }]);
  expect(createLocale().getRegionCode()).toBe(expected);
});
