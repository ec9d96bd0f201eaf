import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { EndpointName, Page } from '@rental/domain';
import { call } from './call';
import { KEPT_ON_DEVICE, withDeviceCopy } from './device-cache';
import { isUnreachable } from './failure';
import { keyOf, queryClient, useAccountKeys } from './query-client';
import type { Input, Output } from './request';

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

const persisterOf = (name: EndpointName) =>
  KEPT_ON_DEVICE.includes(name) ? withDeviceCopy : undefined;

export const queryOf = <Name extends EndpointName>(name: Name, input: Input<Name>) => ({
  queryKey: keyOf(name, input),
  queryFn: () => call(name, input),
  persister: persisterOf(name),
});

/** Asks the server once, and settles for an earlier reply if it cannot be reached. */
export async function readApi<Name extends EndpointName>(name: Name, input: Input<Name>) {
  const query = queryOf(name, input);
  try {
    return await queryClient.fetchQuery<Output<Name>>({ ...query, staleTime: 0 });
  } catch (error) {
    const earlier = queryClient.getQueryData<Output<Name>>(query.queryKey);
    if (earlier === undefined || !isUnreachable(error)) throw error;
    return earlier;
  }
}

export const prefetchApi = <Name extends EndpointName>(name: Name, input: Input<Name>) =>
  void queryClient.prefetchQuery<Output<Name>>({ ...queryOf(name, input), staleTime: 0 });

export function useApi<Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: Options<Output<Name>>,
) {
  useAccountKeys();
  return useQuery<Output<Name>>({ ...queryOf(name, input), ...options });
}

type ListName = {
  [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
type ItemOf<Name extends ListName> = Output<Name> extends Page<infer Item> ? Item : never;

/** A row whose rank changes between two pages comes in both. */
export function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [(item as { id?: unknown }).id ?? item, item])).values()];
}

export function pagesQueryOf<Name extends ListName>(name: Name, input: Input<Name>) {
  type Reply = Output<Name> & Page<ItemOf<Name>>;
  return {
    queryKey: [...keyOf(name, input), 'pages'] as QueryKey,
    async queryFn({ pageParam }: { pageParam: { cursor?: string } }) {
      const pageAt = (from: object) => call(name, { ...input, ...from }) as Promise<Reply>;
      let page = await pageAt(pageParam);
      // A search may run out of candidates before it has found anything.
      while (page.items.length === 0 && page.nextCursor)
        page = await pageAt({ cursor: page.nextCursor });
      return page;
    },
    // A map's area tells where someone is.
    persister: 'bbox' in input ? undefined : persisterOf(name),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }: Page<unknown>) =>
      nextCursor ? { cursor: nextCursor } : null,
  };
}

export const readApiPages = <Name extends ListName>(name: Name, input: Input<Name>) =>
  queryClient.fetchInfiniteQuery<Page<unknown>, Error, unknown, QueryKey, { cursor?: string }>(
    pagesQueryOf(name, input),
  );

/** An endless list. `data` is the items of all the pages so far, from `input.cursor` on. */
export function useApiPages<Name extends ListName>(
  name: Name,
  input: Input<Name>,
  options?: { enabled?: boolean; staleTime?: number },
) {
  useAccountKeys();
  return useInfiniteQuery<Page<ItemOf<Name>>, Error, ItemOf<Name>[], QueryKey, { cursor?: string }>(
    {
      ...pagesQueryOf(name, input),
      select: itemsOf<ItemOf<Name>>,
      ...options,
    },
  );
}
