import { isDeepStrictEqual } from 'node:util';
import { Refusal, rentYear, reviewContent, validate, type ReviewContent } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { refuseClaimant } from '../places/claims-on';
import { recalcPlace } from '../places/recalc-place';
import { lockOwnReview } from './lock-review';
import { readOwnReview } from './own-reviews';
import { flagPersonalData } from './personal-data-flag';
import { recordAction } from './record-action';
import { withTenancyDates, withTenancyMonths } from './review-columns';
import { checkLater } from './unchecked-reviews';

export const editReview: Handler<'editReview'> = (
  services,
  { id, publishMonth, ...changes },
  { user, links, spend },
) =>
  deletingTransaction(services, async (trx) => {
    const stored = withTenancyMonths(await lockOwnReview(trx, id, user.id));
    // A hidden or removed review that comes under its author's claim is not set aside.
    await refuseClaimant(trx, user.id, stored.placeId);
    if (stored.final) throw new Refusal('wrong_status');
    const editedAt = services.now();
    const pending = stored.status === 'pending';
    if (publishMonth && !pending) throw new Refusal('wrong_status');
    const rescheduled = publishMonth && publishMonth !== stored.publishMonth;
    if (rescheduled)
      await trx.updateTable('reviews').set({ publishMonth }).where('id', '=', id).execute();

    // Rules that span two fields can only be checked on the whole.
    const content = validate(reviewContent, { ...stored, ...changes }, editedAt);
    const changed = (...fields: (keyof ReviewContent)[]) =>
      fields.some((field) => !isDeepStrictEqual(content[field], stored[field]));
    const edited = changed(...(Object.keys(content) as (keyof ReviewContent)[]));
    const reworded = changed('title', 'body');
    if (edited || rescheduled) await spend(trx);
    // A restore must not publish it as it stood before.
    if (pending && (reworded || rescheduled))
      await noteDeletion(trx, id, stored.publishMonth, stored.revision);
    if (!edited) return readOwnReview(trx, id, links);

    if (reworded) {
      const { revision, title, body } = stored;
      await trx
        .insertInto('reviewRevisions')
        .values({ reviewId: id, revision, title, body, replacedAt: editedAt })
        .execute();
    }
    await trx
      .updateTable('reviews')
      .set({
        ...withTenancyDates(content),
        rentYear: changed('rent', 'currency', 'tenancyEnd')
          ? rentYear(content, editedAt)
          : stored.rentYear,
        // The proof vouched for the old start.
        verified: stored.verified && !changed('tenancyStart'),
        revision: stored.revision + Number(reworded),
        // Readers must not learn that a review was waiting.
        editedAt: pending ? null : editedAt,
      })
      .where('id', '=', id)
      .execute();
    await recordAction(trx, stored, { action: 'edit', actorId: user.id, createdAt: editedAt });
    if (reworded)
      await flagPersonalData(trx, { ...content, id, revision: stored.revision + 1 }, editedAt);
    if (!pending) await checkLater(trx, id);
    await recalcPlace(trx, stored.placeId);
    return readOwnReview(trx, id, links);
  });
