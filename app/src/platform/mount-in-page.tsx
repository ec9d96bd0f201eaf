import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { createRoot, hydrateRoot } from 'react-dom/client';
import { VIEW_PARAM } from '@rental/domain';
import { markHydrated, servedPage } from './served-page';

declare global {
  /** Noted by a served page's early script. */
  var lastPressed: Element | undefined;
}

/** Its effects run after those of all the app. */
function TakeOver({ pressed, children }: { pressed?: Element; children: ReactNode }) {
  useLayoutEffect(() => markHydrated(), []);
  // A link has worked by itself. A button's press is late, but not lost.
  useEffect(() => {
    if (!pressed?.closest('a')) pressed?.dispatchEvent(new MouseEvent('click', { bubbles: true }));
  }, [pressed]);
  return children;
}

function dropViewFromUrl() {
  const url = new URL(location.href);
  if (!url.searchParams.has(VIEW_PARAM)) return;
  url.searchParams.delete(VIEW_PARAM);
  history.replaceState(null, '', url);
}

/** Takes over the page that the server rendered, or else fills the empty shell. */
export function mountInPage(app: ReactNode) {
  dropViewFromUrl();
  const root = document.getElementById('root') as HTMLElement;
  if (!servedPage) return createRoot(root).render(app);
  hydrateRoot(root, <TakeOver pressed={globalThis.lastPressed}>{app}</TakeOver>);
}
