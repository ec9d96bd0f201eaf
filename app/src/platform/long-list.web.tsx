import { FlatList, type FlatListProps } from 'react-native';

/**
 * Not FlashList, whose recycled rows leave the page out of order for keyboards and screen readers.
 * Rows stay on the page, so that Back finds the list where it was.
 */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList disableVirtualization {...props} />;
}
