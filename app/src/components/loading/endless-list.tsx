import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '../../platform/long-list';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/states';
import { SPACE } from '../../ui/tokens';
import { LoadFailure } from './loaded';
import { useAction } from '../actions/use-action';

/** The part of `useApiPages`' result that a list needs. */
export interface Pages<Item> {
  data: Item[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => unknown;
  refetch: () => Promise<unknown>;
}

interface Props<Item> {
  pages: Pages<Item>;
  header: ReactNode;
  /** Shown only when the server said that there is nothing. */
  empty: ReactNode;
  renderItem: (item: Item, index: number) => ReactElement;
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACE.l },
  row: { paddingBottom: SPACE.m },
});

export function EndlessList<Item extends { id: string }>({
  pages,
  header,
  empty,
  renderItem,
}: Props<Item>) {
  const refresh = useAction(() => pages.refetch());
  const loadMore = () => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: true }));

  function ending() {
    if (pages.data && !pages.hasNextPage) return pages.data.length === 0 ? empty : null;
    if (pages.error && !pages.isFetching)
      return <LoadFailure error={pages.error} onRetry={pages.data ? loadMore : refresh.run} />;
    return <Skeleton cards={pages.data ? 1 : 4} />;
  }

  return (
    <LongList
      data={pages.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column style={styles.row}>{renderItem(item, index)}</Column>
      )}
      ListHeaderComponent={
        header ? (
          <Column gap="l" style={styles.row}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={<Column>{ending()}</Column>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      onEndReached={pages.error ? undefined : loadMore}
      onEndReachedThreshold={1}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
    />
  );
}
