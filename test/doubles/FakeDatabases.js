import { openTestDatabase } from '../openTestDatabase';

const METHOD_NAMES = [
  'execAsync',
  'getAllAsync',
  'getFirstAsync',
  'runAsync',
  'withTransactionAsync',
];

/** Real SQLite databases in memory. Like files, they outlive their connections. */
export class FakeDatabases {
  isDiskFull = false;
  #databasesByName = new Map();
  #openConnections = new Set();

  async open(name) {
    if (!this.#databasesByName.has(name)) this.#databasesByName.set(name, await openTestDatabase());
    const database = this.#databasesByName.get(name);
    const connection = { closeAsync: async () => this.#openConnections.delete(connection) };
    for (const methodName of METHOD_NAMES) {
      connection[methodName] = async (...args) => {
        if (!this.#openConnections.has(connection)) throw new Error(`${name} is closed`);
        if (this.isDiskFull && methodName === 'runAsync') throw new Error('SQLITE_FULL');
        return database[methodName](...args);
      };
    }
    this.#openConnections.add(connection);
    return connection;
  }

  async delete(name) {
    await this.#databasesByName.get(name)?.closeAsync();
    this.#databasesByName.delete(name);
  }

  listNames() {
    return [...this.#databasesByName.keys()];
  }

  /** Makes every later statement on an open connection fail, as after a kill of the process. */
  dropConnections() {
    this.#openConnections.clear();
  }
}
