export interface Point {
  lat: number;
  lon: number;
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const TURKEY: Box = { west: 25.5, south: 35.7, east: 45, north: 42.3 };

export const isInTurkey = ({ lat, lon }: Point): boolean =>
  lat >= TURKEY.south && lat <= TURKEY.north && lon >= TURKEY.west && lon <= TURKEY.east;

const METRES_PER_DEGREE = 111_195;
const lonScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Treats the ground as flat, which is close enough within one province. */
export const distanceMetres = (a: Point, b: Point): number =>
  Math.hypot(a.lat - b.lat, (a.lon - b.lon) * lonScale((a.lat + b.lat) / 2)) * METRES_PER_DEGREE;

export function boxAround({ lat, lon }: Point, metres: number): Box {
  const height = metres / METRES_PER_DEGREE;
  const width = height / lonScale(lat);
  return { west: lon - width, south: lat - height, east: lon + width, north: lat + height };
}

/** Reads `west,south,east,north`. */
export function parseBox(text: string): Box | null {
  const parts = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = parts;
  const onEarth = west >= -180 && east <= 180 && south >= -90 && north <= 90;
  return parts.length === 4 && onEarth && west <= east && south <= north
    ? { west, south, east, north }
    : null;
}

export const formatBox = ({ west, south, east, north }: Box): string =>
  `${west},${south},${east},${north}`;
