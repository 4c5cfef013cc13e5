const APPEARANCES = {
  ready: {
    word: 'Ready',
    gradient: 'premium',
    fill: 'primaryFill',
    controlTone: 'overlayLight',
    overline: 'First up',
  },
  work: {
    word: 'Work',
    gradient: 'work',
    fill: 'secondaryFill',
    controlTone: 'overlay',
    overline: null,
  },
  rest: {
    word: 'Rest',
    gradient: 'rest',
    fill: 'primaryFill',
    controlTone: 'overlay',
    overline: 'Up next',
  },
};

/** Colour and word always change together. */
export function getPhaseAppearance({ status, phaseKind }) {
  const appearance = APPEARANCES[phaseKind];
  if (status === 'running') return appearance;
  return {
    ...appearance,
    word: status === 'paused' ? 'Paused' : 'Done',
    gradient: 'paused',
    fill: 'primaryFill',
    controlTone: 'overlay',
  };
}
