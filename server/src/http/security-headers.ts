import { createHash } from 'node:crypto';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import { earlyScript, OPEN_FREE_MAP } from '@rental/domain';
import type { Settings } from '../infra/settings';

/** For replies that are data: a browser must never run, frame or keep one. */
export const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

const EARLY_SCRIPT = `'sha256-${createHash('sha256').update(earlyScript()).digest('base64')}'`;

const originOf = (url = '') => (URL.canParse(url) ? [new URL(url).origin] : []);

/** A map style names its own tile, font and sprite hosts, which only the operator can list. */
function mapOrigins({ MAP_STYLE_URL, MAP_DARK_STYLE_URL, MAP_ORIGINS = 'https:' }: Settings) {
  if (!MAP_STYLE_URL) return [OPEN_FREE_MAP];
  return [
    ...originOf(MAP_STYLE_URL),
    ...originOf(MAP_DARK_STYLE_URL),
    ...MAP_ORIGINS.split(/[\s,]+/),
  ];
}

export function pageHeaders(settings: Settings): FastifyHelmetOptions {
  const own = ["'self'", ...originOf(settings.PUBLIC_URL), 'blob:', 'data:'];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The moderators' proof viewer is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", EARLY_SCRIPT],
        // React Native for Web writes its style sheet as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...own, ...mapOrigins(settings)],
        connectSrc: [...own, ...mapOrigins(settings)],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    frameguard: { action: 'deny' },
    // Tile services check the site's name, and must not learn which place is open.
    referrerPolicy: { policy: 'strict-origin' },
    hsts: Boolean(settings.PUBLIC_URL?.startsWith('https:')) && { includeSubDomains: false },
  };
}
