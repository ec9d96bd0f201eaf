import { sql } from 'kysely';
import { distanceMetres, districtsNamedBy, foldedWords, type FoundDistrict } from '@rental/domain';
import type { Db } from '../../../infra/database/tables';
import { districtIndex } from '../../places/districts';
import type { Boundary } from './map-items';
import { batchesInto } from './stage';

/** How far a boundary may lie from the main town of the county that it is taken to belong to. */
const REACH_METRES = { county: 80_000, neighbourhood: 25_000 };

/** The map says "Bolu" for the list's Merkez, and "Yenice" or "Yenice Mahallesi" for Yenice Köyü. */
function namesakes({ is, name }: Boundary): FoundDistrict[] {
  const words = foldedWords(name);
  const bare = foldedWords(name.replace(/\(.*\)/, '')).filter(
    (word) => !['merkez', 'ilcesi', 'mahallesi', 'koyu'].includes(word),
  );
  return [words, bare, [...bare, is === 'county' ? 'merkez' : 'koyu']]
    .flatMap((spelling) => districtsNamedBy(districtIndex(), spelling))
    .filter(({ level }) => level === is);
}

const nearestNamesake = (boundary: Boundary): FoundDistrict | undefined =>
  namesakes(boundary)
    .filter((district) => distanceMetres(district, boundary) <= REACH_METRES[boundary.is])
    .sort((a, b) => distanceMetres(a, boundary) - distanceMetres(b, boundary))[0];

/** For each boundary, the id of the county boundary around it. */
async function countiesAround(trx: Db, boundaries: Boundary[]) {
  const points = JSON.stringify(
    boundaries.map(({ lat, lon }, id) => ({ id, spot: `${lon},${lat}` })),
  );
  // "offset 0" keeps Postgres from unpacking every county's outline for every point.
  const { rows } = await sql<{ id: number; boundary: number }>`
    select id, boundary from json_to_recordset(${points}::text::json) as asked (id int, spot point)
    cross join lateral (
      select * from staged_polygons where level = 'county' and extent && box(spot) offset 0
    ) as nearby
    where spot <@ outline and not spot <@ any(holes)`.execute(trx);
  return new Map(rows.map(({ id, boundary }) => [id, boundary]));
}

/** Stages the district on the list that each boundary stands for. Gives those that stand for none. */
export async function matchBoundaries(trx: Db, boundaries: Boundary[]): Promise<Boundary[]> {
  const around = await countiesAround(trx, boundaries);
  const nearest = boundaries.map(nearestNamesake);
  const columns = ['boundary', 'lat', 'lon', 'city', 'county', 'neighbourhood'];
  const districts = batchesInto(trx, 'staged_districts', columns);
  const unmatched: Boundary[] = [];

  for (const [id, boundary] of boundaries.entries()) {
    const county = boundary.is === 'neighbourhood' && nearest[around.get(id) ?? -1];
    const district = county
      ? namesakes(boundary).find(({ parent }) => parent === county)
      : nearest[id];
    if (district)
      await districts.add({ neighbourhood: '', ...district, ...boundary, boundary: id });
    else unmatched.push(boundary);
  }
  await districts.flush();
  await sql`delete from staged_polygons where boundary not in (select boundary from staged_districts);
    analyze staged_districts`.execute(trx);
  return unmatched;
}
