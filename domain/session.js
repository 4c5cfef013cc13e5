import { MS_PER_MINUTE } from './dates.js';

export const EFFORT_RATINGS = ['easy', 'right', 'hard'];
const COMPLETION_PERCENT = 80;
export const SESSION_IDLE_TIMEOUT_MS = 30 * MS_PER_MINUTE;

export function getRequiredItemCount(totalItems) {
  return Math.ceil((totalItems * COMPLETION_PERCENT) / 100);
}

export function getSessionStatus({ completedItems, totalItems }) {
  return completedItems >= getRequiredItemCount(totalItems) ? 'completed' : 'abandoned';
}

export function isSessionExpired({ lastActivityMs, nowMs }) {
  return nowMs - lastActivityMs > SESSION_IDLE_TIMEOUT_MS;
}
