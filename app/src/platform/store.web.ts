import { createStore, get, promisifyRequest, setMany } from 'idb-keyval';
import type * as Phone from './store';

// IndexedDB, because a second tab cannot open a database that op-sqlite holds.
const entries = createStore('rental-reviews', 'entries');

const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uFFFF`);

export const store: typeof Phone.store = {
  get: (key) => get(key, entries),
  list: (prefix) =>
    entries('readonly', (table) => promisifyRequest(table.getAll(startingWith(prefix)))),
  set: (values) => setMany(Object.entries(values), entries),
  remove: (prefix) =>
    entries('readwrite', (table) => {
      table.delete(startingWith(prefix));
      return promisifyRequest(table.transaction);
    }),
};
