import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { drawSea } from './draw-sea';
import { drawTowns } from './draw-towns';
import { demoStyle, THEMES } from './style';

const FOLDER = '/demo-map';

const FILES = {
  light: () => demoStyle(THEMES.light, FOLDER),
  dark: () => demoStyle(THEMES.dark, FOLDER),
  sea: drawSea,
  towns: drawTowns,
};

/**
 * Adds the demo's map to the servers that start from now on, and gives the settings that name it.
 * Fastify announces each new instance, so the product needs no hook and the demo no second port.
 */
export function serveMap() {
  subscribe('fastify.initialization', (message) => {
    const { fastify } = message as { fastify: FastifyInstance };
    for (const [name, draw] of Object.entries(FILES)) {
      let json: string | undefined;
      fastify.get(`${FOLDER}/${name}.json`, (_request, reply) =>
        reply.type('application/json').send((json ??= JSON.stringify(draw()))),
      );
    }
  });
  return {
    MAP_STYLE_URL: `${FOLDER}/light.json`,
    MAP_DARK_STYLE_URL: `${FOLDER}/dark.json`,
    MAP_ORIGINS: '',
  };
}
