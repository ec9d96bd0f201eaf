import { QueryClient } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { useSyncExternalStore } from 'react';
import { MINUTE, ROUTES, SECOND, type EndpointName } from '@rental/domain';
import { servedPage } from '../platform/served-page';
import { isUnreachable } from './failure';
import { session } from './session';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      networkMode: 'always',
      staleTime: MINUTE,
      refetchOnReconnect: true,
      // No event tells that a weak signal or a restarting server is back.
      refetchInterval: ({ state }) => isUnreachable(state.error) && 15 * SECOND,
    },
    mutations: { networkMode: 'always' },
  },
});

// As stale: the page may come from the browser's history, and only a fetch leaves an offline copy.
for (const [key, data] of servedPage?.queries ?? [])
  queryClient.setQueryData(key, data, { updatedAt: 0 });

/** Every query's key starts with whose data it is: an account's id, or this. */
export const PUBLIC = 'public';

export const keyOf = (name: EndpointName, input: object) =>
  [ROUTES[name].access === 'public' ? PUBLIC : session.user?.id, name, input] as const;

const accountId = () => session.user?.id;
const onAccountChange = (notify: () => void) => reaction(accountId, notify);

/** Renders again for another account, or a screen would keep the last one's keys, and so its data. */
export const useAccountKeys = () =>
  void useSyncExternalStore(onAccountChange, accountId, accountId);

reaction(accountId, (_id, previousId) => {
  if (previousId) queryClient.removeQueries({ queryKey: [previousId] });
});
