import { notifyManager, onlineManager, type QueryFilters } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isUnreachable } from './failure';
import { queryClient } from './query-client';

/** Queries on screen that show an earlier reply, because the server did not answer. */
const OUT_OF_DATE: QueryFilters = {
  predicate: (query) =>
    isUnreachable(query.state.error) && query.state.data !== undefined && query.isActive(),
};

function subscribe(onChange: () => void) {
  // Deferred, because the cache also changes while other components render.
  const notify = notifyManager.batchCalls(onChange);
  const stops = [onlineManager.subscribe(notify), queryClient.getQueryCache().subscribe(notify)];
  return () => stops.forEach((stop) => stop());
}

const isOffline = () =>
  !onlineManager.isOnline() || queryClient.getQueryCache().findAll(OUT_OF_DATE).length > 0;

export const useOffline = (): boolean => useSyncExternalStore(subscribe, isOffline, () => false);
