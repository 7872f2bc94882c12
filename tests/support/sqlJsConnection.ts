import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** An in-memory SQLite database behind the interface of expo-sqlite. */
export async function createSqlJsConnection(fileBytes = undefined) {
  const sqlite = new (await sqlJsPromise).Database(fileBytes);
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
