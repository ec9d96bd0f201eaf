import { afterEach, describe, expect, test } from 'vitest';
import { DAY } from '@rental/domain';
import { brokenInvariants } from '../../dev/invariants';
import { ANSWER, owning } from '../../test/support/owning';
import { aPlace, aReview } from '../../test/support/samples';
import { aPdf, putFile } from './support/files';
import { moderatedServer } from './support/moderating';
import { invalid, refused } from './support/test-server';

const server = await moderatedServer();
const { db, visitor, moderator, member, addPlace, addReview, newReview, queued } = server;
const { decide, sentClaim, acceptedClaim, waitingAnswer, publishedAnswer } = owning(server);
afterEach(async () => expect(await brokenInvariants(db)).toEqual([]));

const shown = ({ id }) => visitor.call('getReview', { id });
const mine = async (client, list) => (await client.call(`listMy${list}`)).items;
const newsOf = async (author) => (await server.inboxOf({ author })).map(({ action }) => action);
const hasFile = async ({ id }) =>
  Boolean((await server.services.files.get(`proofs/${id}.pdf`))?.destroy());

async function daysPass(days, ...clients) {
  server.advanceClock(days * DAY);
  await server.runJobs();
  for (const client of [moderator, ...clients]) Object.assign(client, await member(client));
}

describe('a claim', () => {
  test('waits in Proofs once its PDF has come, and a retry changes nothing', async () => {
    const { id: placeId } = await addPlace();
    const owner = await member();
    const { id, uploadUrl } = await owner.call('createClaim', { placeId, ownedSince: 2020 });
    expect(await putFile(uploadUrl, 'A photo of a deed')).toMatchObject(refused(415, 'not_a_pdf'));
    expect(await mine(owner, 'Claims')).toEqual([]);
    expect(await queued('listProofQueue')).not.toContain(id);

    for (const text of ['deed', 'swapped']) await putFile(uploadUrl, aPdf(text));
    expect(await owner.call('createClaim', { placeId })).toMatchObject({ id, uploaded: true });
    expect(await queued('listProofQueue')).toContain(id);
    expect(String(await moderator.call('getClaimProof', { id }))).toBe(aPdf('deed'));
    expect(await moderator.send('getProof', { id })).toMatchObject(refused(404, 'not_found'));

    const { history } = await decide('Claim', { id }, 'reject_claim', { reason: 'unreadable' });
    expect(history.map(({ action }) => action)).toEqual([
      'reject_claim',
      'view_proof',
      'submit_proof',
    ]);
    expect(await mine(owner, 'Claims')).toMatchObject([
      {
        role: 'owner',
        place: { id: placeId },
        proof: { status: 'rejected', reason: 'unreadable' },
      },
    ]);
    expect(await newsOf(owner)).toEqual(['reject_claim']);
    expect((await sentClaim({ placeId }, owner)).id).not.toBe(id);
  });

  test('keeps its file as long as a tenancy proof, and outlives it if accepted', async () => {
    const review = await newReview();
    const target = { placeId: review.placeId };
    const claims = [await sentClaim(target), await acceptedClaim(target), await sentClaim(target)];
    const [rejected, accepted, unseen] = claims;
    await decide('Claim', rejected, 'reject_claim');
    for (const [days, kept] of [
      [6, [true, true, true]],
      [1, [false, true, true]],
      [23, [false, false, true]],
      [30, [false, false, false]],
      [1, [false, false, false]],
    ]) {
      await daysPass(days, accepted.owner, unseen.owner);
      expect(await Promise.all(claims.map(hasFile))).toEqual(kept);
    }
    expect(await newsOf(unseen.owner)).toEqual(['expire_claim']);
    expect(await waitingAnswer(review, accepted.owner)).toMatchObject({ status: 'waiting' });
  });

  test("covers one place for an owner, and an estate's every block for its manager", async () => {
    const [a1, a2, b1] = [
      await addPlace({ addressText: 'Defne Sitesi A Blok', unit: '1' }),
      await addPlace({ addressText: 'Defne Sitesi A Blok', unit: '2' }),
      await addPlace({ addressText: 'Defne Sitesi B Blok', unit: '1' }),
    ];
    const { estateId } = await visitor.call('getBuilding', { id: a1.buildingId });
    for (const [target, roles] of [
      [{ placeId: a1.id }, ['owner', null, null]],
      [{ buildingId: a1.buildingId }, ['manager', 'manager', null]],
      [{ buildingId: estateId }, ['manager', 'manager', 'manager']],
    ]) {
      const claim = await sentClaim(target);
      expect(await queued('listProofQueue')).toContain(claim.id);
      await decide('Claim', claim, 'accept_claim');
      const reactions = await Promise.all(
        [a1, a2, b1].map(({ id }) => claim.owner.call('getMyReactions', { id })),
      );
      expect(reactions).toMatchObject(
        roles.map((role) => ({ answersAs: role, obstacle: role && 'own_property' })),
      );
    }
  });

  test('bars the person from reviewing, voting and hiding there, also in hindsight', async () => {
    const review = await newReview();
    const { id, placeId } = review;
    const later = await addReview(placeId);
    const [owner, alias] = [
      await member({ email: 'ev@rental.test' }),
      await member({ email: 'ev+2@rental.test' }),
    ];
    await alias.call('addVote', { id });
    await alias.call('reportReview', { id, reason: 'false' });
    await sentClaim({ placeId }, owner);
    await alias.call('reportReview', { id: later.id, reason: 'false' });

    expect(await alias.send('createReview', aReview(placeId))).toMatchObject(
      refused(409, 'own_property'),
    );
    expect(await alias.send('addVote', { id })).toMatchObject(refused(409, 'own_property'));
    for (const each of [review, later]) {
      await server.report(each, 2);
      expect(await server.caseOf(each)).toMatchObject({
        status: 'published',
        openReports: 3,
        helpfulCount: 0,
      });
    }
  });

  test('is refused from someone who has a review there, also one written after asking', async () => {
    const { placeId, author } = await newReview();
    expect(await author.send('createClaim', { placeId })).toMatchObject(
      refused(409, 'claimant_has_review'),
    );
    const sly = await member();
    const { uploadUrl } = await sly.call('createClaim', { placeId });
    await server.addPendingReview(placeId, sly);
    expect(await putFile(uploadUrl, aPdf())).toMatchObject(refused(409, 'claimant_has_review'));
  });

  test('marks the tenancies that ended in a year before the deed, whatever their month', async () => {
    const { id: placeId } = await addPlace();
    const reviews = [];
    for (const tenancyEnd of ['2023-01', '2023-12', '2024-01', '2024-12', null])
      reviews.push(await addReview(placeId, { tenancyEnd }));
    const marked = async () =>
      (await Promise.all(reviews.map(shown))).map((each) => each.previousOwner);
    const claim = await sentClaim({ placeId, ownedSince: 2026 });
    expect(await marked()).not.toContain(true);

    await decide('Claim', claim, 'accept_claim', { ownedSince: 2024 });
    expect(await marked()).toEqual([true, true, false, false, false]);
    const partner = await acceptedClaim({ placeId, ownedSince: 2010 });
    expect(await marked()).not.toContain(true);
    expect((await decide('Claim', partner, 'revoke_claim')).others).toMatchObject([
      { id: claim.id },
    ]);
    expect(await marked()).toEqual([true, true, false, false, false]);
    expect(await claim.owner.send('createClaim', { placeId, ownedSince: 2031 })).toMatchObject(
      invalid('ownedSince', 'month_in_future'),
    );
  });

  test("outlasts its place's withdrawal, and follows its building through a join", async () => {
    const { id, buildingId } = await addPlace({ addressText: 'Tekil Sk. 1' });
    const { owner } = await acceptedClaim({ buildingId });
    for (const action of ['withdraw_place', 'restore_place']) {
      await moderator.call('decidePlace', { id, action, reason: 'spam' });
      await server.runJobs();
    }
    const { id: otherId, buildingId: into } = await addPlace({ addressText: 'Tekil Sk. 3' });
    await moderator.call('joinBuildings', { id: buildingId, version: 1, into });
    expect(await mine(owner, 'Claims')).toMatchObject([{ building: { id: into } }]);
    expect(await owner.call('getMyReactions', { id: otherId })).toMatchObject({
      answersAs: 'manager',
    });
  });

  test('goes with its place alike whether or not a scheduled review holds that back', async () => {
    const [creator, owner] = [await member(), await member()];
    const claims = [];
    for (const addressText of ['Issız Sk. 1', 'Issız Sk. 2']) {
      const { id: placeId, buildingId } = await creator.call(
        'createPlace',
        aPlace({ addressText }),
      );
      if (claims.length > 0) await server.addPendingReview(placeId);
      claims.push(await sentClaim({ placeId }, owner), await sentClaim({ buildingId }, owner));
    }
    await creator.call('deleteMe');
    await daysPass(1, owner);
    expect(await mine(owner, 'Claims')).toEqual([]);
    expect(await Promise.all(claims.map(hasFile))).not.toContain(true);
  });
});

describe('an answer', () => {
  test('is public only while a moderator has accepted those very words', async () => {
    const review = await newReview();
    const { id, placeId } = review;
    const claim = await sentClaim({ placeId });
    const { owner } = claim;
    expect(await owner.send('saveAnswer', { id, text: ANSWER })).toMatchObject(
      refused(409, 'claim_needed'),
    );
    await decide('Claim', claim, 'accept_claim');
    const before = await server.placeOf(review);

    const answer = await waitingAnswer(review, owner);
    expect(await queued()).toContain(answer.id);
    expect(await server.placeOf(review)).toEqual(before);
    expect(await newsOf(review.author)).toEqual([]);

    await decide('Answer', answer, 'accept_answer');
    const writtenAt = expect.stringContaining('T00:00:00');
    before.reviews.items[0].answers = [{ id: answer.id, role: 'owner', text: ANSWER, writtenAt }];
    expect(await server.placeOf(review)).toEqual(before);
    expect(await newsOf(review.author)).toEqual(['review_answered']);
    expect(await waitingAnswer(review, owner)).toMatchObject({ status: 'published' });

    expect(await waitingAnswer(review, owner, `${ANSWER} Sorry.`)).toMatchObject({ id: answer.id });
    const { version } = await moderator.call('getAnswerCase', { id: answer.id });
    await waitingAnswer(review, owner, `${ANSWER} The tenant is a nurse.`);
    expect(
      await moderator.send('decideAnswer', { id: answer.id, version, action: 'accept_answer' }),
    ).toMatchObject(refused(409, 'stale_version'));
    await decide('Answer', answer, 'reject_answer', { reason: 'identifies_tenant' });
    expect((await shown(review)).answers).toEqual([]);
    expect(await mine(owner, 'Answers')).toMatchObject([
      { status: 'rejected', reason: 'identifies_tenant' },
    ]);
  });

  test('can be reported by anyone else, and stays up until a moderator removes it', async () => {
    const review = await newReview();
    const answer = await publishedAnswer(review);
    const report = (client) =>
      client.send('reportAnswer', { id: answer.id, reason: 'personal_data' });
    expect(await report(answer.owner)).toMatchObject(refused(409, 'own_case'));
    expect(await report(review.author)).toMatchObject({ status: 201 });
    expect(await queued()).toContain(answer.id);
    await decide('Answer', answer, 'keep_answer');
    expect(await report(review.author)).toMatchObject(refused(409, 'already_reported'));
    expect((await review.author.call('exportMyData')).reports).toMatchObject([
      { answerId: answer.id, reviewId: null, status: 'dismissed' },
    ]);

    await report(await member());
    expect((await shown(review)).answers).toHaveLength(1);
    await decide('Answer', answer, 'remove_answer');
    expect((await shown(review)).answers).toEqual([]);
    expect(await newsOf(answer.owner)).toEqual(['remove_answer', 'accept_answer', 'accept_claim']);
  });

  test('is decided neither by its writer nor by the tenant', async () => {
    const [tenant, owner] = [
      await member({ role: 'moderator' }),
      await member({ role: 'moderator' }),
    ];
    const review = await tenant.call('createReview', aReview((await addPlace()).id));
    const claim = await sentClaim({ placeId: review.placeId }, owner);
    expect(
      await owner.send('decideClaim', { id: claim.id, version: 2, action: 'accept_claim' }),
    ).toMatchObject(refused(409, 'own_case'));
    await decide('Claim', claim, 'accept_claim');
    const { id } = await waitingAnswer(review, owner);
    for (const party of [tenant, owner])
      expect(
        await party.send('decideAnswer', { id, version: 2, action: 'accept_answer' }),
      ).toMatchObject(refused(409, 'own_case'));
  });

  test('does not tell its writer whether the review was removed or deleted', async () => {
    const views = [];
    for (const takeAway of [
      (review) => server.decide(review, 'uphold'),
      ({ id, author }) => author.call('deleteReview', { id }),
    ]) {
      const review = await newReview();
      const { id, owner } = await publishedAnswer(review);
      const friend = await member();
      for (const name of ['addVote', 'hideReview', 'reportReview'])
        await friend.call(name, { id: review.id, reason: 'false' });
      await friend.call('reportAnswer', { id, reason: 'false' });
      const [news] = await server.inboxOf({ author: owner });
      await takeAway(review);

      await owner.call('markNotificationsRead', { upTo: news.id });
      const { answers, notifications } = await owner.call('exportMyData');
      const { votes, hiddenReviews, reports } = await friend.call('exportMyData');
      views.push([
        (await owner.send('saveAnswer', { id: review.id, text: ANSWER })).status,
        (await owner.send('deleteAnswer', { id })).status,
        [await mine(owner, 'Answers'), answers, votes, hiddenReviews, reports].flat(),
        notifications.map(({ action, read }) => [action, read]),
      ]);
    }
    expect(views).toEqual(Array(2).fill([404, 404, [], [['accept_claim', false]]]));
  });

  test.each([
    ['its deletion', ({ id, owner }) => owner.call('deleteAnswer', { id })],
    ["its claim's withdrawal", ({ claimId, owner }) => owner.call('deleteClaim', { id: claimId })],
    ["its claim's revocation", ({ claimId }) => decide('Claim', { id: claimId }, 'revoke_claim')],
    ['its account', ({ owner }) => owner.call('deleteMe')],
  ])('goes at once with %s', async (_, end) => {
    const review = await newReview();
    await end(await publishedAnswer(review));
    expect((await shown(review)).answers).toEqual([]);
  });
});

test.each([
  [null, false],
  ['4', true],
])(
  'a merge of unit 4 into unit %s moves claims and answers, and keeps the deed’s year: %s',
  async (unit, kept) => {
    const [from, into] = [await addPlace({ unit: '4' }), await addPlace({ unit })];
    const [moved, met] = [
      await addReview(from.id),
      await addReview(into.id, { tenancyEnd: '2023-01' }),
    ];
    const { owner } = await acceptedClaim({ placeId: from.id, ownedSince: 2025 });
    await publishedAnswer(moved, owner);
    await moderator.call('mergePlace', { id: from.id, into: into.id });
    expect(await shown(moved)).toMatchObject({ placeId: into.id, answers: [{ text: ANSWER }] });
    expect(await mine(owner, 'Claims')).toMatchObject([{ place: { id: into.id } }]);
    expect(await shown(met)).toMatchObject({ previousOwner: kept });
  },
);

test('the export holds claims and answers, and the purge leaves neither', async () => {
  const { id, claimId, owner } = await publishedAnswer(await newReview());
  expect(await owner.call('exportMyData')).toMatchObject({
    claims: [{ id: claimId, proof: { status: 'accepted' } }],
    answers: [{ id, text: ANSWER }],
  });
  await owner.call('deleteMe');
  await daysPass(1);
  expect(
    await db.selectFrom('users').select('id').where('id', '=', owner.user.id).execute(),
  ).toEqual([]);
  expect(await hasFile({ id: claimId })).toBe(false);
});

test('a manager cannot review a flat that is new to the building, now or by scheduling it first', async () => {
  const addressText = 'Yönetim Sk. No:4';
  const { buildingId } = await addPlace({ addressText, unit: '1' });
  const manager = await member();
  const reviewOf = (unit, fields) =>
    aReview(undefined, { place: aPlace({ addressText, unit }), ...fields });
  const { id } = await manager.call('createReview', reviewOf('2', { publishMonth: '2029-01' }));
  await acceptedClaim({ buildingId }, manager);
  expect(await manager.send('createReview', reviewOf('3'))).toMatchObject({
    body: { code: 'own_property' },
  });
  expect(await manager.call('publishReview', { id })).toMatchObject({ superseded: true });
});

test.each([
  [
    'a merge',
    async ({ id }, { id: into }) => {
      expect(await moderator.call('previewMerge', { id, into })).toMatchObject({ avgOverall: 1 });
      await moderator.call('mergePlace', { id, into });
    },
  ],
  [
    'a move',
    ({ id }, { buildingId }) => moderator.call('movePlace', { id, buildingId, version: 1 }),
  ],
  [
    'a correction',
    ({ id }, { addressText }) => moderator.call('correctPlace', { id, addressText }),
  ],
  [
    'a join',
    (from, into) =>
      moderator.call('joinBuildings', { id: into.buildingId, into: from.buildingId, version: 1 }),
  ],
  [
    'a new address',
    async (from, into) => {
      await addPlace({ addressText: `${into.addressText} ${from.addressText}` });
      await server.runJobs();
    },
  ],
])('a review or vote that %s brings under its own claim stops counting', async (way, bring) => {
  const name = way.split(' ').at(-1);
  const from = await addPlace({ addressText: `Eski${name} Apt.` });
  const into = await addPlace({ addressText: `Yeni${name} Sk. No:1` });
  const [own, other] = [
    await addReview(from.id, { overall: 5 }),
    await addReview(from.id, { overall: 1 }),
  ];
  await own.author.call('addVote', { id: other.id });
  await server.report(own);
  await acceptedClaim({ buildingId: into.buildingId }, own.author);
  const scheduled = await server.addPendingReview(from.id);
  await acceptedClaim({ buildingId: into.buildingId }, scheduled.author);

  await bring(from, into);
  await scheduled.author.call('publishReview', { id: scheduled.id });
  expect(await server.placeOf(own)).toMatchObject({
    avgOverall: 1,
    reviews: { items: [{ id: other.id, helpfulCount: 0 }] },
  });
  expect(await newsOf(own.author)).toContain('supersede');
});
