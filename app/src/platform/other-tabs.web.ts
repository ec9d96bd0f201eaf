import type * as Phone from './other-tabs';

const channel = new BroadcastChannel('rental-reviews');

export const otherTabs: typeof Phone.otherTabs = {
  tell: (key) => channel.postMessage(key),
  listen: (onChange) =>
    channel.addEventListener('message', ({ data }: MessageEvent<string>) => onChange(data)),
};
