import { MAX_DAILY_MATCH_HASH_COUNT, MAX_MATCH_BATCH_SIZE } from '@quickfire/domain';
import { computeSha256 } from '../../test/doubles/createTestServices';
import { createTestMember } from '../../test/support/members';
import { openPhone } from '../../test/support/openPhone';
import { matchContacts } from './contacts';

let phone;

function buildEmailContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    emails: [`contact${index}@example.com`],
    phoneNumbers: [],
  }));
}

function matchEntries(entries, onProgress = () => {}) {
  phone.services.contacts.entries = entries;
  return matchContacts({ ...phone, onProgress });
}

const listMatchBodies = () => phone.services.network.listRequestBodies('POST /friends/match');

beforeEach(async () => {
  phone = await openPhone(await createTestMember());
});

test('sends only the SHA-256 hashes of distinct, normalized, possible identifiers', async () => {
  await matchEntries([
    { emails: [' Name@Example.COM ', 'no address'], phoneNumbers: ['07400 123456', '911'] },
    { emails: ['name@example.com'], phoneNumbers: ['+44 (0)7400 123456'] },
  ]);
  expect(listMatchBodies()).toEqual([
    { hashes: ['name@example.com', '+447400123456'].map(computeSha256) },
  ]);
});

test('sends no request for an empty address book', async () => {
  expect(await matchEntries([])).toEqual({ users: [], isTruncated: false });
  expect(listMatchBodies()).toEqual([]);
});

test('finds a member after several pages of contacts and a full request', async () => {
  const friend = await createTestMember();
  const { users } = await matchEntries([
    ...buildEmailContacts(MAX_MATCH_BATCH_SIZE),
    { emails: [friend.email], phoneNumbers: [] },
  ]);
  expect(users).toMatchObject([{ username: friend.username }]);
});

test('reports rising progress that ends at 1', async () => {
  const fractions = [];
  await matchEntries(buildEmailContacts(500), (fraction) => fractions.push(fraction));
  expect(fractions).toEqual([0.4, 0.8, 1]);
});

test('sends at most the daily limit and reports the truncation', async () => {
  const { isTruncated } = await matchEntries(buildEmailContacts(MAX_DAILY_MATCH_HASH_COUNT + 1));
  expect(isTruncated).toBe(true);
  expect(listMatchBodies().flatMap(({ hashes }) => hashes)).toHaveLength(
    MAX_DAILY_MATCH_HASH_COUNT,
  );
});
