import { MAX_SYNC_BATCH_SIZE } from '@quickfire/domain';

async function pushPendingChanges({ api, storage, applyChanges }) {
  let changes = await storage.changes.listPendingChanges(MAX_SYNC_BATCH_SIZE);
  while (changes.length > 0) {
    const { rejected, conflicts } = await api.sync.pushChanges(changes);
    const isRejected = (change) =>
      rejected.some(({ type, id }) => type === change.type && id === change.id);
    // Conflicts come first: a losing record that was only marked 'synced' would never be corrected.
    await applyChanges(conflicts);
    await storage.changes.setSyncState(changes.filter(isRejected), 'rejected');
    await storage.changes.setSyncState(
      changes.filter((change) => !isRejected(change)),
      'synced',
    );
    changes = await storage.changes.listPendingChanges(MAX_SYNC_BATCH_SIZE);
  }
}

async function pullServerChanges({ api, storage, applyChanges }) {
  let page;
  do {
    page = await api.sync.pullChanges(await storage.deviceValues.getValue('syncCursor'));
    await applyChanges(page.changes);
    await storage.deviceValues.setValue('syncCursor', page.cursor);
  } while (page.hasMore);
}

/**
 * Pushes, then pulls. Every step is idempotent, so a run can stop anywhere and be repeated.
 * `onChangesApplied` is called once if the server sent any change, also when the run then fails.
 */
export async function syncRecords({ api, storage, onChangesApplied }) {
  let hasAppliedChanges = false;

  async function applyChanges(changes) {
    if (changes.length === 0) return;
    await storage.changes.applyServerChanges(changes);
    hasAppliedChanges = true;
  }

  try {
    await pushPendingChanges({ api, storage, applyChanges });
    await pullServerChanges({ api, storage, applyChanges });
  } finally {
    if (hasAppliedChanges) await onChangesApplied();
  }
}
