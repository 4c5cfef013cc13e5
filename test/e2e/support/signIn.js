import { fetchSignInCode } from '../../../dev/server/sample/members.js';

export async function signInByEmail(phone, email) {
  await phone.fillField('Your e-mail', email);
  await phone.tap('Send my code');
  await phone.getControl('Check your e-mail', 'heading').waitFor();
  await phone.fillField('6-digit code', await fetchSignInCode(phone.urls.apiUrl, email));
}

/** Chooses strength and beginner. */
export async function completeOnboarding(phone) {
  await phone.tap(/^Get strong/, 'radio');
  await phone.tap('Continue');
  await phone.tap(/^Beginner/, 'radio');
  await phone.tap('Continue');
  await phone.tap('Let’s go');
}
