import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import {
  LAYOUTS,
  LOCALES,
  VIEW_PARAM,
  type Layout,
  type Locale,
  type PageRequest,
} from '@rental/domain';
import type { Services } from '../../infra/services';
import { originOf } from '../../infra/signed-links';

/** The headers that decide a page. Nothing else of a request reaches the renderer or the cache. */
export const VARY = 'accept-encoding, accept-language, user-agent';

/** A crawler names no language, and so gets Turkish. One that we lack gives English, as in the app. */
const deviceLocaleOf = (request: FastifyRequest) =>
  (new Negotiator(request).language([...LOCALES]) ?? 'en') as Locale;

const guessLayout = ({ headers }: FastifyRequest): Layout =>
  /Mobi|Android/.test(headers['user-agent'] ?? '') ? 'phone' : 'wide';

export function pageRequestOf(services: Services, request: FastifyRequest): PageRequest {
  const { pathname, searchParams } = new URL(`http://host${request.url}`);
  const [locale, layout = ''] = searchParams.get(VIEW_PARAM)?.split('-') ?? [];
  searchParams.delete(VIEW_PARAM);
  const deviceLocale = deviceLocaleOf(request);
  return {
    origin: originOf(services, request),
    url: searchParams.size > 0 ? `${pathname}?${searchParams.toString()}` : pathname,
    layout: Object.hasOwn(LAYOUTS, layout) ? (layout as Layout) : guessLayout(request),
    locale: LOCALES.find((each) => each === locale) ?? deviceLocale,
    deviceLocale,
  };
}
