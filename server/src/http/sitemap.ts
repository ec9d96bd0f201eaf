import escapeXml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { notFound } from '@rental/domain';
import { listFiles } from '../features/sitemap/list-files';
import type { Entry } from '../features/sitemap/list-pages';
import type { Services } from '../infra/services';
import { originOf } from '../infra/signed-links';
import { createThrottle } from '../infra/throttle';
import { compress, encodingOf } from './compress';

function toXml(origin: string, root: string, item: string, entries: Entry[]) {
  const site = escapeXml(origin);
  const lines = entries.map(
    ({ path, lastmod }) =>
      `<${item}><loc>${site}${path}</loc>${lastmod ? `<lastmod>${lastmod}</lastmod>` : ''}</${item}>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${root} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...lines,
    `</${root}>\n`,
  ].join('\n');
}

/** The index, or one of its files. They lie at the root, since a file may only list what is below it. */
async function sitemapXml({ db }: Services, origin: string, name?: string) {
  const files = await listFiles(db);
  if (name === undefined) {
    const entries = [...files.keys()].map((each) => ({ path: `/sitemap-${each}.xml` }));
    return toXml(origin, 'sitemapindex', 'sitemap', entries);
  }
  const read = files.get(name);
  if (!read) throw notFound();
  return toXml(origin, 'urlset', 'url', await read());
}

export function guideCrawlers(server: FastifyInstance, services: Services) {
  // Nothing is barred: a crawler needs the API to render a page, and must fetch a private screen to
  // see its `noindex`.
  server.get('/robots.txt', (request) =>
    services.settings.NO_INDEX
      ? 'User-agent: *\nDisallow: /\n'
      : `User-agent: *\nAllow: /\n\nSitemap: ${originOf(services, request)}/sitemap.xml\n`,
  );

  const throttled = createThrottle();
  for (const path of ['/sitemap.xml', '/sitemap-:name.xml'])
    server.get<{ Params: { name?: string } }>(path, async (request, reply) => {
      const origin = originOf(services, request);
      const { headers, body } = await throttled(async () =>
        compress(await sitemapXml(services, origin, request.params.name), encodingOf(request)),
      );
      return reply
        .type('application/xml; charset=utf-8')
        .headers({ ...headers, 'cache-control': 'no-cache', vary: 'accept-encoding' })
        .send(body);
    });
}
