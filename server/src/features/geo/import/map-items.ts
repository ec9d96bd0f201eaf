import { stat } from 'node:fs/promises';
import type { Feature, Geometry } from 'geojson';
import { cleanLine, isStorable, roadTerms, type NameKind, type Point } from '@rental/domain';
import { OperatorError } from '../../../infra/operator-error';
import { linesOf, pointWithin, polygonsOf, probesAlong, type Probe } from './geometry';
import { readFeatures } from './read-features';

export interface Boundary extends Point {
  is: 'county' | 'neighbourhood';
  name: string;
}

interface StreetItem {
  is: 'road' | 'house number';
  name: string;
  terms: string[];
  kind: NameKind;
  door: string;
  /** None if it lacks a usable name or number, so that it ends up among the unmatched. */
  probes: Probe[];
}

export type MapItem = (Boundary & { polygons: Point[][][] }) | StreetItem;

/** OpenStreetMap's `admin_level` in Turkey. */
const LEVELS = new Map<string, Boundary['is']>([
  ['6', 'county'],
  ['8', 'neighbourhood'],
]);

function streetItem(is: StreetItem['is'], name: string, door: string, probes: Probe[]): StreetItem {
  const { terms, kind } = roadTerms(name);
  return { is, name, terms, kind, door, probes: terms.length > 0 ? probes : [] };
}

function* itemsOf(tag: (key: string) => string, geometry: Geometry): Generator<MapItem> {
  const name = tag('name') || tag('name:tr');
  const level = LEVELS.get(tag('admin_level'));
  if (name && level && ['', 'administrative'].includes(tag('boundary'))) {
    const polygons = polygonsOf(geometry);
    const point = polygons.length > 0 && pointWithin(geometry);
    if (point) yield { is: level, name, polygons, ...point };
  }
  if (name && tag('highway') && geometry.type !== 'Point')
    yield streetItem('road', name, '', linesOf(geometry).flatMap(probesAlong));

  for (const number of tag('addr:housenumber').split(/[;,]/).filter(Boolean)) {
    const door = /[1-9]\d{0,5}/.exec(number)?.[0] ?? '';
    const point = door && pointWithin(geometry);
    yield streetItem('house number', tag('addr:street'), door, point ? [[point, point]] : []);
  }
}

function toItems(value: unknown): MapItem[] {
  const { type, properties, geometry } = (value ?? {}) as Partial<Feature<Geometry | null>>;
  if (type !== 'Feature') throw new Error('it is not a GeoJSON feature');
  function tag(key: string) {
    const text = cleanLine(String(properties?.[key] ?? ''));
    // A name that matches nothing, so that its feature is counted among the unmatched.
    return isStorable(text) ? text : '\uFFFD';
  }
  return geometry ? [...itemsOf(tag, geometry)] : [];
}

/** Streams what a GeoJSON file holds of use. `onRead` gets the share of the file read so far. */
export async function* readMapItems(path: string, onRead: (share: number) => void) {
  let features = 0;
  try {
    const { size } = await stat(path);
    for await (const feature of await readFeatures(path, (bytes) => onRead(bytes / size))) {
      yield* toItems(feature);
      features++;
    }
  } catch (error) {
    const { message, syscall } = error as NodeJS.ErrnoException;
    const where = syscall ? '' : ` as UTF-8 GeoJSON, near feature ${features + 1}`;
    throw new OperatorError(`Could not read ${path}${where}: ${message}. Nothing was changed.`);
  }
}
