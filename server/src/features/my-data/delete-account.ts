import type { Handler } from '../../http/handler';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { closeAccount } from '../accounts/close-account';
import { eraseClaimsBy } from '../owners/erase-claims';
import { eraseReviews, reviewsBy } from './erase-reviews';

export const deleteMe: Handler<'deleteMe'> = async (services, _input, { user }) => {
  const { db, now } = services;
  // Two reviews that turned to "Former user" together would show an owner where a tenant moved.
  // So only a lone published one waits for the purge, and the others go before the name changes.
  const reviews = await reviewsBy(db, user.id);
  const published = reviews.filter(({ counted }) => counted);
  const staying = published.length === 1 ? published[0] : undefined;
  await eraseReviews(
    db,
    reviews.filter((review) => review !== staying),
    now(),
  );
  await eraseClaimsBy(db, user.id);

  await deletingTransaction(services, async (trx) => {
    await noteDeletion(trx, user.id);
    await closeAccount(trx, user.id, now());
  });
};
