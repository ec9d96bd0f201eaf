import {
  addMonths,
  currentMonth,
  fold,
  placeTitle,
  type OwnReview,
  type ReportReason,
  type ReviewDecision,
} from '@rental/domain';
import { samplePdf } from '../sample-pdf';
import { samplePhoto } from '../sample-photo';
import type { Stage } from './stage';

/** Something that happens to a sample review. `author` is the member who wrote it. */
export type Step = (stage: Stage, review: OwnReview, author: string) => Promise<unknown>;

const moderatorOf = (stage: Stage) => stage.member('moderator', 'moderator');

async function upload({ uploadUrl }: { uploadUrl: string }, body: Buffer) {
  const { ok, status } = await fetch(uploadUrl, { method: 'PUT', body });
  if (!ok) throw new Error(`A sample file was answered with ${status}.`);
}

export const photographed: Step = async (stage, { id }, author) => {
  const { call } = await stage.member(author);
  for (let count = stage.random.between(1, 3); count > 0; count--) {
    const slot = await call('requestPhotoUpload', { id, idempotencyKey: stage.random.uuid() });
    await upload(slot, await samplePhoto(stage.random));
  }
};

export const proofSent: Step = async (stage, { id, place, tenancyStart }, author) => {
  const { call } = await stage.member(author);
  await upload(
    await call('requestProofUpload', { id, idempotencyKey: stage.random.uuid() }),
    samplePdf([
      'ORNEK KIRA SOZLESMESI (SAMPLE TENANCY AGREEMENT)',
      `Adres: ${fold(`${placeTitle(place)}, ${place.county}`).toUpperCase()}`,
      `Baslangic: ${tenancyStart}`,
    ]),
  );
};

export const foundHelpful: Step = async (stage, { id }) => {
  for (let reader = stage.random.between(1, 5); reader > 0; reader--)
    await (await stage.member(`reader${reader}`)).call('addVote', { id });
};

export const saved: Step = async (stage, { placeId }) =>
  (await stage.member('renter')).call('savePlace', { id: placeId });

export const endsWith =
  (sentence: string): Step =>
  async (stage, { id, body }, author) =>
    (await stage.member(author)).call('editReview', { id, body: `${body} ${sentence}` });

export const reported =
  (reason: ReportReason, note?: string): Step =>
  async (stage, { id }) =>
    // One reader for each reason, so that they build up a record.
    (await stage.member(`reader-${reason}`)).call('reportReview', { id, reason, note });

export const objectedTo =
  (text: string): Step =>
  async (stage, { id }) =>
    (await stage.member('objector')).call('sendNotice', { reviewId: id, reason: 'false', text });

export const decided =
  (action: ReviewDecision, reason?: string): Step =>
  async (stage, { id }) => {
    const { call } = await moderatorOf(stage);
    const { version } = await call('getReviewCase', { id });
    return call('decideReview', { id, version, action, reason });
  };

export const appealed =
  (text: string): Step =>
  async (stage, { id }, author) =>
    (await stage.member(author)).call('appealReview', { id, text });

export const answered =
  (text: string): Step =>
  async (stage, review) => {
    const owner = await stage.member('owner');
    const moderator = await moderatorOf(stage);
    const claim = await owner.call('createClaim', { placeId: review.placeId });
    await upload(claim, samplePdf(['ORNEK TAPU (SAMPLE DEED)']));
    await moderator.call('decideClaim', {
      id: claim.id,
      version: (await moderator.call('getClaimCase', { id: claim.id })).version,
      action: 'accept_claim',
    });

    const { id } = await owner.call('saveAnswer', { id: review.id, text });
    const { version } = await moderator.call('getAnswerCase', { id });
    await moderator.call('decideAnswer', { id, version, action: 'accept_answer' });
  };

const allRated = (stars: number) => ({
  overall: stars,
  owner: stars,
  building: stars,
  location: stars,
  fees: stars,
});

/** The next tenant adds the flat again, reviews it there, and then sees the mistake. */
export const listedTwice =
  (words: { title: string; body: string }): Step =>
  async (stage, { place, tenancyEnd }) => {
    const { call } = await stage.member('next-tenant');
    const { lat, lon } = await call('getPlace', { id: place.id });
    const idempotencyKey = stage.random.uuid();
    const twin = await call('createPlace', { ...place, lat: lat + 0.0001, lon, idempotencyKey });
    const tenancyStart = tenancyEnd ?? currentMonth(stage.services.now());
    const placeId = twin.id;
    await call('createReview', { ...allRated(3), ...words, tenancyStart, placeId, idempotencyKey });
    const text = 'Bu adres iki kez eklenmiş, yorumlar iki kayda bölünüyor.';
    await call('sendNotice', { placeId, reason: 'other', text });
  };

/** New accounts praise the place, half an hour apart, each under one of these titles. */
export const drownedOut =
  (daysAgo: number, praise: string, titles: string[]): Step =>
  async (stage, { placeId, tenancyStart }) => {
    for (const [index, title] of titles.entries()) {
      stage.setDaysAgo(daysAgo - index / 48);
      const { call } = await stage.member(`ring${index + 1}`);
      await call('createReview', {
        ...allRated(5),
        title,
        body: `${praise} ${title}!`,
        tenancyStart: addMonths(tenancyStart, index),
        placeId,
        idempotencyKey: stage.random.uuid(),
      });
    }
  };

export const hoursAgo =
  (hours: number): Step =>
  (stage) =>
    Promise.resolve(stage.setDaysAgo(hours / 24));
