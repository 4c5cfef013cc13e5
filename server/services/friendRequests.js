import { randomUUID } from 'node:crypto';
import { MAX_FRIEND_COUNT } from '@quickfire/domain';
import { ApiError } from '../errors.js';
import {
  findFriendship,
  getOtherUserId,
  listFriendships,
  runPairTransaction,
} from './friendships.js';
import { presentPublicUsers } from './userViews.js';

function assertAddresseeExists(addressee) {
  if (!addressee) throw new ApiError('user_not_found', 'username: No such user');
}

/** Only the user who declined a request can replace the pair's row with a new request. */
function assertReplaceable({ status, requesterId }, userId) {
  const isRequester = requesterId === userId;
  if (status === 'accepted') throw new ApiError('already_friends', 'username: Already a friend');
  if (status === 'pending') {
    const code = isRequester ? 'request_already_sent' : 'request_already_received';
    throw new ApiError(code, 'username: A request is already pending');
  }
  if (isRequester) throw new ApiError('request_declined', 'username: Declined an earlier request');
}

async function assertBelowFriendLimit(transaction, userId) {
  const friendships = await transaction.friendships.listByUser(userId);
  if (friendships.filter(({ status }) => status !== 'declined').length >= MAX_FRIEND_COUNT) {
    throw new ApiError(
      'friend_limit_reached',
      `The limit is ${MAX_FRIEND_COUNT} friends and pending requests per user`,
    );
  }
}

/** `userField` is the field of the request that must equal `userId`. */
async function getPendingRequest({ friendships }, { id, userId, userField }) {
  const request = await friendships.findById(id);
  if (request?.status !== 'pending' || request[userField] !== userId) {
    throw new ApiError('not_found', 'id: No such pending request');
  }
  return request;
}

export function createFriendRequestService({ repositories, config }) {
  async function listRequests(userId) {
    const requests = await listFriendships(repositories, { userId, status: 'pending' });
    const requestsByUserId = new Map(
      requests.map((request) => [getOtherUserId(request, userId), request]),
    );
    const users = await repositories.users.listByIds([...requestsByUserId.keys()]);
    const lists = { incoming: [], outgoing: [] };
    for (const user of presentPublicUsers(users, config)) {
      const { id, requesterId } = requestsByUserId.get(user.id);
      lists[requesterId === userId ? 'outgoing' : 'incoming'].push({ id, user });
    }
    return lists;
  }

  async function sendRequest(userId, username) {
    const addressee = await repositories.users.findByUsername(username);
    assertAddresseeExists(addressee);
    if (addressee.id === userId) throw new ApiError('self_request', 'username: Is the caller');

    const pair = { userId, otherUserId: addressee.id };
    return runPairTransaction(repositories, pair, async (transaction) => {
      assertAddresseeExists(await transaction.users.findById(addressee.id));
      const existingFriendship = await findFriendship(transaction, pair);
      if (existingFriendship) assertReplaceable(existingFriendship, userId);
      await assertBelowFriendLimit(transaction, userId);
      await assertBelowFriendLimit(transaction, addressee.id);

      if (existingFriendship) await transaction.friendships.delete(existingFriendship.id);
      const request = { id: randomUUID(), status: 'pending' };
      await transaction.friendships.insert({
        ...request,
        requesterId: userId,
        addresseeId: addressee.id,
      });
      return request;
    });
  }

  /** Reads the request once to learn which users to lock, and again under their locks. */
  async function modifyPendingRequest(criteria, callback) {
    const { userId } = criteria;
    const otherUserId = getOtherUserId(await getPendingRequest(repositories, criteria), userId);
    await runPairTransaction(repositories, { userId, otherUserId }, async (transaction) => {
      await getPendingRequest(transaction, criteria);
      await callback(transaction);
    });
  }

  function answerRequest(userId, { id, status }) {
    return modifyPendingRequest({ id, userId, userField: 'addresseeId' }, ({ friendships }) =>
      friendships.updateStatus(id, status),
    );
  }

  function cancelRequest(userId, id) {
    return modifyPendingRequest({ id, userId, userField: 'requesterId' }, ({ friendships }) =>
      friendships.delete(id),
    );
  }

  return { listRequests, sendRequest, answerRequest, cancelRequest };
}
