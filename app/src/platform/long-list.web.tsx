import { FlatList, type FlatListProps } from 'react-native';

/** Not FlashList, whose recycled rows leave the page out of order for keyboards and screen readers. */
export function LongList<Item>(props: FlatListProps<Item>) {
  return <FlatList windowSize={7} {...props} />;
}
