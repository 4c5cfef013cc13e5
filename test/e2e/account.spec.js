import { fileURLToPath } from 'node:url';
import { buildSessionHistory } from '../../dev/server/sample/records.js';
import { expect, test } from './support/fixtures.js';
import { CURRENT_DATE } from './support/Phone.js';
import { signInByEmail } from './support/signIn.js';

const IMAGE_PATH = fileURLToPath(new URL('../../assets/images/logo.png', import.meta.url));

test('a chosen photo becomes the avatar', async ({ addMember, openPhone }) => {
  const phone = await openPhone({ member: await addMember() });
  phone.page.on('filechooser', (fileChooser) => fileChooser.setFiles(IMAGE_PATH));
  await phone.openTab('Profile');
  await phone.tap('Change profile photo');
  await phone.tap('Choose from photos');
  await expect(phone.getControl('Change profile photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
});

test('a second account on the same phone sees none of the first one’s sessions', async ({
  addMember,
  openPhone,
}) => {
  const sessions = buildSessionHistory({ lastDate: CURRENT_DATE, sessionCount: 3 });
  const phone = await openPhone({ member: await addMember({ sessions }) });
  await phone.openTab('Profile');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await signInByEmail(phone, (await addMember()).credentials.user.email);
  await phone.tap('History');
  await expect(phone.getText('No workouts yet')).toBeVisible();
});

test('signing in after deleting the account starts Onboarding', async ({
  addMember,
  openPhone,
}) => {
  const member = await addMember();
  const phone = await openPhone({ member });
  await phone.openTab('Profile');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await signInByEmail(phone, member.credentials.user.email);
  await expect(phone.getControl('What’s your goal?', 'heading')).toBeVisible();
});
