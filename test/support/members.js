import { randomBytes } from 'node:crypto';
import { createMember } from '../../dev/server/sample/members';

export { createFriendship, requestFriendship } from '../../dev/server/sample/members';

/** All tests share one server, so each username gets a random suffix. */
export function createUsername() {
  return `member_${randomBytes(5).toString('hex')}`;
}

/**
 * Creates an onboarded member on the test server. `options` are those of createMember. For an
 * existing `username`, it signs that member in again, as another phone would.
 */
export async function createTestMember({
  username = createUsername(),
  workouts = [],
  plans = [],
  ...options
} = {}) {
  const member = await createMember(process.env.TEST_API_URL, { username, ...options });
  await member.pushRecords('workout', workouts);
  await member.pushRecords('plan', plans);
  return { ...member, id: member.credentials.user.id, email: `${username}@example.com` };
}

export async function listServerRecords(member, type) {
  const { changes } = await member.sendRequest('GET', '/sync');
  return changes.filter((change) => change.type === type).map(({ id, data }) => ({ ...data, id }));
}

export async function listServerMessageBodies(member) {
  const { messages } = await member.sendRequest('GET', '/chat');
  return messages.map(({ body }) => body);
}

export async function postTrainerReplies(member, bodies) {
  for (const body of bodies) {
    await member.sendRequest('POST', '/test/trainer-replies', { userId: member.id, body });
  }
}

export function revokeToken(member) {
  return member.sendRequest('POST', '/auth/logout', {});
}

export async function fetchSignInCode(email) {
  const response = await fetch(`${process.env.TEST_API_URL}/dev/code?email=${email}`);
  return (await response.json()).code;
}
