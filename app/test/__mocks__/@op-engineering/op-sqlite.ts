/** op-sqlite's API over a real SQLite, compiled to WebAssembly. */
const db = new globalThis.sqlite.oo1.DB(':memory:');

const executeSync = (sql, parameters) => ({ rows: db.selectObjects(sql, parameters) });

export const open = () => ({
  executeSync,
  execute: async (sql, parameters) => executeSync(sql, parameters),
  executeBatch: async (commands) =>
    db.transaction(() => commands.forEach((command) => executeSync(...command))),
});
