import { readdirSync } from 'node:fs';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { store } from '../../src/platform/store';

/** The names of all files on the phone, the cache folder's too, less the empty mark of an install. */
export const filesOnPhone = () =>
  [...readdirSync(globalThis.phoneFolder, { recursive: true, withFileTypes: true })]
    .filter((entry) => entry.isFile() && entry.name !== 'installed')
    .map(({ name }) => name);

export const leftOnPhone = async () => [...(await store.list('drafts/')), ...filesOnPhone()];

/** Leaves the app and comes back, as also happens around each of the system's questions. */
export const returnToApp = () =>
  act(async () => {
    for (const state of ['background', 'active'])
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === 'change') listener(state);
  });
