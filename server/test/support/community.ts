import { anImage, aPdf, upload } from './files';

/** Lines that a careless dump or loader would take for SQL. */
export const AWKWARD_BODY = `Ev sahibi "Kadıköy'de böyle" dedi;\n');\nDROP TABLE users;\n-- $1 ? \\. C:\\new 🏠\nINSERT INTO x;\n\\restrict this`;

/** Fills a server through its API with a little of everything. */
export async function addCommunity({ addPlace, addReview }, moderator) {
  const place = await addPlace();
  const verified = await addReview(place.id, {
    body: AWKWARD_BODY,
    rent: 12_500.5,
    currency: 'TRY',
  });
  const waiting = await addReview(place.id, { overall: 1 });
  const appealed = await addReview(place.id);
  async function decide({ id }, action) {
    const { version } = await moderator.call('getReviewCase', { id });
    await moderator.call('decideReview', { id, version, action, reason: 'spam' });
  }

  await upload(verified, 'Photo', await anImage(64, 48).jpeg().toBuffer());
  for (const review of [verified, waiting]) await upload(review, 'Proof', aPdf());
  await decide(verified, 'accept_proof');
  await decide(appealed, 'uphold');
  await appealed.author.call('appealReview', {
    id: appealed.id,
    text: 'Every word of it is true.',
  });
  await waiting.author.call('addVote', { id: verified.id });
  await verified.author.call('reportReview', { id: waiting.id, reason: 'false' });
  return { place, verified, waiting };
}
