import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseMessageBody, parseWorkoutName } from './text.js';

test('parseWorkoutName keeps accents, other scripts, emoji, quotes and markup', () => {
  const name = 'Café 朝 🔥 "go" <b>';
  assert.deepEqual(parseWorkoutName(name), { name });
});

test('parseWorkoutName counts an emoji as one character', () => {
  const name = '🔥'.repeat(40);
  assert.deepEqual(parseWorkoutName(name), { name });
});

test('parseWorkoutName names the limit for 41 characters', () => {
  assert.match(parseWorkoutName('a'.repeat(41)).error, /40 characters/);
});

test('parseWorkoutName rejects whitespace alone', () => {
  assert.match(parseWorkoutName('  ').error, /name/);
});

test('parseMessageBody converts CRLF to LF', () => {
  assert.deepEqual(parseMessageBody('a\r\nb'), { body: 'a\nb' });
});

for (const text of ['a\0b', 'a\uD83Db']) {
  test(`parseMessageBody rejects ${JSON.stringify(text)}`, () => {
    assert.match(parseMessageBody(text).error, /that character/);
  });
}
