import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createNameSearch } from './search.js';

const NAMES = ['Push-ups', 'Side plank', 'Child’s pose', 'Plié calf raises'];
const searchByName = createNameSearch(NAMES.map((name) => ({ name })));

for (const [query, expected] of [
  ['pushup', ['Push-ups']],
  [' PUSH  ups ', ['Push-ups']],
  ['planks', ['Side plank']],
  ['plank side', ['Side plank']],
  ["child's", ['Child’s pose']],
  ['plie', ['Plié calf raises']],
  ['планка', []],
  ['', NAMES],
]) {
  test(`"${query}" finds ${expected.length} of ${NAMES.length} names`, () => {
    assert.deepEqual(
      searchByName(query).map(({ name }) => name),
      expected,
    );
  });
}
