import fc from 'fast-check';
import { expect, test } from 'vitest';
import { middleOfBand } from '@rental/domain';
import { aReview } from '../../test/support/samples';
import { aPdf, upload } from './support/files';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;
const lira = (amount) => ({ amount, currency: 'TRY' });

async function decide({ id }, action) {
  const moderator = await server.member({ role: 'moderator' });
  const { version } = await moderator.call('getReviewCase', { id });
  await moderator.call('decideReview', { id, version, action, reason: 'Because' });
}

async function summaryOf(district) {
  await server.runJobs();
  return (await visitor.call('getDistrictSummary', district)).items;
}

test('facts are checked, counted per place and per building, and can be taken back', async () => {
  const flat = await server.addPlace({ addressText: 'Defne Sk. No:4', unit: '1' });
  const neighbour = await server.addPlace({ addressText: 'DEFNE SOKAĞI 4', unit: '2' });
  await server.addReview((await server.addPlace({ addressText: 'Defne Sk. No:40' })).id, {
    facts: { damp: 'no' },
  });
  await server.addReview(flat.id, {
    building: 2,
    tenancyEnd: '2025-01',
    facts: { deposit: 'all', dues: lira(900) },
  });
  const second = await server.addReview(flat.id, {
    overall: 1,
    building: 2,
    tenancyEnd: '2023-01',
    facts: { deposit: 'part', dues: lira(300) },
  });
  await server.addReview(neighbour.id, { building: 5, facts: { damp: 'yes' } });

  await server.runJobs();
  const deposit = { fact: 'deposit', answer: 'all', count: 1, total: 2 };
  expect(await visitor.call('getPlaceSummary', { id: flat.id })).toMatchObject({
    histogram: [1, 0, 0, 1, 0],
    facts: [deposit],
    amounts: [{ fact: 'dues', amount: 900, year: 2025 }],
    building: {
      otherUnits: [{ id: neighbour.id }],
      reviewCount: 3,
      avgBuilding: 3,
      facts: [{ fact: 'damp', count: 1, total: 1 }],
    },
  });
  expect((await visitor.call('getPlace', { id: flat.id })).avgBuilding).toBe(2);

  const edit = (changes) => second.author.send('editReview', { id: second.id, ...changes });
  expect((await edit({ overall: 2 })).body.facts).toEqual({ deposit: 'part', dues: lira(300) });
  expect(await edit({ facts: { damp: 'maybe' } })).toMatchObject(invalid('facts.damp', 'invalid'));
  expect(await edit({ facts: { firstRent: lira(0) } })).toMatchObject(
    invalid('facts.firstRent.amount', 'not_positive'),
  );
  expect((await edit({ facts: {} })).body.facts).toEqual({});
});

test('a district keeps types and currencies apart, needs five rents for a median, and follows removals and merges', async () => {
  const county = { city: 'İzmir', county: 'Karşıyaka' };
  const district = { ...county, neighbourhood: 'Bostanlı' };
  const home = await server.addPlace(district);
  const elsewhere = await server.addPlace({ ...county, neighbourhood: 'Alaybey' });
  const reviews = [];
  for (const rent of [10_000, 30_000, 20_000, 90_000, 15_000])
    reviews.push(
      await server.addReview(home.id, {
        rent,
        currency: 'TRY',
        facts: { damp: 'yes', noise: 'no' },
      }),
    );
  await server.addReview(elsewhere.id, { overall: 5, rent: 500, currency: 'EUR' });
  await server.addReview((await server.addPlace({ ...district, type: 'office' })).id, {
    rent: 70_000,
    currency: 'TRY',
  });

  expect(await summaryOf(county)).toMatchObject([
    {
      type: 'home',
      placeCount: 2,
      reviewCount: 6,
      avgOverall: 4.2,
      early: false,
      problems: [{ fact: 'damp', count: 5, total: 5 }],
      rents: [{ currency: 'TRY', year: 2026, median: 21_500, count: 5 }],
    },
    { type: 'office', reviewCount: 1, early: true, rents: [] },
  ]);
  expect((await visitor.call('rankNeighbourhoods', county)).items).toMatchObject([
    { neighbourhood: 'Bostanlı', avgOverall: 4 },
    { neighbourhood: 'Alaybey', early: true },
  ]);

  await decide(reviews[0], 'uphold');
  await reviews[1].author.call('editReview', { id: reviews[1].id, overall: 1 });
  expect((await summaryOf(district))[0]).toMatchObject({
    reviewCount: 4,
    avgOverall: 3.3,
    rents: [],
  });
  await (
    await server.member({ role: 'moderator' })
  ).call('mergePlace', { id: elsewhere.id, into: home.id });
  expect((await summaryOf(district))[0]).toMatchObject({
    placeCount: 1,
    reviewCount: 5,
    avgOverall: 3.6,
  });
  expect(await summaryOf({ city: 'izmir' })).toEqual(await summaryOf(district));
});

test('a district’s median is that of the rents now published, and a deleted rent leaves no trace', async () => {
  const district = { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Bahçelievler' };
  const { id } = await server.addPlace(district);
  const rents = fc.array(fc.constantFrom(900, 1000, 1000.5, 7777, 20_000), { maxLength: 5 });
  const published = [];
  async function deleteOldest(count) {
    for (const { author, id } of published.splice(0, count))
      await author.call('deleteReview', { id });
  }

  await fc.assert(
    fc.asyncProperty(rents, fc.nat(4), async (added, deleted) => {
      for (const rent of added)
        published.push(await server.addReview(id, { rent, currency: 'TRY' }));
      await deleteOldest(deleted);
      const sorted = published.map(({ rent }) => middleOfBand(rent)).sort((a, b) => a - b);
      const count = sorted.length;
      const median = (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
      for (const level of [district, { city: 'Ankara' }])
        expect((await summaryOf(level))[0].rents).toMatchObject(
          count < 5 ? [] : [{ median, count }],
        );
    }),
    { numRuns: 30, examples: [[[900, 20_000, 1000, 7777, 7777, 1000.5], 0]], endOnFailure: true },
  );

  await deleteOldest(Infinity);
  await server.runJobs();
  const kept = server.db.selectFrom('districtTotals').select('rents').where('city', '=', 'Ankara');
  expect(await kept.execute()).toEqual(Array(3).fill({ rents: '' }));
});

test('a place’s last rent is that of the latest tenancy, as the middle of its band', async () => {
  const { id } = await server.addPlace();
  for (const [tenancyEnd, rent] of [
    ['2025-12', 41_234],
    ['2025-01', 12_000],
  ])
    await server.addReview(id, {
      tenancyEnd,
      rent,
      currency: 'TRY',
      facts: { firstRent: lira(5123) },
    });
  expect(await visitor.call('getPlaceSummary', { id })).toMatchObject({
    rent: { amount: 42_500, year: 2025 },
    amounts: [{ fact: 'firstRent', amount: 5500 }],
  });
});

test('facts are tidied, and only those of the place’s type are counted', async () => {
  const { id } = await server.addPlace({ type: 'office', addressText: 'Manolya Sk. No:8' });
  const facts = { parking: 'yes', heating: 'stove' };
  for (const typed of [facts, { ...facts, parking: ' yes ' }, { ...facts, constructor: 'yes' }])
    expect((await server.addReview(id, { facts: typed })).facts).toEqual(facts);
  expect((await visitor.call('getPlaceSummary', { id })).facts).toEqual([
    { fact: 'parking', answer: 'yes', count: 3, total: 3 },
  ]);
});

test('reviews can be read most helpful first, or verified only', async () => {
  const { id } = await server.addPlace();
  const [helpful, verified, newest] = [
    await server.addReview(id),
    await server.addReview(id),
    await server.addReview(id),
  ];
  await newest.author.call('addVote', { id: helpful.id });
  await upload(verified, 'Proof', aPdf());
  await decide(verified, 'accept_proof');
  const ids = async (view) =>
    (await visitor.call('listPlaceReviews', { id, ...view })).items.map((review) => review.id);
  expect((await ids({ sort: 'helpful' }))[0]).toBe(helpful.id);
  expect(await ids({ verified: 'true' })).toEqual([verified.id]);
});

test("a shortlist follows merges and alerts to others' new reviews", async () => {
  const [saved, survivor] = [await server.addPlace(), await server.addPlace()];
  const reader = await server.member();
  await Promise.all([1, 2].map(() => reader.call('savePlace', { id: saved.id })));
  await (
    await server.member({ role: 'moderator' })
  ).call('mergePlace', { id: saved.id, into: survivor.id });
  expect((await reader.call('listSavedPlaces')).items).toMatchObject([{ id: survivor.id }]);

  await reader.call('createReview', aReview(survivor.id));
  const review = await server.addReview(survivor.id);
  await reader.call('unsavePlace', { id: saved.id });
  await server.addReview(survivor.id);
  expect((await reader.call('listNotifications')).items).toMatchObject([
    { type: 'saved_place_reviewed', reviewId: review.id },
  ]);
});
