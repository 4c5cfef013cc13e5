export const MAX_FRIEND_COUNT = 500;
export const MAX_MATCH_BATCH_SIZE = 2000;
export const MAX_DAILY_MATCH_HASH_COUNT = 20000;

/** Sorts `entries` by `completedCount`, then `username`, and adds a `rank` that ties share. */
export function rankLeaderboardEntries(entries) {
  const sortedEntries = [...entries].sort(
    (a, b) => b.completedCount - a.completedCount || (a.username < b.username ? -1 : 1),
  );
  let rank = 0;
  return sortedEntries.map((entry, index) => {
    if (entry.completedCount !== sortedEntries[index - 1]?.completedCount) rank = index + 1;
    return { ...entry, rank };
  });
}
