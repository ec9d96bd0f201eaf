import type { Locale, PublicScreen } from '@rental/domain';

/** What a page from the server was rendered from. The browser starts from the same. */
export interface ServedPage {
  screen: PublicScreen;
  deviceLocale: Locale;
  filters: object;
  /** Each query's key and data. */
  queries: [readonly unknown[], unknown][];
}

/** Only a browser is ever given one. */
export const servedPage: ServedPage | null = null;

/**
 * For what the device has stored and the server could not know. Under a served page it must wait
 * until React has taken the page over; otherwise it runs at once.
 */
export const whenHydrated = (restore: () => void): void => restore();

export function markHydrated(): void {}
