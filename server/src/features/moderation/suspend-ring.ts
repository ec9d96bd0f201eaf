import { subjectOf } from '@rental/domain';
import { logEvent } from '../cases/events';
import { changeStatus } from '../reviews/change-status';
import { decision, madeBy } from './decision';
import { findAccount } from './find-account';
import { lockReviewAsSeen } from './decide-review';
import { lockAllBy, removeAll } from './remove-all';
import { suspend } from './suspensions';

export const suspendRing = decision<'suspendRing'>({
  async apply(trx, { reviews, restore = [], reason, note }, viewer) {
    const { user } = viewer;
    const sanction = { reason, note, ...madeBy(viewer) };
    const authorIds = [];
    for (const { id } of reviews) authorIds.push((await findAccount(trx, user.id, id)).userId);
    const written = await lockAllBy(
      trx,
      authorIds,
      restore.map(({ id }) => id),
    );

    for (const seen of reviews) {
      const { id, authorId } = await lockReviewAsSeen(trx, seen, user.id);
      await suspend(trx, authorId, id, sanction);
      await logEvent(trx, subjectOf('review', id), { ...sanction, action: 'suspend_and_remove' });
    }
    for (const seen of restore) {
      const review = await lockReviewAsSeen(trx, seen, user.id);
      await changeStatus(trx, review, { ...sanction, action: 'restore', reason: 'within_rules' });
    }
    await removeAll(trx, written, sanction);
  },
  answer: () => Promise.resolve(),
});
