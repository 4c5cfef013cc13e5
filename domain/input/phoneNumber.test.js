import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizePhoneNumber } from './phoneNumber.js';

for (const [text, regionCode, expected] of [
  ['07400 123456', 'GB', '+447400123456'],
  ['+44 (0)7400 123456', 'US', '+447400123456'],
  ['+44 7400-123456', null, '+447400123456'],
  ['911', 'US', null],
  ['07400 123456', null, null],
]) {
  test(`"${text}" in region ${regionCode} is ${expected}`, () => {
    assert.equal(normalizePhoneNumber(text, regionCode), expected);
  });
}
