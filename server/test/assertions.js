import assert from 'node:assert/strict';

export function assertError(response, expectedStatus, expectedCode) {
  assert.deepEqual([response.status, response.body.code], [expectedStatus, expectedCode]);
}

/** Sends `requestCount` requests at once and returns the number of responses per status. */
export async function countParallelStatuses(requestCount, sendRequest) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export async function assertNotStored(storage, text) {
  const dump = JSON.stringify(await storage.dumpTables());
  assert.ok(!dump.includes(text), `Storage contains ${text}`);
}
