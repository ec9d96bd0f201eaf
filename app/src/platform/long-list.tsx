// Named .tsx like its twin: Metro would choose a .ts file before a .web.tsx one.
export { FlashList as LongList } from '@shopify/flash-list';
