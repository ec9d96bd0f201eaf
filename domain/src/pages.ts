// What the server and the app's renderer tell each other about a page.
import { LOCALES, type Locale } from './account';

/** Each layout's least width, widest first. A browser's zoom makes a phone's window narrower. */
export const LAYOUTS = { wide: 1024, phone: 280, zoomed: 0 };
export type Layout = keyof typeof LAYOUTS;

export interface PageRequest {
  origin: string;
  /** Path and query. */
  url: string;
  layout: Layout;
  locale: Locale;
  /** The browser's language, which `locale` is unless the reader chose another. */
  deviceLocale: Locale;
}

export type RenderedPage =
  { status: 200 | 404; html: string; indexed: boolean } | { status: 301; location: string };

/** Names a language and a layout, such as `tr-phone`, in place of those that the server would guess. */
export const VIEW_PARAM = 'view';

/**
 * Opens every rendered page, and notes presses for the app to answer. Only the browser knows its
 * width and the reader's chosen language, so where the server guessed wrong, this asks for the right
 * view before anything is drawn.
 */
export const earlyScript = () => `{
addEventListener('click', ({ target }) => { window.lastPressed = target; });
const { view, language } = document.currentScript.dataset, url = new URL(location);
let chosen; try { chosen = localStorage.language; } catch {}
const [layout] = Object.entries(${JSON.stringify(LAYOUTS)}).find(([, least]) => innerWidth >= least);
const wanted = (${JSON.stringify(LOCALES)}.includes(chosen) ? chosen : language) + '-' + layout;
if (innerWidth && wanted !== view && wanted !== url.searchParams.get('${VIEW_PARAM}')) {
  url.searchParams.set('${VIEW_PARAM}', wanted);
  location.replace(url);
}}`;
