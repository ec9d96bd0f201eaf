import { sql } from 'kysely';
import { cellsCovering, ZOOMS, type Box, type CellRange } from '@rental/domain';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';

const totalOfInnerCells = prepare((db, { zoom, west, south, east, north }: Slots<CellRange>) =>
  db
    .selectFrom('mapCells')
    .select((eb) => eb.fn.sum<number | null>('places').as('places'))
    .where('zoom', '=', zoom)
    .where(
      sql<boolean>`rooms = '' and x > ${west} and x < ${east} and y > ${south} and y < ${north}`,
    ),
);

/** A low estimate of the places in a box: those in the stored cells that it surrounds. */
export async function estimatePlacesIn(db: Reader, box: Box): Promise<number> {
  const cells = cellsCovering(box);
  return cells.zoom > ZOOMS.lastStored ? 0 : ((await totalOfInnerCells(db, cells))[0]?.places ?? 0);
}
