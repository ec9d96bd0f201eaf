import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** FlashList would follow its old first row among new results, and so scroll while someone types. */
const STAY_PUT = { disabled: true };

export function LongList<Item>(props: FlashListProps<Item>) {
  return <FlashList maintainVisibleContentPosition={STAY_PUT} {...props} />;
}
