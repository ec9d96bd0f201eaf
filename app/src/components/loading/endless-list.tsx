import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { LongList, type LongListRef } from '../../platform/long-list';
import { useIsHydrated } from '../../platform/use-is-hydrated';
import { Column } from '../../ui/layout';
import { Skeleton } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { useAction } from '../actions/use-action';
import { LoadFailure } from './loaded';
import { loadMore, type PagesProps } from './pages';

export interface ListHandle {
  scrollToTop: () => void;
}

export interface ListProps {
  ref?: Ref<ListHandle>;
  /** Runs from edge to edge, above the header. */
  hero?: ReactNode;
  header: ReactNode;
  /** What the list answers. Another question starts at the top. */
  question?: string;
  /** How many rows fill the first screen, where that is fewer than usual. */
  firstRows?: number;
  /** What can be offered when not even the first page loads. */
  afterFailure?: ReactNode;
  onScroll?: (offset: number) => void;
}

const styles = StyleSheet.create({
  margin: { height: SPACE.l },
  row: { paddingBottom: SPACE.m },
});

type RowProps<Item> = Pick<PagesProps<Item>, 'renderItem'> & { item: Item; index: number };

/** Stays as it is while the list scrolls, or goes behind another screen. */
function ItemRow<Item>({ item, index, renderItem }: RowProps<Item>) {
  return useMemo(
    () => <Column style={styles.row}>{renderItem(item, index)}</Column>,
    [item, index, renderItem],
  );
}

/** A served page cannot grow until its script arrives, so it has a few screens' worth. */
function useStartingRows(firstRows: number | undefined) {
  const served = useIsWide() ? 10 : 6;
  return useState(useIsHydrated() ? firstRows : served)[0];
}

export function EndlessList<Item extends { id: string }>(props: ListProps & PagesProps<Item>) {
  const { ref, pages, hero, header, empty, renderItem, question, firstRows, onScroll } = props;
  const startingRows = useStartingRows(firstRows);
  const focused = useIsFocused();
  const refresh = useAction(() => pages.refetch());
  const more = () => loadMore(pages);

  const list = useRef<LongListRef<Item>>(null);
  const scrollToTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ scrollToTop }));

  // A list behind another screen can neither scroll nor tell where its end is.
  const shownQuestion = useRef(question);
  useEffect(() => {
    if (!focused || shownQuestion.current === question) return;
    shownQuestion.current = question;
    scrollToTop();
  });

  const awaited = (retry: () => void, cards: number) =>
    pages.error && !pages.isFetching ? (
      <LoadFailure error={pages.error} onRetry={retry} />
    ) : (
      <Skeleton cards={cards} />
    );

  return (
    <LongList
      ref={list}
      data={pages.data}
      firstRows={startingRows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ItemRow item={item} index={index} renderItem={renderItem} />
      )}
      ListHeaderComponent={
        <>
          {hero ?? <View style={styles.margin} />}
          {header ? (
            <Column gap="l" style={styles.row}>
              {header}
            </Column>
          ) : null}
        </>
      }
      // The first rows replace the skeleton. Were it the footer, they would push it down the page.
      ListEmptyComponent={
        <Column style={styles.row}>
          {pages.data ? empty : awaited(refresh.run, firstRows ?? 4)}
          {!pages.data && Boolean(pages.error) && props.afterFailure}
        </Column>
      }
      ListFooterComponent={
        pages.data && pages.hasNextPage ? (
          <Column style={styles.row}>{awaited(more, 1)}</Column>
        ) : null
      }
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
      onEndReached={focused && pages.data && !pages.error ? more : undefined}
      onEndReachedThreshold={1}
      refreshing={refresh.busy}
      onRefresh={refresh.run}
    />
  );
}
