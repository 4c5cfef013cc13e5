// Operations on friendship rows that the friend and friend request services share.
import { getUserLockKey, runUserTransaction } from './transactions.js';

export function getOtherUserId({ requesterId, addresseeId }, userId) {
  return requesterId === userId ? addresseeId : requesterId;
}

export async function listFriendships(repositories, { userId, status }) {
  const friendships = await repositories.friendships.listByUser(userId);
  return friendships.filter((friendship) => friendship.status === status);
}

/** Returns the pair's row in either direction, or undefined. */
export async function findFriendship(repositories, { userId, otherUserId }) {
  const friendships = await repositories.friendships.listByUser(userId);
  return friendships.find((friendship) => getOtherUserId(friendship, userId) === otherUserId);
}

/** Every write to a friendship holds the locks of both users. */
export function runPairTransaction(repositories, { userId, otherUserId }, callback) {
  const lockKeys = [getUserLockKey(otherUserId)];
  return runUserTransaction(repositories, { userId, lockKeys }, callback);
}
