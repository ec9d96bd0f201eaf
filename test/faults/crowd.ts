import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { anImage, aPdf } from '../../server/test/support/files';
import { aPlace, aReview } from '../support/samples';
import { newTally, patientCaller } from './caller';

const TENANTS_AT_ONCE = 8;
const PHOTO = await anImage(400, 300).jpeg().toBuffer();

/** Tenants who read and write without pause, and note every write that the server acknowledged. */
export function startCrowd({ instances, mail }) {
  const tally = newTally();
  /** Each is a table with values that exactly one of its rows must have. */
  const acknowledged = [];
  const reviews = [];

  async function signIn(among) {
    const visitor = patientCaller(among, tally);
    const email = `${randomUUID()}@rental.test`;
    await visitor.call('requestCode', { email });
    // A code works once, so after a lost reply the tenant starts again.
    const session = await visitor.call(
      'verifyCode',
      { email, code: mail.codeFor(email) },
      'wrong_code',
    );
    if (!session) return signIn(among);
    acknowledged.push(['users', { email }]);
    return { ...patientCaller(among, tally, session.accessToken), ...session };
  }

  async function writeReview(among = instances) {
    const author = await signIn(among);
    const authorId = author.user.id;
    // Few enough doors for tenants to meet in a building, but no thousand flats behind one.
    const addressText = `Örnek Sk. No:${randomInt(1, 50)}`;
    const place = await author.call(
      'createPlace',
      aPlace({ addressText, lat: 40.98 + Math.random() / 100 }),
    );
    acknowledged.push(['places', { createdBy: authorId }]);
    const { id } = await author.call(
      'createReview',
      aReview(place.id, { overall: randomInt(1, 6) }),
    );
    acknowledged.push(['reviews', { authorId }]);
    return { id, placeId: place.id, author };
  }

  async function attach({ id, author }, request, table, bytes) {
    const { uploadUrl } = await author.call(request, { id, idempotencyKey: randomUUID() });
    await author.transfer(uploadUrl, bytes);
    acknowledged.push([table, { reviewId: id }]);
  }

  /** Others' reports may have hidden the review by now. */
  async function react(reader, { id, placeId }) {
    await reader.call('searchPlaces', { city: 'İstanbul' });
    await reader.call('getPlace', { id: placeId });
    if (await reader.call('addVote', { id }, 'not_found'))
      acknowledged.push(['helpfulVotes', { reviewId: id, userId: reader.user.id }]);
    if (await reader.call('reportReview', { id, reason: 'false' }, 'not_found', 'already_reported'))
      acknowledged.push(['reports', { subjectId: id, reporterId: reader.user.id }]);
  }

  async function visit(among) {
    const review = await writeReview(among);
    const { author } = review;
    await attach(review, 'requestPhotoUpload', 'photos', PHOTO);
    await attach(review, 'requestProofUpload', 'proofDocuments', aPdf(review.id));
    await author.transfer((await author.call('listMyReviews')).items[0].photos[0].url);
    // The newest, so that tenants meet on one review.
    if (reviews.length > 0) await react(author, reviews.at(-1));
    reviews.push(review);
  }

  let leaving = false;
  const gone = Promise.all(
    Array.from({ length: TENANTS_AT_ONCE }, async () => {
      while (!leaving) await visit();
    }),
  );

  async function until(holds) {
    while (!holds()) await sleep(20);
  }
  return {
    tally,
    acknowledged,
    reviews,
    writeReview,
    visit,
    /** Waits until this many more writes are acknowledged. */
    writes(count) {
      const goal = acknowledged.length + count;
      return until(() => acknowledged.length >= goal);
    },
    /** Waits until the tenants have run into an error a good few times more. */
    meets(code) {
      const goal = (tally.errors[code] ?? 0) + TENANTS_AT_ONCE;
      return until(() => tally.errors[code] >= goal);
    },
    leave() {
      leaving = true;
      return gone;
    },
  };
}
