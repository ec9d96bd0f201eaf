import { isSameUnit, notFound, Refusal, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { recordChange } from '../cases/events';
import { moveReports } from '../cases/reports';
import { moveClaims } from '../owners/decisions';
import { addConcealedPlace } from '../places/add-concealed-place';
import { lockPlace, takeTurnForSeveralPlaces } from '../places/lock-place';
import { pinnedPlaces, survivorOf } from '../places/place-queries';
import { redirectPlace } from '../places/update-place';
import { moveReviews, moveScheduledReviews, supersedeReview } from '../reviews/move-reviews';
import { moveSavedPlaces } from '../shortlist/saved-places';
import { discountClaimantsOf } from './decide-place';
import { decision, madeBy } from './decision';
import { planMerge } from './merge-plan';
import { readPlaceCase } from './place-case';

/**
 * Merges take turns, so none can make a cycle. A writer who follows an old link locks the merged
 * place before the one it joined, so this locks them in that order too.
 */
async function lockForMerge(trx: Db, fromId: string, intoId: string) {
  await takeTurnForSeveralPlaces(trx);
  await trx
    .selectFrom('places')
    .select('id')
    .where('mergedInto', '=', fromId)
    .forNoKeyUpdate()
    .execute();
  await lockPlace(trx, fromId);
  await lockPlace(trx, (await survivorOf(trx, intoId).executeTakeFirstOrThrow(notFound)).id);
}

export const mergePlace = decision<'mergePlace'>({
  async apply(trx, input, viewer) {
    const { user, now } = viewer;
    await lockForMerge(trx, input.id, input.into);
    const plan = await planMerge(trx, input, now);
    const { from, into, refusal, decideFirst, supersededIds, leftWithoutUnit } = plan;
    if (refusal) throw new Refusal(refusal, { reviewId: decideFirst[0]?.id });
    const picked = plan.conflicts
      .flatMap(({ reviews }) => reviews)
      .filter(({ id }) => input.keep?.includes(id));
    if (picked.some(({ personId }) => personId === user.personId)) throw new Refusal('own_review');

    if (leftWithoutUnit[0]) {
      const address = await pinnedPlaces(trx).where('id', '=', from.id).executeTakeFirstOrThrow();
      const createdBy = leftWithoutUnit[0].authorId;
      const copy = await addConcealedPlace(trx, { ...address, createdBy, createdAt: now });
      await moveScheduledReviews(
        trx,
        leftWithoutUnit.map(({ id }) => id),
        copy.id,
      );
    }
    await moveClaims(trx, from.id, into.id, isSameUnit(from, into));
    // In order of id, as the expiry of proofs locks their cases.
    for (const id of supersededIds.sort()) await supersedeReview(trx, id, now);
    await moveReviews(trx, from.id, into.id);
    await moveReports(trx, subjectOf('place', from.id), subjectOf('place', into.id));
    await moveSavedPlaces(trx, from.id, into.id);
    await redirectPlace(trx, from.id, into.id);

    const event = { action: 'merge_place', note: input.note, ...madeBy(viewer) } as const;
    for (const { id } of [from, into]) await recordChange(trx, subjectOf('place', id), event);
  },
  follow: (services, { into }) => discountClaimantsOf(services, into),
  answer: (db, { into }, viewer) => readPlaceCase(db, into, viewer),
});
