import type * as Phone from './other-tabs';

const channel = new BroadcastChannel('rental-reviews');
/** Browsers give none to a plain http site. */
const locks = navigator.locks as LockManager | undefined;

export const otherTabs: typeof Phone.otherTabs = {
  tell: (key) => channel.postMessage(key),
  listen: (onChange) =>
    channel.addEventListener('message', ({ data }: MessageEvent<string>) => onChange(data)),
  hold(key) {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    locks?.request(key, { mode: 'shared' }, () => released).catch(() => undefined);
    return release;
  },
  // Without locks there is no telling, so everything counts as held.
  isHeld: async (key) => (await locks?.query())?.held?.some(({ name }) => name === key) ?? true,
};
