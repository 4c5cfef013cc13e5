import { MET_MODERATE, MET_VIGOROUS } from './metClasses.js';

export const FULL_BODY_EXERCISES = [
  {
    id: 'burpee',
    name: 'Burpees',
    met: MET_VIGOROUS,
    difficulty: 3,
    premium: false,
    hasJumps: true,
    steps: [
      'Squat, plant your hands and jump back to a plank.',
      'Jump your feet in, then leap up with arms overhead.',
      'Land softly and go straight into the next one.',
    ],
  },
  {
    id: 'squat-reach',
    name: 'Squat and reach',
    met: MET_MODERATE,
    difficulty: 1,
    premium: false,
    isStanding: true,
    steps: [
      'Sit back into a squat with your arms low.',
      'Stand up onto your toes and reach overhead.',
    ],
  },
  {
    id: 'reverse-lunge-knee-drive',
    name: 'Reverse lunge knee drive',
    met: MET_MODERATE,
    difficulty: 2,
    premium: false,
    isStanding: true,
    steps: [
      'Step back into a lunge, bending both knees.',
      'Push through your front heel and drive the back knee up.',
      'Stand tall, then change legs.',
    ],
  },
];
