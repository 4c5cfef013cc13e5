import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { assertError, countParallelStatuses } from '../test/assertions.js';
import { createFriendship, requestFriendship } from '../test/memberActions.js';
import { describeApi } from '../test/testApi.js';

const getPublicFields = ({ id, username, avatarUrl }) => ({ id, username, avatarUrl });
const listRequests = async (member) => (await member.request('GET /friends/requests')).body;
const listFriends = async (member) => (await member.request('GET /friends')).body.friends;

describeApi('friend requests', (api) => {
  let ada, bob, cleo;
  beforeEach(async () => {
    const emails = ['ada@example.com', 'bob@example.com', 'cleo@example.com'];
    [ada, bob, cleo] = await Promise.all(emails.map((email) => api.signIn(email)));
  });

  function seedFriendships(member, { rowCount, status }) {
    return api.storage.repositories.runTransaction([], async ({ users, friendships }) => {
      for (let index = 0; index < rowCount; index += 1) {
        const id = randomUUID();
        await users.insert({ id, email: null, emailHash: null, username: `user_${index}` });
        await friendships.insert({ id, requesterId: member.id, addresseeId: id, status });
      }
    });
  }

  it('lists a request for both users with only the public fields of the other', async () => {
    const { id } = (await requestFriendship(ada, bob)).body;
    assert.deepEqual(await listRequests(ada), {
      incoming: [],
      outgoing: [{ id, user: getPublicFields(bob) }],
    });
    assert.deepEqual(await listRequests(bob), {
      incoming: [{ id, user: getPublicFields(ada) }],
      outgoing: [],
    });
  });

  it('makes both users friends when the addressee accepts', async () => {
    await createFriendship(ada, bob);
    assert.deepEqual(await listFriends(ada), [getPublicFields(bob)]);
    assert.deepEqual(await listFriends(bob), [getPublicFields(ada)]);
  });

  it('refuses a request to oneself', async () => {
    assertError(await requestFriendship(ada, ada), 400, 'self_request');
  });

  it('refuses an unknown username', async () => {
    assertError(await requestFriendship(ada, { username: 'nobody' }), 404, 'user_not_found');
  });

  it('refuses a second request in either direction', async () => {
    await requestFriendship(ada, bob);
    assertError(await requestFriendship(ada, bob), 409, 'request_already_sent');
    assertError(await requestFriendship(bob, ada), 409, 'request_already_received');
  });

  it('refuses a request to a friend', async () => {
    await createFriendship(ada, bob);
    assertError(await requestFriendship(bob, ada), 409, 'already_friends');
  });

  it('stores one row when two users request each other in parallel', async () => {
    const sendRequest = (index) =>
      index % 2 === 0 ? requestFriendship(ada, bob) : requestFriendship(bob, ada);
    assert.deepEqual(await countParallelStatuses(10, sendRequest), { 201: 1, 409: 9 });
    assert.equal((await api.storage.dumpTables()).friendships.length, 1);
  });

  it('refuses a declined requester', async () => {
    await createFriendship(ada, bob, 'declined');
    assertError(await requestFriendship(ada, bob), 409, 'request_declined');
  });

  it('does not let a declined requester delete the declined row', async () => {
    const id = await createFriendship(ada, bob, 'declined');
    await ada.request(`DELETE /friends/requests/${id}`);
    await ada.request(`DELETE /friends/${bob.id}`);
    assertError(await requestFriendship(ada, bob), 409, 'request_declined');
  });

  it('lets the user who declined send a request', async () => {
    await createFriendship(ada, bob, 'declined');
    assert.equal((await requestFriendship(bob, ada)).body.status, 'pending');
  });

  it('lets only the addressee answer', async () => {
    const route = `PATCH /friends/requests/${(await requestFriendship(ada, bob)).body.id}`;
    assertError(await ada.request(route, { status: 'accepted' }), 404, 'not_found');
    assertError(await cleo.request(route, { status: 'accepted' }), 404, 'not_found');
  });

  it('refuses a second answer', async () => {
    const route = `PATCH /friends/requests/${await createFriendship(ada, bob)}`;
    assertError(await bob.request(route, { status: 'declined' }), 404, 'not_found');
  });

  it('removes a request that the requester cancels', async () => {
    const { id } = (await requestFriendship(ada, bob)).body;
    await ada.request(`DELETE /friends/requests/${id}`);
    assert.deepEqual((await listRequests(bob)).incoming, []);
  });

  it('lets only the requester cancel', async () => {
    const route = `DELETE /friends/requests/${(await requestFriendship(ada, bob)).body.id}`;
    assertError(await bob.request(route), 404, 'not_found');
    assertError(await cleo.request(route), 404, 'not_found');
  });

  it('accepts one of ten parallel requests from a user with 499 friends', async () => {
    await seedFriendships(ada, { rowCount: 499, status: 'accepted' });
    const addressees = await Promise.all(
      Array.from({ length: 10 }, (_, index) => api.signIn(`member${index}@example.com`)),
    );
    const sendRequest = (index) => requestFriendship(ada, addressees[index]);
    assert.deepEqual(await countParallelStatuses(10, sendRequest), { 201: 1, 409: 9 });
  });

  it('refuses a request to a user with 500 pending requests', async () => {
    await seedFriendships(ada, { rowCount: 500, status: 'pending' });
    assertError(await requestFriendship(bob, ada), 409, 'friend_limit_reached');
  });

  it('does not count declined requests against the limit', async () => {
    await seedFriendships(ada, { rowCount: 500, status: 'declined' });
    assert.equal((await requestFriendship(ada, bob)).status, 201);
  });
});
