import { sql } from 'kysely';
import {
  buildingAddressOf,
  groupIntoBuildings,
  matchKeys,
  type PinnedAddress,
} from '@rental/domain';
import type { Reader } from '../../infra/database/tables';
import { survivingBuilding } from './building-queries';
import { oldestFirst, relatedPlaces, type PlaceToGroup } from './related-places';

interface FoundBuilding {
  buildingId: string | null;
  /** Also for a block that is not known yet. */
  estateId: string | null;
}

/** The building and estate that a place at this address would join. Writes nothing. */
export async function findBuilding(db: Reader, address: PinnedAddress): Promise<FoundBuilding> {
  const related = await relatedPlaces(db, matchKeys(buildingAddressOf(address)));
  const { buildings, estates } = groupIntoBuildings<PinnedAddress & Partial<PlaceToGroup>>([
    ...related.sort(oldestFirst),
    address,
  ]);
  const building = buildings.find(({ members }) => members.some(({ place }) => place === address));
  const estate = building && estates.find(({ members }) => members.includes(building));
  const buildingId = building?.members[0]?.place.matchedId ?? null;
  const estateId =
    estate?.members.map(({ members }) => members[0]?.place.matchedEstateId).find(Boolean) ?? null;

  const { rows } = await sql<FoundBuilding>`select
    ${survivingBuilding(sql.val(buildingId))} as building_id,
    ${survivingBuilding(sql.val(estateId))} as estate_id`.execute(db);
  return rows[0] ?? { buildingId, estateId };
}
