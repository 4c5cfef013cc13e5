import { fetchSignInCode } from '../../dev/server/sample/members.js';

export async function captureSignIn({ apiUrl, openPhone, saveScreenshot }) {
  const email = 'maya@example.com';
  const phone = await openPhone();
  await phone.getControl('Send my code').waitFor();
  await saveScreenshot('welcome');
  await phone.fillField('Your e-mail', 'maya@example');
  await phone.tap('Send my code');
  await saveScreenshot('welcome-error');
  await phone.fillField('Your e-mail', email);
  await phone.tap('Send my code');
  await phone.fillField('6-digit code', '4829');
  await saveScreenshot('code');
  await phone.fillField('6-digit code', await fetchSignInCode(apiUrl, email));
  await phone.tap(/^Get strong/, 'radio');
  await saveScreenshot('onboarding-goal');
  await phone.tap('Continue');
  await phone.tap(/^Beginner/, 'radio');
  await saveScreenshot('onboarding-level');
  await phone.tap('Continue');
  await phone.fillField('Body weight', '68');
  await saveScreenshot('onboarding-habit');
  await phone.tap('Let’s go');
  await saveScreenshot('today-free');
  await phone.tap('History');
  await saveScreenshot('history-empty');
}

export async function captureFreeMember({ freeMember, openPhone, saveScreenshot }) {
  const phone = await openPhone({ member: freeMember });
  await phone.openTab('Friends');
  await saveScreenshot('friends-empty');
  await phone.tap('Invite friends');
  await saveScreenshot('invite');
  await phone.tap('Back');
  await phone.openTab('Workouts');
  await saveScreenshot('workouts');
  await phone.tap('Unlock all');
  await saveScreenshot('paywall');
  await phone.tap('Close');
  await phone.tap('New workout');
  await phone.tap('Save');
  await saveScreenshot('builder-errors');
  await phone.fillField('Workout name', 'Coffee Break');
  await phone.tap('Add exercises');
  await phone.fillField('Search exercises', 'kettlebell');
  await saveScreenshot('picker-empty');
  for (const name of ['Jumping jacks', 'Side plank', 'Push-ups']) {
    await phone.fillField('Search exercises', name);
    await phone.tap(name, 'checkbox');
  }
  await saveScreenshot('picker');
  await phone.tap('About Push-ups');
  await saveScreenshot('exercise');
  await phone.tap('Back');
  await phone.tap('Add 3 exercises');
  await saveScreenshot('builder');
  await phone.tap('Save');
  await saveScreenshot('workouts-saved');
  await phone.tap('Options for Coffee Break');
  await phone.advanceTime(5);
  await saveScreenshot('workouts-menu');
}
