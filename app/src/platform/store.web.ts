import { createStore, get, promisifyRequest, setMany } from 'idb-keyval';
import type * as Phone from './store';

// IndexedDB, because a second tab cannot open a database that op-sqlite holds.
const entries = createStore('rental-reviews', 'entries');

const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);

// Each is async, because a browser that blocks site data throws before there is a promise.
export const store: typeof Phone.store = {
  get: async (key) => get(key, entries),
  list: async (prefix) =>
    entries('readonly', (table) => promisifyRequest(table.getAll(startingWith(prefix)))),
  set: async (values) => setMany(Object.entries(values), entries),
  remove: async (prefix) =>
    entries('readwrite', (table) => {
      table.delete(startingWith(prefix));
      return promisifyRequest(table.transaction);
    }),
};
