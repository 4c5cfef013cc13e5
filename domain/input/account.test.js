import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEmail, parseSignInCode, parseUsername } from './account.js';

for (const text of [' Name@Example.COM ', '\u202Aname@example.com\u200B', 'name＠example.com']) {
  test(`parseEmail normalizes ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseEmail(text), { email: 'name@example.com' });
  });
}

test('parseEmail keeps a plus tag and an apostrophe', () => {
  assert.deepEqual(parseEmail("o'neil+fit@example.com"), { email: "o'neil+fit@example.com" });
});

for (const text of [
  '',
  'name',
  'name@example',
  'name@example..com',
  'a,b@example.com',
  'a\nb@example.com',
  'a\0@example.com',
]) {
  test(`parseEmail rejects ${JSON.stringify(text)}`, () => {
    assert.match(parseEmail(text).error, /e-mail address/);
  });
}

for (const [text, code] of [
  ['482 913', '482913'],
  ['012345', '012345'],
]) {
  test(`parseSignInCode accepts "${text}"`, () => {
    assert.deepEqual(parseSignInCode(text), { code });
  });
}

test('parseSignInCode names the length of a short code', () => {
  assert.match(parseSignInCode('12345').error, /6 digits/);
});

test('parseUsername removes spaces, "@" and capitals', () => {
  assert.deepEqual(parseUsername(' @Runner_1'), { username: 'runner_1' });
});

test('parseUsername names the length limits', () => {
  assert.match(parseUsername('ab').error, /3 to 20/);
});

test('parseUsername names the allowed characters', () => {
  assert.match(parseUsername('zoë runs').error, /letters a to z/);
});
