import { fetchSignInCode } from '../../../dev/server/sample/members.js';

const TRAINER_EMAIL = 'trainer@example.com';

/** Signs in to the trainer console on `page`, and answers the thread of `username`. */
export async function replyAsTrainer(page, { apiUrl, username, body }) {
  await page.goto(`${apiUrl}/trainer`);
  await page.getByLabel('E-mail').fill(TRAINER_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').waitFor();
  await page.getByLabel('Code').fill(await fetchSignInCode(apiUrl, TRAINER_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('link', { name: username }).click();
  await page.getByLabel('Your reply').fill(body);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await page.getByRole('listitem').getByText(body).waitFor();
}
