import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseWeightKg } from './weight.js';

for (const text of ['93,5', '93.5', ' 93.5 kg', '93.5KG', '９３．５', '٩٣.٥']) {
  test(`parses "${text}" as 93.5`, () => {
    assert.deepEqual(parseWeightKg(text), { weightKg: 93.5 });
  });
}

test('parses blank text as null', () => {
  assert.deepEqual(parseWeightKg('  '), { weightKg: null });
});

for (const text of ['9,3,5', '29', '250.1', '150 lb', '1e2', '-70']) {
  test(`names the range for "${text}"`, () => {
    assert.match(parseWeightKg(text).error, /30 to 250 kg/);
  });
}
