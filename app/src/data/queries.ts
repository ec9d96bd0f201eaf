import { useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { EndpointName, Page } from '@rental/domain';
import { call } from './call';
import { keyOf } from './query-client';
import type { Input, Output } from './request';

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

export const useApi = <Name extends EndpointName>(
  name: Name,
  input: Input<Name>,
  options?: Options<Output<Name>>,
) =>
  useQuery<Output<Name>>({
    queryKey: keyOf(name, input),
    queryFn: () => call(name, input),
    ...options,
  });

type ListName = {
  [Name in EndpointName]: Output<Name> extends Page<unknown> ? Name : never;
}[EndpointName];
type ItemOf<Name extends ListName> = Output<Name> extends Page<infer Item> ? Item : never;

/** A row whose rank changes between two pages comes in both. */
export function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [(item as { id?: unknown }).id ?? item, item])).values()];
}

/** An endless list. `data` is the items of all the pages so far, from `input.cursor` on. */
export const useApiPages = <Name extends ListName>(
  name: Name,
  input: Input<Name>,
  options?: { enabled?: boolean; staleTime?: number },
) =>
  useInfiniteQuery({
    queryKey: [...keyOf(name, input), 'pages'],
    queryFn: ({ pageParam }) =>
      call(name, { ...input, ...pageParam }) as Promise<Page<ItemOf<Name>>>,
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    select: itemsOf<ItemOf<Name>>,
    ...options,
  });
