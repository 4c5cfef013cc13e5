/** JSON values that stay on this phone, such as the running session and the sync cursor. */
export function createDeviceValueRepository({ database }) {
  return {
    async getValue(key) {
      const [row] = await database.selectRows('SELECT value FROM device_values WHERE key = ?', [
        key,
      ]);
      return row ? JSON.parse(row.value) : null;
    },
    setValue: (key, value) =>
      database.runStatement(
        'INSERT INTO device_values VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
        [key, JSON.stringify(value)],
      ),
  };
}
