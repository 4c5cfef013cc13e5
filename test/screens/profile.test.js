import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { computeSha256 } from '../doubles/createTestServices';
import { launchAsMember, setOnline } from '../support/app';
import { enterText, openTab, pressButton } from '../support/interactions';
import { createTestMember, listServerRecords } from '../support/members';

const PHOTO_BYTES = readFileSync(require.resolve('../../assets/exercises/squat.webp'));

let member;
let services;

// The avatar is decorative, so it has no role or label.
function findAvatarUri() {
  return screen.UNSAFE_getAllByType(Image).find(({ props }) => props.source.uri)?.props.source.uri;
}

async function choosePhoto() {
  await pressButton('Change profile photo');
  await pressButton('Choose from photos');
}

beforeEach(async () => {
  ({ member, services } = await launchAsMember());
  services.imagePicker.pickPhoto.mockResolvedValue(new Blob([PHOTO_BYTES], { type: 'image/webp' }));
  await openTab('Profile');
});

test('a failed upload keeps the old avatar until the retry succeeds', async () => {
  await choosePhoto();
  const previousUri = findAvatarUri();
  expect(previousUri).toContain('/avatars/');

  await setOnline(false);
  await choosePhoto();
  expect(screen.getByText('Your photo wasn’t changed')).toBeOnTheScreen();
  expect(findAvatarUri()).toBe(previousUri);

  await setOnline(true);
  await pressButton('Retry');
  expect(findAvatarUri()).not.toBe(previousUri);
});

test('a denied camera is explained and no longer offered', async () => {
  services.imagePicker.cameraPermission.promptResult = 'denied';
  await pressButton('Change profile photo');
  await pressButton('Take a photo');
  expect(services.imagePicker.takePhoto).not.toHaveBeenCalled();
  expect(screen.getByText(/^Camera access is off/)).toBeOnTheScreen();
  await pressButton('Change profile photo');
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});

test('a weight saved offline shows at once and syncs on reconnect', async () => {
  await setOnline(false);
  await pressButton('Weight, Not set');
  await enterText('Body weight', ' 93.5 kg');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Weight, 93.5 kg' })).toBeOnTheScreen();
  await setOnline(true);
  expect(await listServerRecords(member, 'profile')).toMatchObject([{ weightKg: 93.5 }]);
});

test('a taken username is refused beside the field', async () => {
  const otherMember = await createTestMember();
  await pressButton('Change username');
  await enterText('Username', otherMember.username);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('That username is taken. Try another.');
});

test('a phone number is sent only as a hash', async () => {
  await pressButton('Phone number, Not set');
  await enterText('Phone number', '07400 123456');
  await pressButton('Save');
  expect(services.network.listRequestBodies('PATCH /me')).toEqual([
    { phoneHash: computeSha256('+447400123456') },
  ]);
});
