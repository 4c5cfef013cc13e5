// Creates and reads members through a dev server's HTTP API.
import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_SYNC_BATCH_SIZE, MS_PER_DAY } from '@quickfire/domain';
import { formatFakePurchaseToken } from '../fakePurchases.js';
import { buildProfile } from './records.js';

const MEMBERSHIP_DAY_COUNT = 35;

async function sendJson({ apiUrl, token }, method, path, body) {
  const response = await fetch(apiUrl + path, {
    method,
    headers: {
      authorization: `Bearer ${token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Tests share a server, so each username gets a random suffix. */
export function createUsername() {
  return `member_${randomBytes(5).toString('hex')}`;
}

/** Returns an onboarded member: `{ credentials, username, sendRequest, pushRecords }`. */
export async function createMember(apiUrl, { username, profile, sessions = [], isSubscriber }) {
  const { token, user } = await sendJson({ apiUrl }, 'POST', '/dev/login', {
    email: `${username}@example.com`,
  });
  const sendRequest = (...request) => sendJson({ apiUrl, token }, ...request);

  async function pushRecords(type, records) {
    const updatedAt = new Date().toISOString();
    const changes = records.map(({ id = randomUUID(), ...data }) => ({
      type,
      id,
      updatedAt,
      data,
    }));
    while (changes.length > 0) {
      const { rejected } = await sendRequest('POST', '/sync', {
        changes: changes.splice(0, MAX_SYNC_BATCH_SIZE),
      });
      if (rejected.length > 0) throw new Error(`Sample ${type} rejected: ${rejected[0].message}`);
    }
  }

  await sendRequest('PATCH', '/me', { username });
  await pushRecords('profile', [{ id: user.id, ...buildProfile(profile) }]);
  await pushRecords('session', sessions);
  if (isSubscriber) {
    const expiresAt = new Date(Date.now() + MEMBERSHIP_DAY_COUNT * MS_PER_DAY).toISOString();
    const purchaseToken = formatFakePurchaseToken({
      productId: 'plus.monthly',
      expiresAt,
      inTrial: false,
    });
    await sendRequest('PUT', '/me/entitlement', { purchaseToken });
  }
  return {
    credentials: { token, user: { ...user, username }, isOnboarded: true },
    username,
    sendRequest,
    pushRecords,
  };
}

export function requestFriendship(requester, { username }) {
  return requester.sendRequest('POST', '/friends/requests', { username });
}

export async function createFriendship(requester, addressee) {
  const { id } = await requestFriendship(requester, addressee);
  await addressee.sendRequest('PATCH', `/friends/requests/${id}`, { status: 'accepted' });
}

export async function listServerRecords(member, type) {
  const { changes } = await member.sendRequest('GET', '/sync');
  return changes.filter((change) => change.type === type).map(({ id, data }) => ({ ...data, id }));
}

export async function fetchSignInCode(apiUrl, email) {
  const response = await fetch(`${apiUrl}/dev/code?${new URLSearchParams({ email })}`);
  return (await response.json()).code;
}
