import initSqlJs from 'sql.js';

/** A real SQLite database in memory, optionally opened from a file's bytes. */
export async function sqlite(bytes) {
  const database = new (await initSqlJs()).Database(bytes);
  return {
    bytes: () => Buffer.from(database.export()),
    exec: async (script) => void database.exec(script),
    async query(statement, values) {
      const [result] = database.exec(statement, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(row.map((value, at) => [result.columns[at], value])),
      );
    },
  };
}
