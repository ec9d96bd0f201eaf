import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Handler } from '../../http/handler';
import { inBatches } from '../../infra/database/in-batches';
import type { Db } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { personOf } from '../accounts/people';
import { USER_COLUMNS } from '../accounts/users';
import { BUILDING_COLUMNS } from '../buildings/building-queries';
import { APPEAL_COLUMNS } from '../cases/appeals';
import { OWN_REPORT_COLUMNS } from '../cases/reports';
import { sanctionsOf } from '../moderation/sanctions';
import { inboxOf, IS_PUBLIC } from '../notifications/inbox';
import { notificationSettingsOf } from '../notifications/settings';
import { answersBy } from '../owners/answers';
import { sentClaims } from '../owners/claim-queries';
import { ADDRESS_COLUMNS } from '../places/place-queries';
import { ownReviews } from '../reviews/own-reviews';
import { toInsiderView } from '../reviews/review-columns';
import { savedAddresses } from '../shortlist/saved-addresses';
import { savedBuildings } from '../shortlist/saved-buildings';
import { savedPlaces } from '../shortlist/saved-places';
import { reviewsIn } from './participation';

type Lists = Record<string, AsyncIterable<object[]>>;

async function* reviewsOf(db: Db, userId: string, links: PhotoLinks) {
  const query = ownReviews(db).where('authorId', '=', userId);
  for await (const reviews of inBatches(db, query, 'createdAt', 'id'))
    yield reviews.map((review) => toInsiderView(review, links));
}

const subjectIf = (type: 'review' | 'answer') =>
  sql<string | null>`case when subject_type = ${type} then cases.subject_id end`.as(`${type}Id`);

const isPublic = (reviewId: string) =>
  sql<boolean>`(select ${IS_PUBLIC} from reviews where reviews.id = ${sql.raw(reviewId)})`;

/** The review that a row of `cases` is about, itself or through a published answer. */
const REPORTED_REVIEW = `coalesce((select review_id from answers
  where answers.id = cases.subject_id and answers.status = 'published'), cases.subject_id)`;

/** What grows with use. None of it is read until the reply reaches it. */
function listsOf(db: Db, userId: string, links: PhotoLinks): Lists {
  const reviewIds = db.selectFrom('reviews').select('id').where('authorId', '=', userId);
  return {
    appleAccounts: inBatches(
      db,
      db.selectFrom('appleAccounts').select('subject').where('userId', '=', userId),
      'subject',
    ),
    signIns: inBatches(
      db,
      db.selectFrom('sessions').select(['id', 'lastUsedAt']).where('userId', '=', userId),
      'id',
    ),
    reviews: reviewsOf(db, userId, links),
    earlierTexts: inBatches(
      db,
      db.selectFrom('reviewRevisions').selectAll().where('reviewId', 'in', reviewIds),
      'reviewId',
      'revision',
    ),
    placesAdded: inBatches(
      db,
      db
        .selectFrom('places')
        .select([...ADDRESS_COLUMNS, 'lat', 'lon', 'createdAt'])
        .where('createdBy', '=', userId),
      'id',
    ),
    placesBarredFrom: inBatches(
      db,
      db
        .selectFrom('reviewBlocks')
        .select(['placeId', 'expiresAt'])
        .where('personId', '=', personOf(userId)),
      'placeId',
    ),
    shortlist: inBatches(db, savedPlaces(db, userId).select([...ADDRESS_COLUMNS, 'savedAt']), 'id'),
    savedBuildings: inBatches(
      db,
      savedBuildings(db, userId).select([...BUILDING_COLUMNS, 'savedAt']),
      'id',
    ),
    savedAddresses: inBatches(db, savedAddresses(db, userId).select('savedAt'), 'id'),
    votes: inBatches(
      db,
      reviewsIn(db, 'helpfulVotes', userId).where(isPublic('review_id')),
      'reviewId',
    ),
    hiddenReviews: inBatches(
      db,
      reviewsIn(db, 'hiddenReviews', userId).where(isPublic('review_id')),
      'reviewId',
    ),
    reports: inBatches(
      db,
      db
        .selectFrom('reports')
        .innerJoin('cases', 'cases.subjectId', 'reports.subjectId')
        .select([...OWN_REPORT_COLUMNS, subjectIf('review'), subjectIf('answer')])
        .where('reporterId', '=', userId)
        .where('source', '=', 'user')
        .where(isPublic(REPORTED_REVIEW)),
      'id',
    ),
    appeals: inBatches(
      db,
      db.selectFrom('appeals').select(APPEAL_COLUMNS).where('reviewId', 'in', reviewIds),
      'id',
    ),
    claims: inBatches(db, sentClaims(db).where('userId', '=', userId), 'id'),
    answers: inBatches(db, answersBy(db, userId), 'id'),
    notifications: inBatches(db, inboxOf(db, userId), 'createdAt', 'id'),
  };
}

/** One JSON object, of `start`'s fields and then the lists. */
async function* toJson(start: object, lists: Lists) {
  yield JSON.stringify(start).slice(0, -1);
  for (const [name, batches] of Object.entries(lists)) {
    yield `,"${name}":[`;
    let separator = '';
    for await (const batch of batches) {
      yield separator + JSON.stringify(batch).slice(1, -1);
      separator = ',';
    }
    yield ']';
  }
  yield '}';
}

/** Streamed, so that memory holds one batch of rows however much an account has written. */
export const exportMyData: Handler<'exportMyData'> = async (
  { db, now },
  _input,
  { user: { id }, links },
) => {
  const start = {
    exportedAt: now().toISOString(),
    account: await db
      .selectFrom('users')
      .select([...USER_COLUMNS, 'email', 'pushToken', 'rulesVersion', 'rulesAcceptedAt'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow(),
    notificationSettings: await notificationSettingsOf(db, id),
    standing: await sanctionsOf(db, id),
  };
  return Readable.from(toJson(start, listsOf(db, id, links)), { objectMode: false });
};
