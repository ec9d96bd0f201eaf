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
      ['getDistrictSummary', CAFERAGA],
      ['listNotifications'],
      ['listProofQueue'],
    ];
    return Promise.all(reads.map((read) => watcher.call(...read)));
  }
  const before = await everythingVisible();

  const author = await server.member();
  const added = [
    await author.call('createPlace', aPlace({ addressText: 'Gizli Sk. No:3', unit: '2' })),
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
    await author.call('editReview', { id: review.id, title: 'Edited while waiting' });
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
