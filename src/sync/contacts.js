import {
  MAX_DAILY_MATCH_HASH_COUNT,
  MAX_MATCH_BATCH_SIZE,
  normalizePhoneNumber,
  parseEmail,
} from '@quickfire/domain';

const CONTACT_PAGE_SIZE = 500;
// Each hash is one native call, on a queue that speech shares.
const HASH_BATCH_SIZE = 200;

function splitIntoBatches(values, batchSize) {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, index) =>
    values.slice(index * batchSize, (index + 1) * batchSize),
  );
}

async function readContactIdentifiers({ contacts, locale }) {
  const regionCode = locale.getRegionCode();
  const identifiers = [];
  for (let offset = 0; ; offset += CONTACT_PAGE_SIZE) {
    const page = await contacts.readPage({ offset, limit: CONTACT_PAGE_SIZE });
    for (const { emails, phoneNumbers } of page) {
      identifiers.push(
        ...emails.map((text) => parseEmail(text).email),
        ...phoneNumbers.map((text) => normalizePhoneNumber(text, regionCode)),
      );
    }
    if (page.length < CONTACT_PAGE_SIZE) return [...new Set(identifiers.filter(Boolean))];
  }
}

/**
 * Returns the `users` who are in the phone's contacts. Only SHA-256 hashes leave the phone.
 * `isTruncated` is true if the daily limit left some out. `onProgress` receives 0 to 1.
 */
export async function matchContacts({ api, services, onProgress }) {
  const allIdentifiers = await readContactIdentifiers(services);
  const identifiers = allIdentifiers.slice(0, MAX_DAILY_MATCH_HASH_COUNT);
  const usersById = new Map();
  let hashedCount = 0;

  for (const requestBatch of splitIntoBatches(identifiers, MAX_MATCH_BATCH_SIZE)) {
    const hashes = [];
    for (const batch of splitIntoBatches(requestBatch, HASH_BATCH_SIZE)) {
      hashes.push(...(await Promise.all(batch.map((text) => services.crypto.hashSha256(text)))));
      hashedCount += batch.length;
      onProgress(hashedCount / identifiers.length);
    }
    const { users } = await api.friends.matchHashes(hashes);
    users.forEach((user) => usersById.set(user.id, user));
  }
  return {
    users: [...usersById.values()],
    isTruncated: identifiers.length < allIdentifiers.length,
  };
}
