import { QueryClient } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { api, MINUTE, SECOND, type EndpointName } from '@rental/domain';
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

/** Every query's key starts with whose data it is: an account's id, or this. */
export const PUBLIC = 'public';

export const keyOf = (name: EndpointName, input: object) =>
  [api[name].access === 'public' ? PUBLIC : session.user?.id, name, input] as const;

/** Fetches again what these endpoints gave, or everything if none is named. */
export const refetch = (...names: EndpointName[]) =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => names.length === 0 || names.includes(queryKey[1] as EndpointName),
  });

reaction(
  () => session.user?.id,
  (_id, previousId) => {
    if (previousId) queryClient.removeQueries({ queryKey: [previousId] });
  },
);
