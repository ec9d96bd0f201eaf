import type { Map, StyleSpecification } from 'maplibre-gl';
import { SECOND } from '@rental/domain';

const PATIENCE = 10 * SECOND;

/** A missing tile or icon leaves a usable map. A missing style or source does not, nor do no tiles at all. */
export function watchForFailure(map: Map, onFail: () => void) {
  let hasTiles = false;
  const watches = [
    map.on('sourcedata', ({ tile }) => void (hasTiles ||= Boolean(tile))),
    map.on('error', (event) => {
      const isUnusable =
        'tile' in event
          ? !hasTiles && map.areTilesLoaded()
          : 'sourceId' in event || map.getLayersOrder().length === 0;
      if (isUnusable) onFail();
    }),
  ];
  return () => watches.forEach((watch) => watch.unsubscribe());
}

/** What the map shows stays until the style has come. Gives a function that calls it off. */
export function showStreets(map: Map, styleUrl: string, onFail: () => void) {
  let isWanted = true;
  let stopWatching: (() => void) | undefined;

  async function load() {
    const response = await fetch(styleUrl, { signal: AbortSignal.timeout(PATIENCE) });
    if (!response.ok) throw new Error(`The map's style was answered with ${response.status}.`);
    const style = (await response.json()) as StyleSpecification;
    if (!isWanted) return;
    stopWatching = watchForFailure(map, onFail);
    map.setStyle(style, { diff: false });
  }

  load().catch(() => isWanted && onFail());
  return () => {
    isWanted = false;
    stopWatching?.();
  };
}
