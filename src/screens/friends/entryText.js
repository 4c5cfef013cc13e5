import { formatCount } from 'format/quantities';

export function getEntryName({ isSelf, username }) {
  return isSelf ? 'You' : username;
}

export function getEntryAccessibilityLabel(entry) {
  return `Rank ${entry.rank}, ${getEntryName(entry)}, ${formatCount(entry.completedCount, 'workout')}`;
}
