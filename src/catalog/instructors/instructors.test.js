import { INSTRUCTORS } from '.';

const KINDS_WITH_EXERCISE = ['ready', 'start', 'next', 'rest'];
const KINDS_WITHOUT_EXERCISE = ['halfway', 'switch', 'pause', 'finish', 'sample'];
const LINE_KINDS = [...KINDS_WITH_EXERCISE, ...KINDS_WITHOUT_EXERCISE];

function listLines(kinds) {
  return INSTRUCTORS.flatMap(({ lines }) => kinds.flatMap((kind) => lines[kind]));
}

function countWords(line) {
  return line.split(' ').filter((word) => !word.includes('{exercise}')).length;
}

test('only the drill sergeant and the cheerleader are free', () => {
  const freeIds = INSTRUCTORS.filter(({ premium }) => !premium).map(({ id }) => id);
  expect(freeIds).toEqual(['drill-sergeant', 'cheerleader']);
});

test('a description has at most 32 characters', () => {
  expect(INSTRUCTORS.filter(({ description }) => description.length > 32)).toEqual([]);
});

test.each(INSTRUCTORS)('$name has at least four distinct lines of each kind', ({ lines }) => {
  expect(LINE_KINDS.filter((kind) => new Set(lines[kind]).size < 4)).toEqual([]);
});

test('a line has at most eight words beside the exercise name', () => {
  expect(listLines(LINE_KINDS).filter((line) => countWords(line) > 8)).toEqual([]);
});

test.each(KINDS_WITH_EXERCISE)('a %s line has exactly one {exercise} placeholder', (kind) => {
  expect(listLines([kind]).filter((line) => line.split('{exercise}').length !== 2)).toEqual([]);
});

test('the other lines have no placeholder', () => {
  expect(listLines(KINDS_WITHOUT_EXERCISE).filter((line) => line.includes('{'))).toEqual([]);
});

test.each([
  ['switch', /\bswitch\b/i],
  ['halfway', /\bhalf(way)?\b/i],
  ['rest', /\brest\b/i],
])('a %s line matches %s', (kind, pattern) => {
  expect(listLines([kind]).filter((line) => !pattern.test(line))).toEqual([]);
});

test('only switch lines say "switch"', () => {
  const otherKinds = LINE_KINDS.filter((kind) => kind !== 'switch');
  expect(listLines(otherKinds).filter((line) => /switch/i.test(line))).toEqual([]);
});
