/** An in-memory table. Reads return shallow copies, so a later update does not alter them. */
export class Table {
  #rowsByKey = new Map();

  get(key) {
    const row = this.#rowsByKey.get(key);
    return row ? { ...row } : null;
  }

  /** Returns the matching rows in insertion order. */
  filter(predicate) {
    return [...this.#rowsByKey.values()].filter(predicate).map((row) => ({ ...row }));
  }

  listRows() {
    return this.filter(() => true);
  }

  find(predicate) {
    return this.filter(predicate)[0] ?? null;
  }

  set(key, row) {
    this.#rowsByKey.set(key, { ...row });
  }

  update(key, fields) {
    if (this.#rowsByKey.has(key)) Object.assign(this.#rowsByKey.get(key), fields);
  }

  delete(key) {
    this.#rowsByKey.delete(key);
  }

  deleteWhere(predicate) {
    for (const [key, row] of this.#rowsByKey) {
      if (predicate(row)) this.#rowsByKey.delete(key);
    }
  }
}
