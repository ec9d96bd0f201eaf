import type { Feature, FeatureCollection } from 'geojson';
import { seededRandom, type Random } from '../../random';
import {
  BLOCK_METRES,
  isInAreaPark,
  LOT_WIDTH,
  lotAt,
  LOTS_PER_BLOCK,
  NAMED_STREETS,
  ringAround,
  STREET_BLOCKS,
  TOWNS,
  type Spot,
  type Town,
} from './plan';

const OUTSKIRTS_METRES = 3000;
/** Houses are most of the file, so they are drawn only around the sample areas. */
const HOUSES_METRES = 800;
const PARK_SHARE = 0.025;

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const metresBetween = (a: Spot, b: Spot = [0, 0]) =>
  Math.hypot((a[0] - b[0]) * BLOCK_METRES.wide, (a[1] - b[1]) * BLOCK_METRES.deep);

function extentOf({ areas }: Town) {
  const radius =
    OUTSKIRTS_METRES + Math.max(...areas.map(({ crossing }) => metresBetween(crossing)));
  const across = (block: number) => range(-Math.floor(radius / block), Math.floor(radius / block));
  const isInTown = (spot: Spot) => metresBetween(spot) < radius;
  return { columns: across(BLOCK_METRES.wide), rows: across(BLOCK_METRES.deep), isInTown };
}

const positionsOf = (town: Town, spots: Spot[]) =>
  spots.map(town.pointAt).map(({ lat, lon }) => [lon, lat]);

const line = (town: Town, spots: Spot[], properties: object): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: positionsOf(town, spots) },
});

function rectangle(town: Town, [x, y]: Spot, [wide, deep]: Spot, properties: object): Feature {
  const ring = ringAround({
    west: x - wide / 2,
    south: y - deep / 2,
    east: x + wide / 2,
    north: y + deep / 2,
  });
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates: [positionsOf(town, ring)] },
  };
}

function* roadsOf(town: Town) {
  const { columns, rows, isInTown } = extentOf(town);
  function road(spots: Spot[], axis: 0 | 1, at: number, avenueSpacing: number) {
    const offsets = town.areas.map(({ crossing }) => Math.abs(crossing[axis] - at));
    const kind = Math.min(...offsets) % avenueSpacing === 0 ? 'avenue' : 'street';
    const within = spots.filter(isInTown);
    return within.length > 1 ? [line(town, within, { kind })] : [];
  }
  for (const x of columns)
    yield* road(
      rows.map((y) => [x, y]),
      0,
      x,
      9,
    );
  for (const y of rows)
    yield* road(
      columns.map((x) => [x, y]),
      1,
      y,
      14,
    );
}

function* namesOf(town: Town) {
  const label = ([column, row]: Spot, name: string) =>
    line(
      town,
      range(column, column + STREET_BLOCKS).map((x) => [x, row]),
      { kind: 'name', name },
    );
  for (const street of NAMED_STREETS)
    if (street.town === town) yield label(street.start, street.name);
  for (const { crossing } of town.areas) yield label(crossing, 'Örnek Çarşı Cd.');
}

function* housesOf(town: Town, [column, row]: Spot, random: Random) {
  for (const lot of range(0, LOTS_PER_BLOCK - 1))
    for (const middle of [lotAt([column, row], lot, 1), lotAt([column, row + 1], lot, -1)]) {
      const size: Spot = [LOT_WIDTH * (0.72 + random.next() * 0.22), 0.22 + random.next() * 0.13];
      yield rectangle(town, middle, size, { kind: 'house' });
    }
}

function* blocksOf(town: Town, random: Random) {
  const { columns, rows, isInTown } = extentOf(town);
  for (const x of columns)
    for (const y of rows.filter((row) => isInTown([x, row]))) {
      const metresToArea = Math.min(
        ...town.areas.map(({ crossing }) => metresBetween(crossing, [x, y])),
      );
      const isBuiltUp = metresToArea < HOUSES_METRES;
      const isPark = hasDoors(town, [x, y])
        ? isInAreaPark(town, [x, y])
        : random.chance(PARK_SHARE);
      if (isPark)
        yield rectangle(town, [x + 0.5, y + 0.5], [1, 1], { kind: 'park', name: 'Örnek Parkı' });
      else if (isBuiltUp) yield* housesOf(town, [x, y], random);
    }
}

const hasDoors = (town: Town, [x, y]: Spot) =>
  NAMED_STREETS.some(
    ({ town: own, start: [column, row] }) =>
      own === town && (y === row || y === row - 1) && x >= column && x < column + STREET_BLOCKS,
  );

export function drawTowns(): FeatureCollection {
  const random = seededRandom(1);
  const features = TOWNS.flatMap((town) => [
    ...blocksOf(town, random),
    ...roadsOf(town),
    ...namesOf(town),
  ]);
  return { type: 'FeatureCollection', features };
}
