import { openExercisePicker } from './support/builder.js';
import { expect, test } from './support/fixtures.js';
import { replyAsTrainer } from './support/trainerConsole.js';

async function openChat(phone) {
  await phone.openTab('Profile');
  await phone.tap('Ask a trainer');
}

async function sendMessage(phone, body) {
  await phone.fillField('Message', body);
  await phone.tap('Send');
}

test('acceptance check 7: a locked exercise opens the Paywall, and a purchase unlocks it', async ({
  addMember,
  openPhone,
}) => {
  const phone = await openPhone({ member: await addMember() });
  await openExercisePicker(phone, 'Shoulders');
  await phone.fillField('Search exercises', 'pike pushup');
  await phone.tap('Pike push-ups, locked');
  await phone.tap('Subscribe');
  await phone.tap('Pike push-ups', 'checkbox');
  await phone.tap('Add 1 exercise');
  await phone.tap('Save');
  await expect(phone.getControl('Shoulders, 1 exercise · 1 min')).toBeVisible();
});

test('acceptance check 11: a message sent offline fails with retry, and is sent once online', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember({ isSubscriber: true });
  const phone = await openPhone({ member });
  await openChat(phone);
  await phone.setOffline(true);
  await sendMessage(phone, 'Is this thing on?');
  await expect(phone.getText('Failed to send')).toBeVisible();
  await expect(phone.getControl('Retry sending')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText(/Sent$/)).toBeVisible();
  expect((await member.sendRequest('GET', '/chat')).messages).toHaveLength(1);
});

test('a trainer’s reply reaches the open chat, and markup stays text on both sides', async ({
  addMember,
  openPhone,
  page,
  urls,
}) => {
  const question = '<b>Knees</b> & "hips" 🔥';
  const reply = '<i>Slow down</i> &amp; breathe';
  const member = await addMember({ isSubscriber: true });
  const phone = await openPhone({ member });
  await openChat(phone);
  await sendMessage(phone, question);
  await phone.getText(/Sent$/).waitFor();

  await replyAsTrainer(page, { apiUrl: urls.apiUrl, username: member.username, body: reply });
  await expect(page.getByText(question)).toBeVisible();
  await expect(phone.getText(reply)).toBeVisible();
});
