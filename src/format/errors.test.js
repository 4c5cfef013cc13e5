import { getErrorMessage } from './errors';

test('returns the message of a known code', () => {
  expect(getErrorMessage({ code: 'offline' })).toMatch(/^You’re offline/);
});

test('does not show the technical message of an unknown error', () => {
  expect(getErrorMessage(new Error('SQLITE_FULL'))).toBe('Something went wrong. Please try again.');
});
