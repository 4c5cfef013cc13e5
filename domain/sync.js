export const MAX_SYNC_BATCH_SIZE = 500;

/** The result is later than `previousUpdatedAt`, even when `nowMs` comes from a slow clock. */
export function getNextUpdatedAt({ previousUpdatedAt, nowMs }) {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

/** Last write wins. On equal timestamps, the server's version wins. */
export function isClientVersionNewer({ clientUpdatedAt, serverUpdatedAt }) {
  return Date.parse(clientUpdatedAt) > Date.parse(serverUpdatedAt);
}
