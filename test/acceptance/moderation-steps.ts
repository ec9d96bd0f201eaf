import { randomUUID } from 'node:crypto';

export const moderatorOf = (product) => product.member({ email: 'moderator@rental.test' });

/** A review on a place of its own, reported by `reports` different people. */
export async function reportedReview(product, fields = {}, reports = 1) {
  const place = await product.addPlace();
  const review = await product.addReview(place.id, fields);
  for (let sent = 0; sent < reports; sent++)
    await (await product.member()).call('reportReview', { id: review.id, reason: 'abusive' });
  return review;
}

/** A decision made elsewhere, as by a colleague. */
export async function decide(moderator, { id }, action, reason = null) {
  const { version } = await moderator.call('getReviewCase', { id });
  return moderator.call('decideReview', { id, version, action, reason });
}

export async function upload({ id, author }, endpoint, body) {
  const { uploadUrl } = await author.call(endpoint, { id, idempotencyKey: randomUUID() });
  const type = endpoint === 'requestProofUpload' ? 'application/pdf' : 'image/jpeg';
  const reply = await fetch(uploadUrl, { method: 'PUT', body, headers: { 'content-type': type } });
  if (!reply.ok) throw new Error(await reply.text());
}

export const asItsAuthorSees = async ({ author }) => (await author.call('listMyReviews')).items[0];
