import { findExercise } from 'catalog/exercises';
import { findInstructor } from 'catalog/instructors';
import { createTestServices } from '../../../test/doubles/createTestServices';
import { createAnnouncer } from './createAnnouncer';

const START_CUE = { kind: 'start', itemIndex: 0, isSpoken: true };

let services;
let announcer;

beforeEach(() => {
  services = createTestServices();
  announcer = createAnnouncer({
    services,
    instructor: findInstructor('cheerleader'),
    exercises: [findExercise('squat')],
  });
});

test('does not repeat a line immediately, even when Math.random repeats', () => {
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0);
  const firstLine = announcer.selectLine('halfway');
  const secondLine = announcer.selectLine('halfway');
  randomSpy.mockRestore();
  expect(secondLine).not.toBe(firstLine);
});

test('speaks the caption in the voice of the instructor', () => {
  const text = announcer.announceCue(START_CUE, { isMuted: false });
  const { voice } = findInstructor('cheerleader');
  expect(services.cueAudio.play).toHaveBeenCalledWith({ sound: 'start', text, voice });
});

test('returns the caption while muted', () => {
  expect(announcer.announceCue(START_CUE, { isMuted: true })).toContain('Squats');
});

test('signals a phase change by haptics while muted', () => {
  announcer.announceCue(START_CUE, { isMuted: true });
  expect(services.haptics.signalPhaseChange).toHaveBeenCalledTimes(1);
});
