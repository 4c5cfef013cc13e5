import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceSeconds, launchAsMember, restartApp, setOnline } from '../support/app';
import { enterText, openProfileRow, pressButton } from '../support/interactions';
import { listServerMessageBodies, postTrainerReplies } from '../support/members';

let member;

async function sendMessage(body) {
  await enterText('Message', body);
  await pressButton('Send');
}

beforeEach(async () => {
  ({ member } = await launchAsMember({ isSubscriber: true }));
});

test('a failed message survives a restart and is sent once on reconnect', async () => {
  await setOnline(false);
  await openProfileRow('Ask a trainer');
  await sendMessage('Is <b>this</b> right? 💪');
  await restartApp();
  await openProfileRow('Ask a trainer');
  expect(screen.getByText('Failed to send')).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByText(/ · Sent$/)).toBeOnTheScreen();
  expect(await listServerMessageBodies(member)).toEqual(['Is <b>this</b> right? 💪']);
});

test('a reply appears while the thread is open', async () => {
  await openProfileRow('Ask a trainer');
  await postTrainerReplies(member, ['Keep your back flat']);
  await advanceSeconds(5);
  expect(screen.getByLabelText('Trainer: Keep your back flat')).toBeOnTheScreen();
});

test('the Profile row marks a reply until it is read', async () => {
  await postTrainerReplies(member, ['Keep your back flat']);
  await openProfileRow('Ask a trainer, New reply');
  await pressButton('Back');
  expect(screen.getByLabelText(/^Ask a trainer/)).toHaveAccessibleName('Ask a trainer');
});

test('older messages load on request', async () => {
  // The list renders only its first rows, so its data shows how many are loaded.
  const countLoadedMessages = () => screen.UNSAFE_getByType(FlatList).props.data.length;
  await postTrainerReplies(member, Array(51).fill('Well done'));
  await openProfileRow('Ask a trainer, New reply');
  expect(countLoadedMessages()).toBe(50);
  await pressButton('Older messages');
  expect(countLoadedMessages()).toBe(51);
  expect(screen.queryByRole('button', { name: 'Older messages' })).toBeNull();
});

test('leaving with typed text asks first', async () => {
  await openProfileRow('Ask a trainer');
  await enterText('Message', 'Half a question');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Discard your message?' })).toBeOnTheScreen();
});
