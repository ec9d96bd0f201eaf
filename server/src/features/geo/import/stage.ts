import { sql } from 'kysely';
import { MB, type Point } from '@rental/domain';
import type { Db } from '../../../infra/database/tables';
import { cornersAround } from './geometry';
import type { Boundary, MapItem } from './map-items';

// Boundaries may come last in a file, and a country's do not fit in memory. So everything waits here.
const STAGING_TABLES = sql`
  create temporary table staged_polygons (
    boundary int, level text, outline polygon, holes polygon[],
    extent box generated always as (box(outline)) stored
  ) on commit drop;
  create temporary table staged_streets (
    id int generated always as identity,
    terms text[] collate "C", kind text collate "C", door text collate "C",
    what text, name text, probes lseg[], extent box
  ) on commit drop;
  create temporary table staged_districts (
    boundary int primary key, lat float8, lon float8,
    city text collate "C", county text collate "C", neighbourhood text collate "C"
  ) on commit drop;
  create temporary table staged_hits (street int, boundary int, probes int, spot point) on commit drop`;

/** Inserts rows a megabyte at a time. */
export function batchesInto(trx: Db, table: string, columns: string[]) {
  const names = sql.join(columns.map((column) => sql.ref(column)));
  let json = '';

  async function flush() {
    const rows = sql`json_populate_recordset(null::${sql.table(table)}, ${`[${json.slice(1)}]`}::text::json)`;
    json = '';
    await sql`insert into ${sql.table(table)} (${names}) select ${names} from ${rows}`.execute(trx);
  }
  async function add(row: object) {
    json += `,${JSON.stringify(row, columns)}`;
    if (json.length > MB) await flush();
  }
  return { add, flush };
}

const rounded = (degrees: number) => Math.round(degrees * 1e6) / 1e6;

/** Points as Postgres reads a polygon or a line segment. */
const shapeText = (points: Point[]) =>
  points.map(({ lat, lon }) => `${rounded(lon)},${rounded(lat)}`).join();

/** Copies a map into temporary tables. Gives its boundaries, whose places in the list are their ids. */
export async function stageMap(trx: Db, items: AsyncIterable<MapItem>): Promise<Boundary[]> {
  await STAGING_TABLES.execute(trx);
  const shapes = batchesInto(trx, 'staged_polygons', ['boundary', 'level', 'outline', 'holes']);
  const streets = batchesInto(trx, 'staged_streets', [
    'what',
    'name',
    'terms',
    'kind',
    'door',
    'probes',
    'extent',
  ]);
  const boundaries: Boundary[] = [];

  for await (const item of items) {
    if ('probes' in item) {
      const extent = shapeText(cornersAround(item.probes.map(([, spot]) => spot))) || null;
      await streets.add({ ...item, what: item.is, probes: item.probes.map(shapeText), extent });
      continue;
    }
    const { polygons, ...boundary } = item;
    for (const rings of polygons) {
      const [outline, ...holes] = rings.map(shapeText).filter(Boolean);
      await shapes.add({ boundary: boundaries.length, level: item.is, outline, holes });
    }
    // A copy, because a parsed name may be a view that keeps its whole chunk of the file in memory.
    boundaries.push(structuredClone(boundary));
  }
  await shapes.flush();
  await streets.flush();
  await sql`create index on staged_polygons using gist (extent);
    analyze staged_polygons, staged_streets`.execute(trx);
  return boundaries;
}
