import type * as Phone from './refused-back';

// The browser has already moved, and the navigator sends it forward again. A change of route
// before it arrives would overwrite the history entry of the screen beneath.
export const afterRefusedBack: typeof Phone.afterRefusedBack = (then) =>
  addEventListener('popstate', () => setTimeout(then), { once: true });
