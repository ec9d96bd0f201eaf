import { Platform } from 'react-native';

/** op-sqlite's API over a real SQLite, compiled to WebAssembly. */
const db = new globalThis.sqlite.oo1.DB(':memory:');

const executeSync = (sql, parameters) => ({ rows: db.selectObjects(sql, parameters) });

export const IOS_DOCUMENT_PATH = Platform.OS === 'ios' ? '/Documents' : null;

export const open = jest.fn(() => ({
  executeSync,
  execute: async (sql, parameters) => executeSync(sql, parameters),
  /** Like the real one it starts a moment later, so a plain statement can overtake it. */
  async executeBatch(commands) {
    await new Promise(setImmediate);
    db.transaction(() => commands.forEach((command) => executeSync(...command)));
  },
}));
