import { getNextUpdatedAt } from '@quickfire/domain';

/** The reads and writes that all synced tables share. A record is its `data` plus `id`. */
export function createRecordTable({ database, clock }, tableName) {
  async function listRecords(clauses = '', parameters = []) {
    const rows = await database.selectRows(
      `SELECT id, data FROM ${tableName} ${clauses}`,
      parameters,
    );
    return rows.map(({ id, data }) => ({ ...JSON.parse(data), id }));
  }

  async function findRecord(id) {
    const [record = null] = await listRecords('WHERE id = ?', [id]);
    return record;
  }

  /** Merges `fields` into the record, creating it if needed, and queues it for sync. */
  async function writeRecord(connection, { id, ...fields }) {
    const previousRow = await connection.getFirstAsync(
      `SELECT updated_at, data FROM ${tableName} WHERE id = ?`,
      [id],
    );
    const updatedAt = getNextUpdatedAt({
      previousUpdatedAt: previousRow?.updated_at,
      nowMs: clock.getNowMs(),
    });
    const data = previousRow ? { ...JSON.parse(previousRow.data), ...fields } : fields;
    await connection.runAsync(
      `INSERT INTO ${tableName} (id, updated_at, sync_state, data) VALUES (?, ?, 'pending', ?)
       ON CONFLICT DO UPDATE
       SET updated_at = excluded.updated_at, sync_state = 'pending', data = excluded.data`,
      [id, updatedAt, JSON.stringify(data)],
    );
  }

  function saveRecord(record) {
    return database.runTransaction((connection) => writeRecord(connection, record));
  }

  return { listRecords, findRecord, writeRecord, saveRecord };
}
