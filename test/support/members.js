import { createMember, createUsername } from '../../dev/server/sample/members';

export {
  createFriendship,
  createUsername,
  fetchSignInCode,
  listServerRecords,
  requestFriendship,
} from '../../dev/server/sample/members';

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
