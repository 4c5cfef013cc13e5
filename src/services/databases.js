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
  return {
    open: (name) => openDatabaseAsync(name),

    /** Removes the files of `name`, which must be closed or absent. */
    async delete(name) {
      await prepareForDeletion(name);
      await deleteDatabaseAsync(name);
    },
  };
}
