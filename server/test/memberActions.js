// Each `member` is a result of TestApi's signIn.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { formatFakePurchaseToken } from '../../dev/server/fakePurchases.js';
import { createChange } from './syncChanges.js';

export function createPurchaseToken(expiresAt) {
  return formatFakePurchaseToken({ productId: 'monthly', expiresAt, inTrial: true });
}

export function purchaseMembership(member, expiresAt = '2027-01-13T15:00:00.000Z') {
  return member.request('PUT /me/entitlement', { purchaseToken: createPurchaseToken(expiresAt) });
}

export function postMessage(member, body, id = randomUUID()) {
  return member.request('POST /chat', { id, body });
}

export function pushChanges(member, changes) {
  return member.request('POST /sync', { changes });
}

export function pushCompletedSessions(member, localDates) {
  const changes = localDates.map((localDate) => createChange('session', { data: { localDate } }));
  return pushChanges(member, changes);
}

export function requestFriendship(requester, { username }) {
  return requester.request('POST /friends/requests', { username });
}

export async function createFriendship(requester, addressee, status = 'accepted') {
  const { body } = await requestFriendship(requester, addressee);
  await addressee.request(`PATCH /friends/requests/${body.id}`, { status });
  return body.id;
}

/** Returns a sharp pipeline. */
export function createImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'blue' } });
}

export function createAvatarForm(bytes, fieldName = 'avatar') {
  const form = new FormData();
  form.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'avatar.jpg');
  return form;
}

export function uploadAvatar(member, bytes, fieldName) {
  return member.request('PUT /me/avatar', createAvatarForm(bytes, fieldName));
}
