import { boxAround, groupBy, type Box, type Point } from '@rental/domain';
import { SAMPLE_AREAS, SAMPLE_STREET_NAMES } from '../../geocoder';

/** A spot on a town's grid of invented streets, in blocks. Streets run along the whole numbers. */
export type Spot = readonly [column: number, row: number];

export const BLOCK_METRES = { wide: 110, deep: 70 };
export const LOTS_PER_BLOCK = 5;
/** The shares of a block that the roadway takes at each end, and that lie before a house's middle. */
const [KERB, SETBACK] = [0.08, 0.27];
export const LOT_WIDTH = (1 - 2 * KERB) / LOTS_PER_BLOCK;

const TILT = (14 * Math.PI) / 180;
/** Bends the streets a little, as a hill would. */
const sway = (metres: number) => 45 * Math.sin(metres / 520);

function gridAt(origin: Point) {
  const { north, east } = boxAround(origin, 1);
  const [latPerMetre, lonPerMetre] = [north - origin.lat, east - origin.lon];
  const [cos, sin] = [Math.cos(TILT), Math.sin(TILT)];

  function pointAt([column, row]: Spot): Point {
    const [along, up] = [column * BLOCK_METRES.wide, row * BLOCK_METRES.deep];
    const [x, y] = [along + sway(up), up + sway(along)];
    return {
      lat: Number((origin.lat + (x * sin + y * cos) * latPerMetre).toFixed(6)),
      lon: Number((origin.lon + (x * cos - y * sin) * lonPerMetre).toFixed(6)),
    };
  }
  function cornerNear({ lat, lon }: Point): Spot {
    const [x, y] = [(lon - origin.lon) / lonPerMetre, (lat - origin.lat) / latPerMetre];
    return [
      Math.round((x * cos + y * sin) / BLOCK_METRES.wide),
      Math.round((y * cos - x * sin) / BLOCK_METRES.deep),
    ];
  }
  return { pointAt, cornerNear };
}

const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;

/** One grid for each city, with two avenues that cross in each of its sample areas. */
export const TOWNS = [...groupBy(SAMPLE_AREAS, ({ city }) => city).values()].map((areas) => {
  const { pointAt, cornerNear } = gridAt({
    lat: middleOf(areas.map(({ lat }) => lat)),
    lon: middleOf(areas.map(({ lon }) => lon)),
  });
  return { pointAt, areas: areas.map((area) => ({ ...area, crossing: cornerNear(area) })) };
});

export type Town = (typeof TOWNS)[number];

/** The middle of a house's lot. `side` is 1 north of the street and -1 south of it. */
export const lotAt = ([column, row]: Spot, lot: number, side: number): Spot => [
  column + Math.floor(lot / LOTS_PER_BLOCK) + KERB + ((lot % LOTS_PER_BLOCK) + 0.5) * LOT_WIDTH,
  row + side * SETBACK,
];

export const STREET_BLOCKS = 6;
const DOORS = Array.from({ length: STREET_BLOCKS * LOTS_PER_BLOCK * 2 }, (_, index) => index + 1);
const ROWS_FROM_AVENUE = [-1, 1, 3, -2, 4, 2];

/** Whether a spot is in the park that every area has among its named streets. */
export const isInAreaPark = ({ areas }: Town, [x, y]: Spot) =>
  areas.some(
    ({ crossing: [column, row] }) => Math.floor(x) === column + 1 && Math.floor(y) === row + 2,
  );

/** The streets that have names and places, with odd doors on the north side. */
export const NAMED_STREETS = TOWNS.flatMap((town) =>
  town.areas.flatMap(({ city, county, neighbourhood, crossing: [column, row] }) =>
    SAMPLE_STREET_NAMES.map((name, index) => {
      const start: Spot = [column - 2, row + (ROWS_FROM_AVENUE[index] ?? 0)];
      const lotOf = (door: number) => lotAt(start, Math.ceil(door / 2) - 1, door % 2 ? 1 : -1);
      const pinOf = (door: number) => town.pointAt(lotOf(door));
      const doors = DOORS.filter((door) => !isInAreaPark(town, lotOf(door)));
      const middle = town.pointAt([start[0] + STREET_BLOCKS / 2, start[1]]);
      return { name, district: { city, county, neighbourhood }, town, start, middle, doors, pinOf };
    }),
  ),
);

export const ringAround = ({ west, south, east, north }: Box): [number, number][] => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
