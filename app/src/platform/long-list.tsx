import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

export type LongListRef<Item> = FlashListRef<Item>;

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<LongListRef<Item>>;
  /** How many rows a browser draws at first. FlashList measures that for itself. */
  firstRows?: number;
}

/** FlashList would follow its old first row among new results, and so scroll while someone types. */
const STAY_PUT = { disabled: true };

export function LongList<Item>({ firstRows, ...props }: Props<Item>) {
  return <FlashList maintainVisibleContentPosition={STAY_PUT} {...props} />;
}
