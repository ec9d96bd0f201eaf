import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';
import { runExpo } from './run.mjs';

/** Files that the map fetches by URL, which Metro therefore does not see. */
const MAP_FILES = [
  'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
  'node_modules/maplibre-gl/dist/maplibre-gl.css',
  'data/outline.json',
];

export function copyMapFiles() {
  for (const file of MAP_FILES) cpSync(file, join('app/public/vendor', basename(file)));
}

export function buildWeb() {
  copyMapFiles();
  // The web app asks the server that served it, whatever address phone builds are given.
  runExpo(['export', '--platform', 'web'], {
    env: { EXPO_PUBLIC_API_URL: '' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
