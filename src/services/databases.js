import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

// deleteDatabaseAsync removes only the main file, and rejects if it is absent. Opening the database
// creates that file, and leaving WAL mode removes the write-ahead log.
async function prepareForDeletion(name) {
  const database = await openDatabaseAsync(name);
  try {
    await database.execAsync('PRAGMA journal_mode = DELETE');
  } finally {
    await database.closeAsync();
  }
}

export function createDatabases() {
  const connectionsByName = new Map();

  async function closeConnections(name) {
    const connections = connectionsByName.get(name) ?? [];
    connectionsByName.delete(name);
    for (const connection of connections) {
      // closeAsync rejects if the caller has already closed the connection.
      await connection.closeAsync().catch(() => {});
    }
  }

  return {
    async open(name) {
      const connection = await openDatabaseAsync(name);
      connectionsByName.set(name, [...(connectionsByName.get(name) ?? []), connection]);
      return connection;
    },

    /** Closes any open connection to `name` and removes its files. The database may be absent. */
    async delete(name) {
      await closeConnections(name);
      await prepareForDeletion(name);
      await deleteDatabaseAsync(name);
    },
  };
}
