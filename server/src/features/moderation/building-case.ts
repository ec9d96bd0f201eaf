import { sql } from 'kysely';
import {
  boxAround,
  distanceMetres,
  LONGEST_LIST,
  NEARBY_BUILDINGS,
  notFound,
  type BuildingCase,
  type NamedBuilding,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { readBuilding } from '../building-pages/get-building';
import { BUILDING_CARD, buildingCardOf } from '../buildings/building-card';
import { BUILDING_COLUMNS, HAS_LISTED_PLACE } from '../buildings/building-queries';
import { versionOf } from '../cases/cases';
import { boxText } from '../places/place-queries';
import { historyOf, type Viewer } from './case-parts';

const NEARBY_METRES = 300;

async function nearbyOf(db: Db, building: NamedBuilding) {
  const { id, kind, lat, lon } = building;
  const box = boxText(boxAround(building, NEARBY_METRES));
  const others = await db
    .selectFrom('buildings')
    .select(BUILDING_CARD)
    .where(sql<boolean>`point(lon, lat) <@ ${box}::text::box and kind = ${kind} and id <> ${id}`)
    .where('mergedInto', 'is', null)
    .where(HAS_LISTED_PLACE)
    .orderBy(sql`point(lon, lat) <-> point(${lon}, ${lat})`)
    .limit(sql.lit(NEARBY_BUILDINGS))
    .execute();
  return others
    .map((other) => ({
      ...buildingCardOf(other),
      distanceMetres: Math.round(distanceMetres(other, building)),
    }))
    .sort((a, b) => a.distanceMetres - b.distanceMetres);
}

/** Leaves out those that new addresses showed to be the same, since no place would go back to them. */
const joinedTo = (db: Db, id: string) =>
  db
    .selectFrom('buildings')
    .select(BUILDING_COLUMNS)
    .where('mergedInto', '=', id)
    .where(
      sql<boolean>`exists (select from place_buildings join places on places.id = place_id where listed
        and moved_to is null and matched_id = any(buildings.id
          || array(select id from buildings as block where block.matched_estate_id = buildings.id)))`,
    )
    .orderBy('id')
    .limit(LONGEST_LIST)
    .execute();

export async function readBuildingCase(db: Db, id: string, viewer: Viewer): Promise<BuildingCase> {
  const building = await readBuilding(db, id);
  const stored = await db
    .selectFrom('buildings')
    .select([
      'givenName',
      versionOf('buildings.id').as('version'),
      historyOf(db, building.id, viewer).as('history'),
    ])
    .where('id', '=', building.id)
    .executeTakeFirstOrThrow(notFound);
  const [nearby, joined] = [await nearbyOf(db, building), await joinedTo(db, building.id)];
  return { ...building, ...stored, nearby, joined };
}

export const getBuildingCase: Handler<'getBuildingCase'> = ({ db, now }, { id }, caller) =>
  readBuildingCase(db, id, { ...caller, now: now() });
