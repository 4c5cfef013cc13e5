import { INSTRUCTORS } from 'catalog/instructors';
import { AUDIO_PACKS } from './soundFiles';

test.each(INSTRUCTORS)('$name has a complete audio pack', ({ audioPackKey }) => {
  expect(Object.keys(AUDIO_PACKS[audioPackKey])).toEqual(['countdown', 'start', 'rest', 'finish']);
});
