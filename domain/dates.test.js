import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getIsoWeek, getIsoWeekRange, isLocalDate, listWeekDates } from './dates.js';

test('getIsoWeek puts 2026-12-31 and 2027-01-02 in 2026-W53', () => {
  assert.deepEqual(['2026-12-31', '2027-01-02'].map(getIsoWeek), ['2026-W53', '2026-W53']);
});

test('listWeekDates ends the week on a Sunday', () => {
  const dates = listWeekDates('2027-01-10');
  assert.deepEqual([dates[0], dates.at(-1)], ['2027-01-04', '2027-01-10']);
});

test('getIsoWeekRange spans the year boundary', () => {
  assert.deepEqual(getIsoWeekRange('2026-W53'), { startDate: '2026-12-28', endDate: '2027-01-03' });
});

for (const week of ['2027-W53', '2027-W00', '2027-1', '']) {
  test(`getIsoWeekRange returns null for "${week}"`, () => {
    assert.equal(getIsoWeekRange(week), null);
  });
}

test('isLocalDate rejects a day that the month lacks', () => {
  assert.equal(isLocalDate('2027-02-30'), false);
});
