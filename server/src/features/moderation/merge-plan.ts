import { sql } from 'kysely';
import {
  distanceMetres,
  mergeConflicts,
  notFound,
  revealsUnit,
  type Api,
  type InputOf,
  type MergePreview,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { personOf } from '../accounts/people';
import { hasClaimedAfterMerge } from '../places/claims-on';
import { CARD_COLUMNS, survivorOf } from '../places/place-queries';
import { isBarInForce } from '../reviews/earlier-reviews';
import { logLinkedView } from './log-linked-view';

const IN_DISPUTE = sql<boolean>`(select count(*) from queue_items
  where subject_id = reviews.id and queue in ('reports', 'appeals')) > 0`;

/** What a merge would do. Only `supersededIds` and `leftWithoutUnit` depend on pending reviews. */
export async function planMerge(
  db: Db,
  { id: fromId, into: intoId, keep }: InputOf<Api['previewMerge']>,
  now: Date,
) {
  const places = db
    .selectFrom('places')
    .select([...CARD_COLUMNS, 'mergedInto', 'withdrawnAt'])
    .where('concealed', '=', false);
  const from = await places.where('id', '=', fromId).executeTakeFirstOrThrow(notFound);
  const into = await places
    .where('id', '=', survivorOf(db, intoId))
    .executeTakeFirstOrThrow(notFound);
  const reviews = await db
    .selectFrom('reviews')
    .select(['id', 'placeId', 'authorId', 'status', 'verified', 'title', 'body', 'overall'])
    .select(['createdAt', personOf(sql.ref('authorId')).as('personId'), IN_DISPUTE.as('inDispute')])
    .where('placeId', 'in', [from.id, into.id])
    .where(sql<boolean>`not superseded`)
    .execute();
  const bars = await db
    .selectFrom('reviewBlocks')
    .select(['personId', 'placeId'])
    .where('placeId', 'in', [from.id, into.id])
    .where(isBarInForce(now))
    .execute();

  const known = (list: typeof reviews) => list.filter(({ status }) => status !== 'pending');
  const moved = reviews.filter(({ placeId }) => placeId === from.id);
  const exposed = revealsUnit(from, into) ? moved : [];
  const merging = reviews.filter((review) => !exposed.includes(review));
  const conflicts = mergeConflicts(known(merging), bars, keep);
  const setAsideBy = (all: typeof conflicts) =>
    all.flatMap(({ reviews, keptId }) => reviews.filter(({ id }) => id !== keptId));
  const displaced = setAsideBy(conflicts);
  const displacedPending = setAsideBy(mergeConflicts(merging, bars)).filter(
    ({ status }) => status === 'pending',
  );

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
    conflicts,
    supersededReviews: displaced.length,
    supersededIds: [...displaced, ...displacedPending].map(({ id }) => id),
    // Refusing for a pending review's sake would betray it, so it stays out of the merge instead.
    leftWithoutUnit: exposed,
  };
}

export const previewMerge: Handler<'previewMerge'> = async (
  { db, now },
  input,
  { user, links },
) => {
  const { from, into, supersededIds, ...plan } = await planMerge(db, input, now());
  for (const { id } of plan.conflicts.flatMap(({ reviews }) => reviews))
    await logLinkedView(db, id, { user, links, now: now() });
  const merged = await db
    .selectFrom('reviews')
    .select([
      sql<number>`count(*)`.as('reviewCount'),
      sql<number | null>`round(avg(overall), 1)`.as('avgOverall'),
    ])
    .where('placeId', 'in', [from.id, into.id])
    .where(sql<boolean>`counted and id <> all(${supersededIds}::uuid[])`)
    .where((eb) => eb.not(hasClaimedAfterMerge(sql.ref('reviews.authorId'), from.id, into.id)))
    .executeTakeFirstOrThrow();
  return {
    ...plan,
    ...merged,
    from: links.card(from),
    into: links.card(into),
    distanceMetres: Math.round(distanceMetres(from, into)),
  };
};
