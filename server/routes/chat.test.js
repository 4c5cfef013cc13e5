import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { assertError, countParallelStatuses } from '../test/assertions.js';
import { postMessage, purchaseMembership } from '../test/memberActions.js';
import { START_TIME, describeApi } from '../test/testApi.js';

const MESSAGE_ID = randomUUID();
const EXPIRES_AT = '2027-02-01T00:00:00.000Z';

describeApi('chat', (api) => {
  let subscriber;
  const getPage = async (query = '') => (await subscriber.request(`GET /chat${query}`)).body;
  const listBodies = ({ messages }) => messages.map(({ body }) => body);
  beforeEach(async () => {
    subscriber = await api.signIn('ada@example.com');
    await purchaseMembership(subscriber, EXPIRES_AT);
  });

  it('stores a message as typed', async () => {
    const body = `Ça va? 💪\n<b>"it's" 100%</b>`;
    await postMessage(subscriber, body, MESSAGE_ID);
    assert.deepEqual(await getPage(), {
      messages: [{ id: MESSAGE_ID, fromTrainer: false, body, sentAt: START_TIME }],
      hasMore: false,
    });
  });

  it('ignores fromTrainer in the body of a request', async () => {
    await subscriber.request('POST /chat', { id: MESSAGE_ID, body: 'Hello', fromTrainer: true });
    assert.equal((await getPage()).messages[0].fromTrainer, false);
  });

  it('limits a message to 1,000 code points', async () => {
    assert.equal((await postMessage(subscriber, '💪'.repeat(1000))).status, 200);
    assertError(await postMessage(subscriber, 'x'.repeat(1001)), 400, 'invalid_input');
  });

  it('refuses a message from a free member', async () => {
    assertError(
      await postMessage(await api.signIn('bob@example.com'), 'Hi'),
      403,
      'membership_required',
    );
  });

  it('refuses a message after the membership expires', async () => {
    api.nowMs = Date.parse(EXPIRES_AT);
    assertError(await postMessage(subscriber, 'Hello'), 403, 'membership_required');
  });

  it('lists messages after the membership expires', async () => {
    await postMessage(subscriber, 'Hello');
    api.nowMs = Date.parse(EXPIRES_AT);
    assert.deepEqual(listBodies(await getPage()), ['Hello']);
  });

  it('returns the stored message for a repeated id, even after expiry', async () => {
    const { body: expectedMessage } = await postMessage(subscriber, 'First', MESSAGE_ID);
    api.nowMs = Date.parse(EXPIRES_AT);
    assert.deepEqual((await postMessage(subscriber, 'Second', MESSAGE_ID)).body, expectedMessage);
  });

  it('stores one message for parallel retries', async () => {
    const retryMessage = () => postMessage(subscriber, 'Hello', MESSAGE_ID);
    assert.deepEqual(await countParallelStatuses(5, retryMessage), { 200: 5 });
    assert.deepEqual(listBodies(await getPage()), ['Hello']);
  });

  it('pages backwards by 50 messages, oldest first within a page', async () => {
    const bodies = Array.from({ length: 52 }, (_, index) => `Message ${index}`);
    for (const body of bodies) await postMessage(subscriber, body);
    const newestPage = await getPage();
    const olderPage = await getPage(`?before=${newestPage.messages[0].id}`);
    assert.deepEqual([listBodies(newestPage), newestPage.hasMore], [bodies.slice(2), true]);
    assert.deepEqual([listBodies(olderPage), olderPage.hasMore], [bodies.slice(0, 2), false]);
  });

  it('does not list the messages of another user', async () => {
    await postMessage(subscriber, 'Private');
    const bob = await api.signIn('bob@example.com');
    assert.deepEqual((await bob.request('GET /chat')).body.messages, []);
  });

  it('does not reveal the message of another user for the same id', async () => {
    await postMessage(subscriber, 'Private', MESSAGE_ID);
    const bob = await api.signIn('bob@example.com');
    await purchaseMembership(bob);
    assert.equal((await postMessage(bob, 'Mine', MESSAGE_ID)).body.body, 'Mine');
  });
});
