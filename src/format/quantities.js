import { roundToMinutes } from '@quickfire/domain';

/** Formats 470 as '7:50'. */
export function formatDuration(durationSec) {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

export function formatMinutes(durationSec) {
  return `${roundToMinutes(durationSec)} min`;
}

export function pluralizeNoun(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralizeNoun(count, noun)}`;
}
