import { dropResponse } from '../../test/doubles/FakeNetwork';
import {
  createTestMember,
  listServerMessageBodies,
  postTrainerReplies,
} from '../../test/support/members';
import { openPhone } from '../../test/support/openPhone';
import { buildMessage } from '../../test/support/records';
import { pullNewestMessages, pullOlderMessages, pushUnsentMessages } from './messages';

async function openPhoneWithQueuedMessages(member, bodies) {
  const phone = await openPhone(member);
  await phone.storage.messages.saveMessages(
    bodies.map((body) => buildMessage({ body })),
    'sending',
  );
  return phone;
}

test('sends queued messages in order', async () => {
  const member = await createTestMember({ isSubscriber: true });
  await pushUnsentMessages(await openPhoneWithQueuedMessages(member, ['First', 'Second']));
  expect(await listServerMessageBodies(member)).toEqual(['First', 'Second']);
});

test('a retry after a lost response does not double the message', async () => {
  const member = await createTestMember({ isSubscriber: true });
  const phone = await openPhoneWithQueuedMessages(member, ['Hello']);
  phone.services.network.interceptRoute('POST /chat', dropResponse);
  await expect(pushUnsentMessages(phone)).rejects.toMatchObject({ code: 'offline' });
  phone.services.network.restoreRoute('POST /chat');
  await pushUnsentMessages(phone);
  expect(await listServerMessageBodies(member)).toEqual(['Hello']);
  expect(await phone.storage.messages.listMessages()).toMatchObject([{ state: 'sent' }]);
});

test('marks the message of a free member as failed without rejecting, so no retry follows', async () => {
  const phone = await openPhoneWithQueuedMessages(await createTestMember(), ['Hello']);
  await pushUnsentMessages(phone);
  expect(await phone.storage.messages.listMessages()).toMatchObject([{ state: 'failed' }]);
});

test('leaves no gap when more than a page of messages arrives between two pulls', async () => {
  const member = await createTestMember();
  const phone = await openPhone(member);
  const bodies = Array.from({ length: 55 }, (_, index) => `Reply ${index}`);
  await postTrainerReplies(member, bodies.slice(0, 2));
  await pullNewestMessages(phone);
  await postTrainerReplies(member, bodies.slice(2));

  await pullNewestMessages(phone);
  await pullOlderMessages(phone);

  expect((await phone.storage.messages.listMessages()).map(({ body }) => body)).toEqual(bodies);
});
