import { expect, test } from './support/fixtures.js';

test('acceptance check 9: after an accepted request, both leaderboards list the other member', async ({
  addMember,
  openPhone,
}) => {
  const [requester, addressee] = [await addMember(), await addMember()];
  const requesterPhone = await openPhone({ member: requester });
  await requesterPhone.openTab('Friends');
  await requesterPhone.tap('Add by username');
  await requesterPhone.fillField('Friend’s username', ` @${addressee.username.toUpperCase()}`);
  await requesterPhone.tap('Send request');
  await requesterPhone.getText('Request sent').waitFor();

  const addresseePhone = await openPhone({ member: addressee });
  await addresseePhone.openTab('Friends');
  await addresseePhone.tap(`Accept ${requester.username}`);
  await expect(
    addresseePhone.getControl(`Rank 1, ${requester.username}, 0 workouts`),
  ).toBeVisible();

  await requesterPhone.openTab('Today');
  await requesterPhone.openTab('Friends');
  await expect(
    requesterPhone.getControl(`Rank 1, ${addressee.username}, 0 workouts`),
  ).toBeVisible();
});
