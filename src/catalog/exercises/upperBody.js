import { MET_LIGHT, MET_MODERATE, MET_VIGOROUS } from './metClasses.js';

export const UPPER_BODY_EXERCISES = [
  {
    id: 'push-up',
    name: 'Push-ups',
    met: MET_VIGOROUS,
    difficulty: 2,
    premium: false,
    steps: [
      'Start in a high plank, hands under your shoulders.',
      'Lower your chest, body in one straight line.',
      'Press the floor away to rise.',
    ],
  },
  {
    id: 'knee-push-up',
    name: 'Knee push-ups',
    met: MET_MODERATE,
    difficulty: 1,
    premium: false,
    steps: [
      'Rest on your hands and knees, hips forward.',
      'Lower your chest, straight from head to knees.',
      'Press back up without letting your hips sag.',
    ],
  },
  {
    id: 'floor-triceps-dip',
    name: 'Floor triceps dips',
    met: MET_MODERATE,
    difficulty: 1,
    premium: false,
    steps: [
      'Sit with your hands behind you and lift your hips.',
      'Bend your elbows straight back.',
      'Press up, shoulders away from your ears.',
    ],
  },
  {
    id: 'arm-circles',
    name: 'Arm circles',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    isStanding: true,
    steps: [
      'Hold your arms out at shoulder height.',
      'Draw small, steady circles.',
      'Keep your shoulders down and your arms long.',
    ],
  },
  {
    id: 'overhead-press',
    name: 'Overhead press',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    isStanding: true,
    steps: [
      'Hold your elbows out at shoulder height, fists up.',
      'Press your arms straight overhead.',
      'Pull your elbows back down with control.',
    ],
  },
  {
    id: 'push-up-rotation',
    name: 'Push-ups with rotation',
    met: MET_VIGOROUS,
    difficulty: 2,
    premium: false,
    steps: [
      'Do one push-up.',
      'Turn into a side plank and reach one arm up.',
      'Return and repeat on the other side.',
    ],
  },
  {
    id: 'prone-w-raise',
    name: 'W raises',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    steps: [
      'Lie face down with your arms bent in a W.',
      'Squeeze your shoulder blades to lift your arms.',
      'Keep looking at the floor, then lower slowly.',
    ],
  },
];
