import { expect, test } from 'vitest';
import { decide, upload } from '../../test/acceptance/moderation-steps';
import { pdf, photos } from '../../test/support/picked-files';
import { CAFERAGA } from '../../test/support/samples';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;

const cardOf = async ({ id }) =>
  (await visitor.call('searchPlaces', CAFERAGA)).items.find((card) => card.id === id);

test("a card has its tenant's words, facts and rent, and follows every change at once", async () => {
  const silent = { quote: null, facts: [], rentBand: null, verified: false };
  const place = await server.addPlace();
  await server.addReview(place.id, { rent: 9_000, currency: 'TRY', publishMonth: '2026-09' });
  expect(await cardOf(place)).toMatchObject(silent);

  const review = await server.addReview(place.id, {
    body: 'The bedroom went mouldy every winter. Nobody ever came to look at it.',
    facts: { damp: 'yes', deposit: 'none', repairs: 'yes' },
    rent: 36_250,
    currency: 'TRY',
    tenancyEnd: '2025-11',
  });
  const moderator = await server.member({ role: 'moderator' });
  await upload(review, 'requestProofUpload', pdf(0.01).buffer);
  await decide(moderator, review, 'accept_proof');
  expect(await cardOf(place)).toMatchObject({
    quote: 'The bedroom went mouldy every winter.',
    facts: [
      { fact: 'deposit', answer: 'none' },
      { fact: 'damp', answer: 'yes' },
    ],
    rentBand: { low: 35_000, high: 40_000, currency: 'TRY', year: 2025 },
    verified: true,
  });

  const body = 'In the end the owner insulated the wall. It has been dry since.';
  await review.author.call('editReview', { id: review.id, body });
  expect((await cardOf(place)).quote).toBe('In the end the owner insulated the wall.');
  await decide(moderator, review, 'hide', 'spam');
  expect(await cardOf(place)).toMatchObject(silent);
  await decide(moderator, review, 'restore');
  await review.author.call('deleteReview', { id: review.id });
  expect(await cardOf(place)).toMatchObject(silent);
});

test('readers get the same replies for any two rents of one band, and the author the exact one', async () => {
  const { id, buildingId } = await server.addPlace({ addressText: 'Bant Sk. No:1' });
  const rents = (rent, amount) => ({
    rent,
    currency: 'TRY',
    facts: { firstRent: { amount, currency: 'TRY' } },
  });
  const review = await server.addReview(id);
  async function readAfter(edit) {
    expect(await review.author.call('editReview', { id: review.id, ...edit })).toMatchObject(edit);
    await server.runJobs();
    return Promise.all([
      ...['getPlace', 'listPlaceReviews', 'getPlaceSummary'].map((name) =>
        visitor.call(name, { id }),
      ),
      visitor.call('listBuildingReviews', { id: buildingId }),
      ...['searchPlaces', 'getDistrictSummary'].map((name) => visitor.call(name, CAFERAGA)),
    ]);
  }
  const replies = await readAfter(rents(36_250, 12_345));
  expect(await readAfter(rents(39_999, 13_999))).toEqual(replies);
  expect(replies[0].reviews.items).toMatchObject([
    { ...rents(37_500, 13_000), rentBand: { low: 35_000, high: 40_000 } },
  ]);
});

test("a place's photos include those of reviews beyond its first page", async () => {
  const { id } = await server.addPlace({ addressText: 'Resim Sk. No:1' });
  const oldest = await server.addReview(id);
  await upload(oldest, 'requestPhotoUpload', (await photos(1))[0].buffer);
  for (let count = 1; count < 24; count++) await server.addReview(id);
  const place = await visitor.call('getPlace', { id });
  expect(place.reviews.items.flatMap((review) => review.photos)).toEqual([]);
  expect(place.photos).toMatchObject([{ reviewId: oldest.id }]);
  expect((await fetch(place.photos[0].url)).status).toBe(200);
});

test('each level of districts has its number of published reviews', async () => {
  const inCankaya = { city: 'Ankara', county: 'Çankaya', lat: 39.9, lon: 32.86 };
  for (const [neighbourhood, type] of [
    ['Kızılay', 'home'],
    ['Kızılay', 'office'],
    ['Ayrancı', 'home'],
  ])
    await server.addReview((await server.addPlace({ ...inCankaya, neighbourhood, type })).id);
  await server.addPlace({ ...inCankaya, neighbourhood: 'Bahçelievler' });
  await server.runJobs();
  const counts = async (above) => (await visitor.call('countDistrictReviews', above)).items;
  expect(await counts({})).toContainEqual({ name: 'Ankara', reviewCount: 3 });
  expect(await counts({ city: 'ankara' })).toEqual([{ name: 'Çankaya', reviewCount: 3 }]);
  expect(await counts({ city: 'Ankara', county: 'Çankaya' })).toEqual([
    { name: 'Ayrancı', reviewCount: 1 },
    { name: 'Kızılay', reviewCount: 2 },
  ]);
  expect(await visitor.send('countDistrictReviews', { city: 'Atlantis' })).toMatchObject(
    invalid('city', 'unknown_district'),
  );
});
