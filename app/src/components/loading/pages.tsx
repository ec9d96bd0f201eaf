import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { LoadFailure, Loaded } from './loaded';

/** The part of `useApiPages`' result that a list needs. */
export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  refetch: () => Promise<unknown>;
}

export interface PagesProps<Item> {
  pages: Pages<Item>;
  /** Shown only when the server said that there is nothing. */
  empty: ReactNode;
  renderItem: (item: Item, index: number) => ReactElement;
}

export const loadMore = (pages: Pages<unknown>) =>
  void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: true }));

/** A list that is one part of a scrolling page, and so grows only when asked. */
export function PagedList<Item extends { id: string }>({
  pages,
  empty,
  renderItem,
}: PagesProps<Item>) {
  const { t } = useTranslation();
  const { error, hasNextPage, isFetching } = pages;
  const more = () => loadMore(pages);
  const ending =
    error && !isFetching ? (
      <LoadFailure error={error} onRetry={more} />
    ) : (
      <Button kind="secondary" label={t('common.showMore')} busy={isFetching} onPress={more} />
    );
  return (
    <Loaded query={pages}>
      {(items) => (
        <Stack>
          {items.map((item, index) => (
            <Fragment key={item.id}>{renderItem(item, index)}</Fragment>
          ))}
          {items.length === 0 && empty}
          {hasNextPage && ending}
        </Stack>
      )}
    </Loaded>
  );
}
