import { randomInt } from 'node:crypto';

const ADJECTIVES = ['agile', 'bold', 'brave', 'brisk', 'calm', 'keen', 'quick', 'sunny', 'swift'];
const ANIMALS = ['bear', 'deer', 'fox', 'hare', 'hawk', 'lion', 'lynx', 'otter', 'puma', 'wolf'];

const selectRandomItem = (items) => items[randomInt(items.length)];

export function generateUsername() {
  return [selectRandomItem(ADJECTIVES), selectRandomItem(ANIMALS), randomInt(100_000)].join('_');
}
