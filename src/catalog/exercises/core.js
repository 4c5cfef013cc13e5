import { MET_LIGHT, MET_MODERATE } from './metClasses.js';

export const CORE_EXERCISES = [
  {
    id: 'crunch',
    name: 'Crunches',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    steps: [
      'Lie on your back, knees bent, hands behind your head.',
      'Curl your shoulders off the floor, then lower slowly.',
      'Don’t pull on your neck.',
    ],
  },
  {
    id: 'plank',
    name: 'Plank',
    met: MET_MODERATE,
    difficulty: 1,
    premium: false,
    steps: [
      'Rest on your forearms and toes, elbows under shoulders.',
      'Hold a straight line from head to heels.',
      'Tighten your stomach and keep breathing.',
    ],
  },
  {
    id: 'side-plank',
    name: 'Side plank',
    met: MET_MODERATE,
    difficulty: 2,
    premium: false,
    sideSwitch: true,
    steps: [
      'Lie on your side, elbow under your shoulder.',
      'Stack your feet and lift your hips.',
      'Hold a straight line from head to heels.',
    ],
  },
  {
    id: 'dead-bug',
    name: 'Dead bug',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    steps: [
      'Lie on your back, arms up, knees above your hips.',
      'Lower one arm and the opposite leg, then swap.',
      'Keep your lower back on the floor.',
    ],
  },
  {
    id: 'bird-dog',
    name: 'Bird dog',
    met: MET_LIGHT,
    difficulty: 1,
    premium: false,
    steps: [
      'Start on your hands and knees with a flat back.',
      'Reach one arm forward and the opposite leg back.',
      'Keep your hips level, then swap sides.',
    ],
  },
  {
    id: 'standing-cross-crunch',
    name: 'Standing cross crunches',
    met: MET_MODERATE,
    difficulty: 1,
    premium: false,
    isStanding: true,
    steps: [
      'Stand tall with your hands behind your head.',
      'Lift one knee and turn the opposite elbow towards it.',
      'Stand tall again and swap sides.',
    ],
  },
];
