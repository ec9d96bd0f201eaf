import type * as Phone from './served-page';

export const servedPage = JSON.parse(
  document.getElementById('served-page')?.textContent ?? 'null',
) as Phone.ServedPage | null;

let waiting: (() => void)[] | null = servedPage && [];

export const whenHydrated: typeof Phone.whenHydrated = (restore) =>
  void (waiting ? waiting.push(restore) : restore());

export const markHydrated: typeof Phone.markHydrated = () => {
  const due = waiting ?? [];
  waiting = null;
  for (const restore of due) restore();
};
