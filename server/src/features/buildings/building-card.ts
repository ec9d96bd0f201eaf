import { sql } from 'kysely';
import { poolPlaces, type BuildingCard, type NamedBuilding, type Pooled } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { BUILDING_COLUMNS, readableBuilding } from './building-queries';

/** All that `buildingCardOf` needs of a row of `buildings`. */
export const BUILDING_CARD = [
  ...BUILDING_COLUMNS,
  sql<Pooled | null>`(select pooled from building_totals where building_id = buildings.id)`.as(
    'pooled',
  ),
] as const;

/** A new building has no totals for its first second. */
export const buildingCardOf = <Row extends NamedBuilding & { pooled: Pooled | null }>(
  row: Row,
): Row & BuildingCard => Object.assign(row, row.pooled ?? poolPlaces([]));

const findCard = prepare((db, { id }: Slots<{ id: string }>) =>
  readableBuilding(db, id).select(BUILDING_CARD),
);

const readCard = async (db: Reader, id: string | null) =>
  (id && (await findCard(db, { id })).map(buildingCardOf)[0]) || null;

/** A building's card with its estate's, or null if readers cannot open it. */
export async function readWithEstate(db: Reader, id: string) {
  const building = await readCard(db, id);
  return building && { estate: await readCard(db, building.estateId), ...building };
}
