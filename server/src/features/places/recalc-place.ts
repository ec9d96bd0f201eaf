import { sql } from 'kysely';
import { AVERAGE_OF, RATING_NAMES } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';

const AVERAGE_COLUMNS = sql.join(RATING_NAMES.map((name) => sql.ref(AVERAGE_OF[name])));

// The mean of integers is a numeric, which rounds halves up. A float would not.
const MEANS = sql.join(RATING_NAMES.map((name) => sql`round(avg(${sql.ref(name)}), 1)`));

const recalc = prepareSql(
  ({ placeIds }: Slots<{ placeIds: string[] }>) => sql`
    update places set (${AVERAGE_COLUMNS}, review_count, last_reviewed_at, concealed) = (
      select ${MEANS}, count(*), max(published_at), concealed and count(*) = 0
      from reviews where place_id = places.id and counted
    ), photo_id = (
      select photos.id from reviews join photos on review_id = reviews.id
      where place_id = places.id and counted order by published_at desc, "order" limit 1
    ) where id = any(${placeIds})`,
);

/** Recomputes what a place stores about its published reviews. The caller holds `lockPlace`. */
export async function recalcPlace(trx: Db, ...placeIds: string[]) {
  await recalc(trx, { placeIds });
}
