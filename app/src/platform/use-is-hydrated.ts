import { useSyncExternalStore } from 'react';

const neverChanges = () => () => {};

/** False on the server, and in the one render with which a browser takes its page over. */
export const useIsHydrated = (): boolean =>
  useSyncExternalStore(
    neverChanges,
    () => true,
    () => false,
  );
