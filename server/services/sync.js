import { MAX_SYNC_BATCH_SIZE, isClientVersionNewer } from '@quickfire/domain';
import { parseSyncChange } from '../schemas/syncChange.js';
import { runUserTransaction } from './transactions.js';

const getChangeKey = ({ type, id }) => `${type}:${id}`;

function presentChange({ type, id, updatedAt, data }) {
  return { type, id, updatedAt: updatedAt.toISOString(), data };
}

function isNewerChange(change, existingChange) {
  if (!existingChange) return true;
  return isClientVersionNewer({
    clientUpdatedAt: change.updatedAt,
    serverUpdatedAt: existingChange.updatedAt,
  });
}

/** Returns the newest valid change of each record in `inputs`, and the rejected inputs. */
function parseChanges(inputs, userId) {
  const changesByKey = new Map();
  const rejected = [];
  for (const input of inputs) {
    const { change, error } = parseSyncChange(input, userId);
    if (error) {
      rejected.push({ type: input.type, id: input.id, message: error });
    } else if (isNewerChange(change, changesByKey.get(getChangeKey(change)))) {
      changesByKey.set(getChangeKey(change), change);
    }
  }
  return { changes: [...changesByKey.values()], rejected };
}

/** Stores the changes that win, and returns the stored version of each one that loses. */
async function storeChanges({ syncRecords, users }, user, changes) {
  const ids = changes.map(({ id }) => id);
  const storedChanges = (await syncRecords.listByIds(user.id, ids)).map(presentChange);
  const storedChangesByKey = new Map(storedChanges.map((change) => [getChangeKey(change), change]));
  const records = [];
  const conflicts = [];
  let sequence = user.syncSequence;
  for (const change of changes) {
    const storedChange = storedChangesByKey.get(getChangeKey(change));
    if (isNewerChange(change, storedChange)) {
      sequence += 1;
      records.push({ ...change, sequence });
    } else {
      conflicts.push(storedChange);
    }
  }
  if (records.length > 0) {
    await syncRecords.upsertMany(user.id, records);
    await users.updateSyncSequence(user.id, sequence);
  }
  return conflicts;
}

export function createSyncService({ repositories }) {
  async function pullChanges(user, since) {
    // Authentication has already read syncSequence, so an up-to-date phone costs no further query.
    if (since === user.syncSequence) return { changes: [], cursor: since, hasMore: false };
    // A cursor is ahead of the server after a backup was restored. That phone pulls everything.
    const sequence = since > user.syncSequence ? 0 : since;
    const records = await repositories.syncRecords.listAfterSequence({
      userId: user.id,
      sequence,
      limit: MAX_SYNC_BATCH_SIZE + 1,
    });
    const page = records.slice(0, MAX_SYNC_BATCH_SIZE);
    return {
      changes: page.map(presentChange),
      cursor: page.at(-1)?.sequence ?? sequence,
      hasMore: records.length > page.length,
    };
  }

  async function pushChanges(userId, inputs) {
    const { changes, rejected } = parseChanges(inputs, userId);
    const conflicts = await runUserTransaction(repositories, { userId }, (transaction, user) =>
      storeChanges(transaction, user, changes),
    );
    return { rejected, conflicts };
  }

  return { pullChanges, pushChanges };
}
