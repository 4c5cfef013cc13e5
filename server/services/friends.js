import { getIsoWeekRange, rankLeaderboardEntries } from '@quickfire/domain';
import { ApiError } from '../errors.js';
import {
  findFriendship,
  getOtherUserId,
  listFriendships,
  runPairTransaction,
} from './friendships.js';
import { presentPublicUser, presentPublicUsers } from './userViews.js';

export function createFriendService({ repositories, config }) {
  async function listFriends(userId) {
    const friendships = await listFriendships(repositories, { userId, status: 'accepted' });
    const friendIds = friendships.map((friendship) => getOtherUserId(friendship, userId));
    return presentPublicUsers(await repositories.users.listByIds(friendIds), config);
  }

  function removeFriend(userId, friendId) {
    const pair = { userId, otherUserId: friendId };
    return runPairTransaction(repositories, pair, async (transaction) => {
      const friendship = await findFriendship(transaction, pair);
      if (friendship?.status !== 'accepted') throw new ApiError('not_found', 'id: No such friend');
      await transaction.friendships.delete(friendship.id);
    });
  }

  async function listLeaderboardEntries(user, week) {
    const members = [presentPublicUser(user, config), ...(await listFriends(user.id))];
    const counts = await repositories.syncRecords.countCompletedSessions({
      userIds: members.map(({ id }) => id),
      ...getIsoWeekRange(week),
    });
    const countsByUserId = new Map(counts.map((row) => [row.userId, row.completedCount]));
    return rankLeaderboardEntries(
      members.map(({ id, username, avatarUrl }) => ({
        userId: id,
        username,
        avatarUrl,
        completedCount: countsByUserId.get(id),
      })),
    );
  }

  return { listFriends, removeFriend, listLeaderboardEntries };
}
