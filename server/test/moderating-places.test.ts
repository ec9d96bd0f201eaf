import { afterEach, describe, expect, test } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { aReview } from '../../test/support/samples';
import { APPEAL, attach, moderatedServer, NOTICE } from './support/moderating';
import { invalid, refused } from './support/test-server';

const server = await moderatedServer();
const { moderator, visitor, addPlace, addReview, decide, ownView } = server;
afterEach(async () => expect(await brokenInvariants(server.db)).toEqual([]));

const merge = (from, into) => moderator.send('mergePlace', { id: from.id, into: into.id });
const preview = (from, into) => moderator.call('previewMerge', { id: from.id, into: into.id });

test('a correction keeps to the District list and never adds a unit', async () => {
  const { id } = await addPlace();
  const correct = (changes) => moderator.send('correctPlace', { id, ...changes });
  expect(
    (await correct({ neighbourhood: 'goztepe', lat: 40.98, note: 'Typo' })).body,
  ).toMatchObject({
    addressText: 'Örnek Sk. No:12',
    neighbourhood: 'Göztepe',
    lat: 40.98,
    history: [{ action: 'correct_place', note: 'Typo' }],
  });
  expect(await correct({ city: 'Ankara' })).toMatchObject(invalid('county', 'unknown_district'));
  expect(await correct({ unit: '3' })).toMatchObject(refused(409, 'merge_reveals_unit'));
});

test('withdrawing a place answers its notices, tells its reviewers why, and can be undone', async () => {
  const review = await server.newReview();
  const id = review.placeId;
  const decidePlace = (action, reason) => moderator.send('decidePlace', { id, action, reason });
  await visitor.call('sendNotice', { ...NOTICE, placeId: id });
  expect((await decidePlace('withdraw_place', 'no_such_place')).body).toMatchObject({
    actions: ['restore_place'],
    notices: [{ note: NOTICE.text, status: 'upheld' }],
  });
  expect(await decidePlace('dismiss_notices')).toMatchObject(refused(409, 'stale_version'));
  expect((await visitor.send('getPlace', { id })).status).toBe(404);
  expect((await moderator.send('addVote', { id: review.id })).status).toBe(404);
  expect((await review.author.call('getMySanctions')).placesWithdrawn).toMatchObject([
    { reviewId: review.id, reason: 'no_such_place' },
  ]);

  await decidePlace('restore_place');
  expect(await server.placeOf(review)).toMatchObject({ reviewCount: 1 });
  expect((await review.author.call('getMySanctions')).placesWithdrawn).toEqual([]);
});

test('a notice that arrives while the case is open is not closed unread', async () => {
  const { id } = await addPlace();
  const open = () => moderator.call('getPlaceCase', { id });
  const dismiss = ({ version }) =>
    moderator.send('decidePlace', { id, version, action: 'dismiss_notices' });
  await visitor.call('sendNotice', { ...NOTICE, placeId: id });
  const seen = await open();
  await visitor.call('sendNotice', { ...NOTICE, placeId: id });
  expect(await dismiss(seen)).toMatchObject(refused(409, 'stale_version'));
  expect((await dismiss(await open())).status).toBe(200);
});

test('what was meant for a place that has since been merged spares the one it joined', async () => {
  const [from, into] = [await addPlace(), await addPlace()];
  const { id, version } = await moderator.call('correctPlace', { id: from.id, floor: '2' });
  expect((await merge(from, into)).body).toMatchObject({ version });
  for (const [name, input] of [
    ['decidePlace', { action: 'withdraw_place', reason: 'spam' }],
    ['correctPlace', { addressText: 'Başka Sk. No:1' }],
  ]) {
    expect(await moderator.send(name, { id, version, ...input })).toMatchObject(
      refused(409, 'stale_version'),
    );
  }
});

test('duplicates are suggested by spot and by address, the same unit first', async () => {
  const at = (metresNorth, fields) =>
    addPlace({
      addressText: 'Güneş Sk. No:12',
      lat: 40.99 + metresNorth / 111_195,
      lon: 29.05,
      unit: '3',
      ...fields,
    });
  const place = await at(0);
  const neighbour = await at(5, { unit: '4' });
  const strayPin = await at(120, { addressText: 'gunes sk no 12', unit: 'Daire 3' });
  await at(60, { addressText: 'Güneş Sk. No:20' });
  expect((await moderator.call('getPlaceCase', { id: place.id })).duplicates).toMatchObject([
    { id: strayPin.id, likelySame: true, distanceMetres: 120 },
    { id: neighbour.id, likelySame: false },
  ]);
});

test('approximate pins on one spot are no duplicates unless they share a street', async () => {
  const at = (addressText) =>
    addPlace({ addressText, unit: '3', lat: 40.97, lon: 29.07, approximate: true });
  const [{ id }, onItsStreet] = [await at('Defne Sk. No:1'), await at('Defne Sk. Huzur Apt.')];
  await at('Manolya Sk. No:8');
  expect((await moderator.call('getPlaceCase', { id })).duplicates).toMatchObject([
    { id: onItsStreet.id },
  ]);
});

test('a review that falls due on a withdrawn place is news to nobody', async () => {
  const { id } = await addPlace();
  const reader = await server.member();
  await reader.call('savePlace', { id });
  const scheduled = await server.addPendingReview(id);
  await moderator.call('decidePlace', { id, action: 'withdraw_place', reason: 'no_such_place' });
  await scheduled.author.call('publishReview', { id: scheduled.id });
  expect((await reader.call('listNotifications')).items).toEqual([]);
});

describe('a merge', () => {
  test("keeps a review on the building's page when it replaces one that said the same", async () => {
    const from = await addPlace({ addressText: 'İkiz Sk. No:1' });
    const into = await addPlace({ addressText: 'İkiz Sk. No:11' });
    const { author } = await addReview(into.id);
    const { id } = await author.call('createReview', aReview(from.id));
    await server.runJobs();
    await merge(from, into);
    await server.runJobs();
    expect(await visitor.call('listBuildingReviews', { id: into.buildingId })).toMatchObject({
      items: [{ id }],
    });
  });

  test('does what its preview said, loses nothing, and redirects', async () => {
    const [oldest, from, into] = [await addPlace(), await addPlace(), await addPlace()];
    await merge(oldest, from);
    const moved = await addReview(from.id, { overall: 5 });
    await attach(moved.author, 'Photo', moved);
    await server.report(moved);
    await visitor.call('sendNotice', { ...NOTICE, placeId: from.id });
    const older = await addReview(into.id, { overall: 1 });
    await older.author.call('createReview', aReview(from.id, { overall: 2 }));

    const result = { reviewCount: 2, avgOverall: 3.5 };
    expect(await preview(from, into)).toMatchObject({
      ...result,
      refusal: null,
      movedReviews: 2,
      supersededReviews: 1,
    });
    expect((await merge(from, into)).body).toMatchObject({
      ...result,
      notices: [{ status: 'open' }],
    });
    expect(await visitor.call('getPlace', { id: oldest.id })).toMatchObject({ id: into.id });
    expect(await server.caseOf(moved)).toMatchObject({
      placeId: into.id,
      photos: [{}],
      reports: [{}],
    });
    expect(await ownView(older)).toMatchObject({ superseded: true });
    expect(await merge(into, oldest)).toMatchObject(refused(409, 'cannot_merge'));
    expect(await merge(from, await addPlace())).toMatchObject(refused(409, 'cannot_merge'));
  });

  async function reviewedTwice() {
    const [from, into] = [await addPlace(), await addPlace()];
    const older = await addReview(from.id);
    const newer = await older.author.call('createReview', aReview(into.id));
    return { from, into, older, newer };
  }

  test('leaves the review that it sets aside to its author alone', async () => {
    const { from, into, older, newer } = await reviewedTwice();
    const { id, author } = older;
    const { id: photoId } = (await attach(author, 'Photo', older)).body;
    await attach(author, 'Proof', older);
    const [photo] = (await server.placeOf(older)).reviews.items[0].photos;
    const suspension = await moderator.call('suspendAccount', { reviewId: id, reason: 'spam' });
    const { version } = await server.caseOf(older);
    await merge(from, into);

    const input = { id, reviewId: id, photoId, version, action: 'uphold', reason: 'spam' };
    for (const name of [
      'getReviewCase',
      'getProof',
      'decideReview',
      'takeDownPhoto',
      'suspendAccount',
    ])
      expect(await moderator.send(name, input), name).toMatchObject(refused(404, 'not_found'));
    expect((await moderator.call('listReviewsToModerate', { id: into.id })).items).toMatchObject([
      { id: newer.id },
    ]);
    expect((await moderator.call('listSuspensions')).items).toMatchObject([{ reviewId: null }]);
    expect((await fetch(photo.url)).status).toBe(404);

    await moderator.call('reinstateAccount', { id: suspension.id });
    await author.call('editReview', { id, title: 'Call 0532 000 00 00' });
    for (const queue of ['listReportQueue', 'listProofQueue'])
      expect(await server.queued(queue)).not.toContain(id);
    expect(await ownView(older)).toMatchObject({ photos: [{}], proof: { status: 'submitted' } });
  });

  test.each([
    ['reported', ({ older }) => server.report(older), 'dismiss', 1],
    ['hidden', ({ older }) => decide(older, 'hide'), 'uphold', 1],
    [
      'appealed',
      async ({ older, newer }) => {
        for (const review of [older, newer]) await decide(review, 'uphold');
        await older.author.call('appealReview', { id: older.id, text: APPEAL });
      },
      'deny',
      0,
    ],
  ])(
    'waits for the decision on a review that is %s and would be set aside',
    async (_, dispute, action, reviewCount) => {
      const both = await reviewedTwice();
      const { from, into, older } = both;
      await dispute(both);
      expect((await preview(from, into)).decideFirst).toEqual([
        { id: older.id, title: older.title },
      ]);
      expect(await merge(from, into)).toMatchObject({
        status: 409,
        body: { code: 'cannot_merge', reviewId: older.id },
      });
      await decide(older, action);
      expect((await merge(from, into)).body).toMatchObject({ id: into.id, reviewCount });
    },
  );

  test('keeps the good review of an author whose other one was removed as a duplicate', async () => {
    const { from, into, older, newer } = await reviewedTwice();
    await decide(newer, 'uphold');
    expect((await merge(from, into)).body).toMatchObject({ reviewCount: 1 });
    expect(await ownView(older)).toMatchObject({ status: 'published', superseded: false });
  });

  test("shows both of a person's reviews, proposes the verified one, and takes the pick", async () => {
    const [from, into] = [await addPlace(), await addPlace()];
    const verified = await addReview(from.id, { overall: 1 });
    await attach(verified.author, 'Proof', verified);
    await decide(verified, 'accept_proof');
    const alias = await server.member({
      email: verified.author.email.replace('@', '+2@'),
      role: 'moderator',
    });
    const newer = await alias.call('createReview', aReview(into.id, { overall: 5 }));

    expect(await preview(from, into)).toMatchObject({
      avgOverall: 1,
      conflicts: [{ keptId: verified.id, reviews: [{ id: verified.id }, { id: newer.id }] }],
    });
    const pick = { id: from.id, into: into.id, keep: [newer.id] };
    expect(await alias.send('mergePlace', pick)).toMatchObject(refused(409, 'own_review'));
    for (const name of ['previewMerge', 'mergePlace'])
      expect(await moderator.call(name, pick)).toMatchObject({ reviewCount: 1, avgOverall: 5 });
    expect(await ownView(verified)).toMatchObject({ superseded: true });
  });

  test.each([
    ['sets aside', false],
    ['can keep', true],
  ])("%s what a barred author wrote on the place's duplicate", async (_, picked) => {
    const { from, into, older, newer } = await reviewedTwice();
    await decide(older, 'uphold');
    await older.author.call('deleteReview', { id: older.id });
    expect((await preview(into, from)).conflicts).toMatchObject([{ barred: true, keptId: null }]);

    const keep = picked ? [newer.id] : [];
    expect(await moderator.call('mergePlace', { id: from.id, into: into.id, keep })).toMatchObject({
      reviewCount: keep.length,
    });
    await older.author.call('deleteReview', { id: newer.id });
    expect(await older.author.send('createReview', aReview(into.id))).toMatchObject(
      refused(409, 'review_blocked'),
    );
  });

  test('bars an author for the longer of two times', async () => {
    const { from, into, older, newer } = await reviewedTwice();
    await decide(older, 'uphold');
    await decide(newer, 'hide');
    for (const { id } of [older, newer]) await older.author.call('deleteReview', { id });
    await merge(from, into);
    expect((await older.author.call('exportMyData')).placesBarredFrom).toEqual([
      { placeId: into.id, expiresAt: null },
    ]);
  });

  test('never puts reviews under a unit that their authors left out', async () => {
    const [building, empty, flat] = [
      await addPlace(),
      await addPlace(),
      await addPlace({ unit: '3' }),
    ];
    await addReview(building.id);
    expect((await preview(building, flat)).refusal).toBe('merge_reveals_unit');
    expect(await merge(building, flat)).toMatchObject(refused(409, 'merge_reveals_unit'));
    expect((await merge(empty, flat)).status).toBe(200);
    expect((await merge(flat, building)).status).toBe(200);
  });

  test("does not let a pending review displace its author's other one, or show", async () => {
    const [from, into] = [await addPlace(), await addPlace()];
    const published = await addReview(into.id);
    const pending = await server.addPendingReview(from.id, published.author);
    expect((await preview(from, into)).conflicts).toEqual([]);
    expect((await merge(from, into)).body).toMatchObject({ reviewCount: 1 });
    expect(await pending.author.send('publishReview', { id: pending.id })).toMatchObject(
      refused(409, 'wrong_status'),
    );
    expect(await ownView(pending)).toMatchObject({ status: 'pending', superseded: true });
  });

  test('leaves a scheduled review that would gain a unit to appear without one', async () => {
    const addressText = 'Yalnız Sk. No:1';
    const [building, flat] = [
      await addPlace({ addressText }),
      await addPlace({ addressText, unit: '3' }),
    ];
    const { id, author } = await server.addPendingReview(building.id);
    expect((await merge(building, flat)).status).toBe(200);
    const listed = async () =>
      (await visitor.call('listNearbyPlaces', building)).items.map((place) => place.id);
    const before = await listed();

    const { place } = await author.call('publishReview', { id });
    expect(place).toMatchObject({ addressText: building.addressText, unit: null });
    expect(before).not.toContain(place.id);
    expect(await listed()).toContain(place.id);
    expect(await visitor.call('getPlace', { id: building.id })).toMatchObject({
      id: flat.id,
      reviewCount: 0,
    });
  });
});
