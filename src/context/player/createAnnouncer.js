const SOUNDS_BY_CUE_KIND = {
  countdown: 'countdown',
  start: 'start',
  rest: 'rest',
  finish: 'finish',
};

export function selectRandomLine(lines) {
  return lines[Math.floor(Math.random() * lines.length)];
}

/** Turns the Player's cues into `instructor`'s lines, sounds and haptics. */
export function createAnnouncer({ services: { cueAudio, haptics }, instructor, exercises }) {
  const previousLinesByKind = {};

  function selectLine(kind) {
    const lines = instructor.lines[kind].filter((line) => line !== previousLinesByKind[kind]);
    previousLinesByKind[kind] = selectRandomLine(lines);
    return previousLinesByKind[kind];
  }

  /** Returns the cue's caption, or undefined if it has no line. */
  function announceCue({ kind, itemIndex, isSpoken }, { isMuted }) {
    const text = isSpoken
      ? selectLine(kind).replace('{exercise}', exercises[itemIndex].name)
      : undefined;
    try {
      if (kind === 'start' || kind === 'rest') haptics.signalPhaseChange();
      if (kind === 'finish') haptics.signalSuccess();
      if (!isMuted)
        cueAudio.play({ sound: SOUNDS_BY_CUE_KIND[kind], text, voice: instructor.voice });
    } catch {
      // An audio failure must not stop the timer. The caption still shows the line.
    }
    return text;
  }

  return { announceCue, selectLine };
}
