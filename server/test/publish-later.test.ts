import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { aPlace, aReview, CAFERAGA } from '../../test/support/samples';
import { anImage, aPdf, upload } from './support/files';
import { invalid, refused, testServer } from './support/test-server';

const server = await testServer();
const PIN = { lat: 40.985, lon: 29.026 };

test('nobody else can see or infer a pending review, or the place added for it, until its month', async () => {
  const known = await server.addPlace({ addressText: 'Gizli Sk. No:3', unit: '1' });
  await server.addReview(known.id);
  await server.addPlace();
  let watcher = await server.member({ role: 'moderator' });
  await watcher.call('savePlace', { id: known.id });

  async function everythingVisible() {
    await server.runJobs();
    const reads = [
      ['searchPlaces', {}],
      ['searchPlaces', { q: 'gizli' }],
      ['searchPlaces', { q: 'saklıbahçe' }],
      ['geocode', { q: 'Saklıbahçe Sk. Kadıköy' }],
      ['getMap', { bbox: '26,36,45,42', zoom: 6 }],
      ['getMap', { bbox: '29.02,40.98,29.03,40.99', zoom: 17 }],
      ['listNearbyPlaces', PIN],
      ['getPlace', { id: known.id }],
      ['getPlaceSummary', { id: known.id }],
      ['getBuilding', { id: known.buildingId }],
      ['listBuildingPlaces', { id: known.buildingId }],
      ['listBuildingReviews', { id: known.buildingId }],
      ['getDistrictSummary', CAFERAGA],
      ['listNotifications'],
      ['listProofQueue'],
      ['listReportQueue'],
      ['getQueues'],
      ['getPlaceCase', { id: known.id }],
      ['listReviewsToModerate', { id: known.id }],
    ];
    return Promise.all(reads.map((read) => watcher.call(...read)));
  }
  const before = await everythingVisible();

  const author = await server.member();
  const added = [
    await author.call(
      'createPlace',
      aPlace({ addressText: 'Gizli Sk. No:3', unit: '2', concealed: true }),
    ),
    await author.call('createPlace', aPlace({ addressText: 'Saklıbahçe Sk. 1', concealed: true })),
  ];
  for (const place of [known, ...added]) {
    const review = {
      ...(await author.call(
        'createReview',
        aReview(place.id, { publishMonth: '2026-08', facts: { damp: 'yes' } }),
      )),
      author,
    };
    expect(review).toMatchObject({ status: 'pending', publishMonth: '2026-08' });
    await upload(review, 'Photo', await anImage().jpeg().toBuffer());
    await upload(review, 'Proof', aPdf());
    await author.call('editReview', { id: review.id, title: 'Call 0532 000 00 00' });
    for (const name of ['getReviewCase', 'getProof', 'addVote', 'hideReview'])
      expect(await watcher.send(name, { id: review.id })).toMatchObject(refused(404, 'not_found'));
  }
  expect(await everythingVisible()).toEqual(before);

  for (const [moment, reviewCount] of [
    ['2026-07-31T20:59Z', 1],
    ['2026-07-31T21:00Z', 2],
  ]) {
    server.setClock(moment);
    await server.runJobs();
    expect(await server.visitor.call('getPlace', { id: known.id })).toMatchObject({ reviewCount });
  }
  watcher = await server.member(watcher);
  expect((await watcher.call('searchPlaces')).items).toHaveLength(4);
  expect((await watcher.call('listNotifications')).items).toHaveLength(1);
  expect((await watcher.call('getPlace', { id: known.id })).reviews.items[0]).toMatchObject({
    createdAt: expect.stringMatching(/^2026-08-01/),
    editedAt: null,
  });
});

test('its author can move the month or publish early, but not unpublish', async () => {
  const place = await server.addPlace();
  const { id, author } = await server.addReview(place.id, { publishMonth: '2027-03' });
  expect(await author.send('editReview', { id, publishMonth: '2026-01' })).toMatchObject(
    invalid('publishMonth', 'not_a_later_month'),
  );
  expect(await author.call('editReview', { id, publishMonth: '2027-05' })).toMatchObject({
    publishMonth: '2027-05',
  });
  expect(await author.call('publishReview', { id })).toMatchObject({
    status: 'published',
    publishMonth: null,
  });
  expect(await author.send('publishReview', { id })).toMatchObject(refused(409, 'wrong_status'));
  expect(await author.send('editReview', { id, publishMonth: '2027-05' })).toMatchObject(
    refused(409, 'wrong_status'),
  );
});

test('its month publishes no review whose author left or was suspended, and none under a unit that a merge added', async () => {
  server.setClock('2026-12-31T20:55Z');
  const [flat, building] = [await server.addPlace({ unit: '3' }), await server.addPlace()];
  const facts = { dues: { amount: 900, currency: 'TRY' } };
  const add = ({ id }) => server.addReview(id, { publishMonth: '2027-01', facts });
  const [due, left, suspended, withoutUnit] = await Promise.all(
    [flat, flat, flat, building].map(add),
  );
  const moderator = await server.member({ role: 'moderator' });
  await left.author.call('deleteMe');
  const spam = await suspended.author.call('createReview', aReview((await server.addPlace()).id));
  await moderator.call('suspendAccount', { reviewId: spam.id, reason: 'spam' });
  await moderator.call('mergePlace', { id: building.id, into: flat.id });

  server.setClock('2026-12-31T21:00Z');
  await server.runJobs();
  expect((await moderator.call('listPlaceReviews', { id: flat.id })).items).toMatchObject([
    { id: due.id },
  ]);
  expect(await moderator.call('getReviewCase', { id: withoutUnit.id })).toMatchObject({
    status: 'published',
    place: { unit: null },
  });
  expect((await moderator.call('getPlaceSummary', { id: flat.id })).amounts).toMatchObject([
    { year: 2027 },
  ]);
});

test('a proof that it outwaits is deleted on time, and asked for again at publication', async () => {
  server.setClock('2027-02-01T09:00Z');
  const review = await server.addReview((await server.addPlace()).id, { publishMonth: '2027-08' });
  await upload(review, 'Proof', aPdf());
  const news = { type: 'proof_decided', action: 'expire_proof', reviewId: review.id };
  for (const [day, status, told] of [
    ['2027-04-01', 'submitted', 0],
    ['2027-04-03', 'expired', 1],
    ['2027-07-31', 'expired', 1],
    ['2027-08-01', 'expired', 2],
    ['2027-08-02', 'expired', 2],
  ]) {
    server.setClock(`${day}T09:00Z`);
    await server.runJobs();
    review.author = await server.member(review.author);
    const read = async (name) => (await review.author.call(name)).items;
    expect(await read('listMyReviews'), day).toMatchObject([{ proof: { status } }]);
    expect(await read('listNotifications'), day).toMatchObject(Array(told).fill(news));
  }
  await upload(review, 'Proof', aPdf());
  const moderator = await server.member({ role: 'moderator' });
  expect((await moderator.call('listProofQueue')).items).toMatchObject([{ id: review.id }]);
});

test('a review that cannot be published holds up no other', async () => {
  server.setClock('2027-09-01T09:00Z');
  const { id } = await server.addPlace();
  const schedule = async () => (await server.addReview(id, { publishMonth: '2027-10' })).id;
  const [first, second] = [await schedule(), await schedule()].sort();
  const staysPending = sql`check (id <> ${sql.lit(first)} or status = 'pending')`;
  await sql`alter table reviews add ${staysPending}`.execute(server.db);
  server.setClock('2027-10-01T09:00Z');
  await expect(server.runJobs()).rejects.toThrow('check constraint');
  expect((await server.visitor.call('listPlaceReviews', { id })).items).toMatchObject([
    { id: second },
  ]);
});
