import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { LOCALES, MB, notFound } from '@rental/domain';
import { readPicture, type Picture } from '../features/share-pictures/read-picture';
import type { Services } from '../infra/services';
import { createThrottle } from '../infra/throttle';

/** Answers the paths that `sharePicturePath` gives. */
export function serveSharePictures(server: FastifyInstance, { reader }: Services) {
  const throttled = createThrottle();
  // Kept by what they show, which is read afresh each time, so none is ever out of date.
  const drawn = new LRUCache<string, Buffer, Picture>({
    maxSize: 8 * MB,
    sizeCalculation: (png) => png.length,
    async fetchMethod(_key, _stale, { context }) {
      const { drawPicture } = await import('../features/share-pictures/draw-picture');
      return throttled(() => drawPicture(context));
    },
    // One that is pushed out while it waits is still wanted.
    ignoreFetchAbort: true,
  });

  for (const locale of LOCALES)
    server.get<{ Params: { '*': string } }>(`/pictures/${locale}/*`, async ({ params }, reply) => {
      const [, path] = /^(.+)\.png$/.exec(params['*']) ?? [];
      if (!path) throw notFound();
      const picture = await readPicture(reader, path, locale);
      const png = await drawn.forceFetch(JSON.stringify(picture), { context: picture });
      return reply.type('image/png').header('cache-control', 'no-cache').send(png);
    });
}
