import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { TRAINER_TOKEN_LIFETIME_MS } from '../services/trainerAuth.js';
import { createConsoleClient } from '../test/consoleClient.js';
import {
  postMessage,
  purchaseMembership,
  pushChanges,
  pushCompletedSessions,
} from '../test/memberActions.js';
import { createChange } from '../test/syncChanges.js';
import { describeApi } from '../test/testApi.js';

const listCaptures = (html, pattern) => [...html.matchAll(pattern)].map(([, capture]) => capture);

describeApi('trainer threads', (api) => {
  let client, ada;

  async function createThread(email) {
    const member = await api.signIn(email);
    await purchaseMembership(member);
    await postMessage(member, 'Is <b>this</b> safe?');
    return member;
  }

  const openThread = (member) => client.openPage(`/trainer/threads/${member.id}`);
  const submitReply = (member, fields) =>
    client.submitForm(`/trainer/threads/${member.id}`, {
      messageId: randomUUID(),
      draft: 'Yes',
      ...fields,
    });
  const listInboxUserIds = async (url) =>
    listCaptures((await client.openPage(url)).body, /threads\/([\w-]+)/g);

  async function listReplies(member) {
    const { messages } = (await member.request('GET /chat')).body;
    return messages.filter(({ fromTrainer }) => fromTrainer).map(({ body }) => body);
  }

  beforeEach(async () => {
    ada = await createThread('ada@example.com');
    client = createConsoleClient(api);
    await client.signIn();
  });

  it('lists unanswered threads first, starting with the oldest', async () => {
    const bob = await createThread('bob@example.com');
    await submitReply(ada);
    const cleo = await createThread('cleo@example.com');
    assert.deepEqual(await listInboxUserIds('/trainer'), [bob.id, cleo.id, ada.id]);
  });

  it('pages the inbox at 50 threads', async () => {
    for (let index = 0; index < 50; index += 1) await createThread(`member${index}@example.com`);
    await submitReply(ada);
    assert.deepEqual(await listInboxUserIds('/trainer?page=2'), [ada.id]);
  });

  it('shows the username, goal, level and streak of the member', async () => {
    await pushChanges(ada, [
      createChange('profile', { id: ada.id, data: { goal: 'strength', level: 2 } }),
    ]);
    await pushCompletedSessions(ada, ['2027-01-05', '2027-01-06']);
    const values = listCaptures((await openThread(ada)).body, /<(?:h1|dd)>([^<]+)/g);
    assert.deepEqual(values, [ada.username, 'Get strong', 'Intermediate', '2 days']);
  });

  it('shows a lapsed streak as 0 days', async () => {
    await pushCompletedSessions(ada, ['2027-01-01', '2027-01-02']);
    assert.match((await openThread(ada)).body, /<dd>0 days/);
  });

  it('escapes markup in the inbox and the thread', async () => {
    for (const { body } of [await client.openPage('/trainer'), await openThread(ada)]) {
      assert.match(body, /Is &lt;b&gt;this&lt;\/b&gt; safe/);
    }
  });

  it('does not show a member who has not written', async () => {
    assert.equal((await openThread(await api.signIn('bob@example.com'))).statusCode, 404);
  });

  it('delivers a reply to the member as typed', async () => {
    await submitReply(ada, { draft: '<i>Yes</i> 💪\r\nGo slowly.' });
    assert.deepEqual(await listReplies(ada), ['<i>Yes</i> 💪\nGo slowly.']);
  });

  it('stores one reply when the form is submitted twice', async () => {
    const messageId = randomUUID();
    await Promise.all([submitReply(ada, { messageId }), submitReply(ada, { messageId })]);
    assert.deepEqual(await listReplies(ada), ['Yes']);
  });

  it('keeps the draft of a reply that is too long', async () => {
    const { body } = await submitReply(ada, { draft: 'x'.repeat(1001) });
    assert.match(body, />x{1001}<\/textarea>/);
  });

  it('refuses a reply with a wrong CSRF token', async () => {
    assert.equal((await submitReply(ada, { _csrf: 'wrong' })).statusCode, 403);
    assert.deepEqual(await listReplies(ada), []);
  });

  it('shows the escaped draft of a reply submitted after the token expired', async () => {
    await openThread(ada);
    api.nowMs += TRAINER_TOKEN_LIFETIME_MS;
    const { body } = await submitReply(ada, { draft: '</textarea>Rest' });
    assert.match(body, /readonly>&lt;\/textarea&gt;Rest<\/textarea>/);
  });

  it('refuses a reply after sign-out', async () => {
    await client.submitForm('/trainer/sign-out');
    await submitReply(ada);
    assert.deepEqual(await listReplies(ada), []);
  });
});
