import { sql } from 'kysely';
import { LONGEST_LIST, notFound } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { readWithEstate } from '../buildings/building-card';

const findBlocks = prepare((db, { id }: Slots<{ id: string }>) =>
  db
    .selectFrom('buildings')
    .innerJoin('buildingTotals', 'buildingId', 'buildings.id')
    .select([
      'id',
      sql<string>`coalesce(given_name, block, name, address_text)`.as('name'),
      sql<number>`(pooled -> 'reviewCount')::int`.as('reviewCount'),
      sql<number | null>`(pooled ->> 'avgBuilding')::float`.as('avgBuilding'),
    ])
    .where('buildings.estateId', '=', id)
    .orderBy('reviewCount', 'desc')
    .orderBy('id')
    .limit(sql.lit(LONGEST_LIST)),
);

export async function readBuilding(db: Reader, id: string) {
  const building = await readWithEstate(db, id);
  if (!building) throw notFound();
  const blocks = building.kind === 'estate' ? await findBlocks(db, { id: building.id }) : [];
  return { blocks, ...building };
}

export const getBuilding: Handler<'getBuilding'> = ({ db }, { id }) => readBuilding(db, id);
