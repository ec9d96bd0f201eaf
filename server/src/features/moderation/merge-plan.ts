import { sql } from 'kysely';
import {
  displacedByMerge,
  distanceMetres,
  notFound,
  revealsUnit,
  type MergePreview,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { CARD_COLUMNS, survivorOf } from '../places/place-queries';

const IN_DISPUTE = sql<boolean>`(select count(*) from queue_items
  where subject_id = reviews.id and queue in ('reports', 'appeals')) > 0`;

/** What a merge would do. Only `supersededIds` depends on pending reviews. */
export async function planMerge(db: Db, fromId: string, intoId: string) {
  const places = db.selectFrom('places').select([...CARD_COLUMNS, 'mergedInto', 'withdrawnAt']);
  const from = await places.where('id', '=', fromId).executeTakeFirstOrThrow(notFound);
  const into = await places
    .where('id', '=', survivorOf(db, intoId))
    .executeTakeFirstOrThrow(notFound);
  const reviews = await db
    .selectFrom('reviews')
    .select(['id', 'placeId', 'authorId', 'status', 'title', 'createdAt'])
    .select(IN_DISPUTE.as('inDispute'))
    .where('placeId', 'in', [from.id, into.id])
    .where(sql<boolean>`not superseded`)
    .execute();

  const known = (list: typeof reviews) => list.filter(({ status }) => status !== 'pending');
  const moved = reviews.filter(({ placeId }) => placeId === from.id);
  const exposed = revealsUnit(from, into) ? moved : [];
  const displaced = displacedByMerge(reviews.filter((review) => !exposed.includes(review)));

  let refusal: MergePreview['refusal'] = null;
  if (from.id === into.id || from.mergedInto || from.withdrawnAt || into.withdrawnAt)
    refusal = 'cannot_merge';
  else if (known(exposed).length > 0) refusal = 'merge_reveals_unit';
  // No moderator could decide on these afterwards, and a removal changes which review counts.
  const decideFirst = refusal ? [] : displaced.filter(({ inDispute }) => inDispute);
  if (decideFirst.length > 0) refusal = 'cannot_merge';

  return {
    from,
    into,
    refusal,
    decideFirst,
    movedReviews: known(moved).length,
    supersededReviews: known(displaced).length,
    // Refusing for a pending review's sake would betray it, so it is set aside instead.
    supersededIds: [...displaced, ...exposed].map(({ id }) => id),
  };
}

export const previewMerge: Handler<'previewMerge'> = async ({ db }, input, { links }) => {
  const { from, into, supersededIds, ...plan } = await planMerge(db, input.id, input.into);
  const merged = await db
    .selectFrom('reviews')
    .select([
      sql<number>`count(*)`.as('reviewCount'),
      sql<number | null>`round(avg(overall), 1)`.as('avgOverall'),
    ])
    .where('placeId', 'in', [from.id, into.id])
    .where(sql<boolean>`counted and id <> all(${supersededIds}::uuid[])`)
    .executeTakeFirstOrThrow();
  return {
    ...plan,
    ...merged,
    from: links.card(from),
    into: links.card(into),
    distanceMetres: Math.round(distanceMetres(from, into)),
  };
};
