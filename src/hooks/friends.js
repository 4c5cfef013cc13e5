import { getIsoWeek, rankLeaderboardEntries } from '@quickfire/domain';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from 'context/AccountContext';
import { useWeekTotalsQuery } from './sessions';
import { useCurrentDate } from './usePreloadedData';

// The phone may hold completed sessions that have not reached the server yet.
function applyLocalCount(entries, userId, localCount) {
  return rankLeaderboardEntries(
    entries.map((entry) =>
      entry.userId === userId
        ? { ...entry, isSelf: true, completedCount: Math.max(entry.completedCount, localCount) }
        : entry,
    ),
  );
}

/** The query's `data` is this week's leaderboard `entries`, and `incoming` and `outgoing` requests. */
export function useFriendsQuery({ isEnabled }) {
  const { api, userId } = useAccount();
  const currentDate = useCurrentDate();
  const week = getIsoWeek(currentDate);
  const localCount = useWeekTotalsQuery(currentDate).data?.completedCount ?? 0;
  return useQuery({
    queryKey: ['server', 'friends', week],
    async queryFn() {
      const [{ entries }, requests] = await Promise.all([
        api.friends.getLeaderboard(week),
        api.friends.listFriendRequests(),
      ]);
      return { entries, ...requests };
    },
    select: (data) => ({ ...data, entries: applyLocalCount(data.entries, userId, localCount) }),
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function useFriendActions() {
  const { api, invalidateQueries } = useAccount();
  // A refusal often means that the other member acted first, so it refreshes the lists too.
  async function refreshFriendsAfter(request) {
    try {
      await request;
    } catch (error) {
      invalidateQueries('server', 'friends');
      throw error;
    }
    await invalidateQueries('server', 'friends');
  }
  return {
    sendRequest: (username) => refreshFriendsAfter(api.friends.createFriendRequest(username)),
    answerRequest: (requestId, status) =>
      refreshFriendsAfter(api.friends.answerFriendRequest(requestId, status)),
    cancelRequest: (requestId) => refreshFriendsAfter(api.friends.cancelFriendRequest(requestId)),
    removeFriend: (userId) => refreshFriendsAfter(api.friends.removeFriend(userId)),
  };
}
