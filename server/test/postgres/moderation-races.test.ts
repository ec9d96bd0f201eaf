import { sql } from 'kysely';
import { afterEach, describe, expect, test } from 'vitest';
import { brokenInvariants } from '../../../dev/invariants';
import { ANSWER, owning } from '../../../test/support/owning';
import { aReview } from '../../../test/support/samples';
import { lockClaim } from '../../src/features/owners/claim-queries';
import { lockPlace } from '../../src/features/places/lock-place';
import { APPEAL, moderatedServer } from '../support/moderating';
import { refused } from '../support/test-server';

const server = await moderatedServer();
const { db, moderator, addPlace, caseOf } = server;
const colleague = await server.member({ role: 'moderator' });
afterEach(async () => expect(await brokenInvariants(db)).toEqual([]));

const blocked = async () =>
  (
    await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(db)
  ).rows.length;

/** Holds a place's or claim's lock until every request waits in mid-transaction, in order, then lets go. */
async function race(held, requests) {
  const replies = [];
  await db.transaction().execute(async (trx) => {
    await (held.claimId ? lockClaim(trx, held.claimId) : lockPlace(trx, held));
    for (const send of requests) {
      replies.push(send());
      await expect.poll(blocked, { timeout: 30_000 }).toBe(replies.length);
    }
  });
  return Promise.all(replies);
}

const merging = (from, into) => () => colleague.send('mergePlace', { id: from.id, into: into.id });
const logged = async (review) => (await caseOf(review)).history.map(({ action }) => action);

test('three reports at once hide a review once', async () => {
  const review = await server.newReview();
  const reporters = [await server.member(), await server.member(), await server.member()];
  const replies = await race(
    review.placeId,
    reporters.map((each) => () => each.send('reportReview', { id: review.id, reason: 'spam' })),
  );
  expect(replies).toMatchObject(Array(3).fill({ status: 201 }));
  expect(await caseOf(review)).toMatchObject({ status: 'hidden', openReports: 3 });
  expect(await logged(review)).toEqual(['auto_hide', 'create']);
});

describe.each([
  ['first', true],
  ['second', false],
])('with the %s named ahead', (_, inOrder) => {
  const arranged = (pair) => (inOrder ? pair : pair.toReversed());
  const duel = async (held, ...pair) => arranged(await race(held, arranged(pair)));

  test('uphold against dismiss has one winner, one log entry and one notification', async () => {
    const review = await server.newReview();
    await server.report(review, 3);
    const { id, version } = await caseOf(review);
    const replies = await duel(
      review.placeId,
      () => moderator.send('decideReview', { id, version, action: 'uphold', reason: 'spam' }),
      () => colleague.send('decideReview', { id, version, action: 'dismiss' }),
    );
    const [action, status] = inOrder ? ['uphold', 'removed'] : ['dismiss', 'published'];
    expect(arranged(replies)).toMatchObject([{ body: { status } }, refused(409, 'stale_version')]);
    expect(await logged(review)).toEqual([action, 'auto_hide', 'create']);
    expect(await server.inboxOf(review)).toMatchObject([{ action }, { action: 'auto_hide' }]);
  });

  test('a report or a decision against deletion leaves nothing in the queue', async () => {
    for (const [name, input] of [
      ['reportReview', { reason: 'spam' }],
      ['decideReview', { action: 'hide', version: 1 }],
    ]) {
      const { id, placeId, author } = await server.newReview();
      const [reply, deletion] = await duel(
        placeId,
        () => moderator.send(name, { id, ...input }),
        () => author.send('deleteReview', { id }),
      );
      expect([reply.body.code, deletion.status]).toEqual([inOrder ? undefined : 'not_found', 204]);
      expect(await server.inboxOf({ author })).toEqual([]);
    }
    expect((await moderator.call('getQueues')).reports.count).toBe((await server.queued()).length);
  });

  test('edit against grant never grants a text that the moderator has not read', async () => {
    const review = await server.newReview();
    const { id, author } = review;
    await server.decide(review, 'uphold');
    await author.call('appealReview', { id, text: APPEAL });
    const { version } = await caseOf(review);
    const replies = await duel(
      review.placeId,
      () => author.send('editReview', { id, title: 'Changed at the last moment', overall: 1 }),
      () => moderator.send('decideReview', { id, version, action: 'grant' }),
    );
    expect(replies).toMatchObject([
      { status: 200 },
      inOrder ? refused(409, 'stale_version') : { status: 200 },
    ]);
    expect(await server.placeOf(review)).toMatchObject({ avgOverall: inOrder ? null : 1 });
  });

  test.each(['the place', 'a place merged into it earlier'])(
    'create against merge leaves the review at the surviving place, when sent to %s',
    async (target) => {
      const [earlier, from, into] = [await addPlace(), await addPlace(), await addPlace()];
      await merging(earlier, from)();
      const author = await server.member();
      const replies = await duel(
        from.id,
        () => author.send('createReview', aReview((target === 'the place' ? from : earlier).id)),
        merging(from, into),
      );
      expect(replies).toMatchObject([{ status: 201 }, { status: 200 }]);
      expect(await server.placeOf(replies[0].body)).toMatchObject({ id: into.id, reviewCount: 1 });
    },
  );

  test('accepting against rejecting a claim has one winner and one notification', async () => {
    const { id, owner } = await owning(server).sentClaim({ placeId: (await addPlace()).id });
    const actions = ['accept_claim', 'reject_claim'];
    const replies = await duel(
      { claimId: id },
      ...actions.map((action) => () => moderator.send('decideClaim', { id, version: 2, action })),
    );
    expect(arranged(replies)).toMatchObject([{ status: 200 }, refused(409, 'stale_version')]);
    expect(await server.inboxOf({ author: owner })).toMatchObject([
      { action: arranged(actions)[0] },
    ]);
  });

  test('editing against accepting an answer never publishes unread words', async () => {
    const review = await server.newReview();
    const { id, owner } = await owning(server).waitingAnswer(review);
    const replies = await duel(
      review.placeId,
      () => owner.send('saveAnswer', { id: review.id, text: `${ANSWER} She is a nurse.` }),
      () => moderator.send('decideAnswer', { id, version: 2, action: 'accept_answer' }),
    );
    expect(replies).toMatchObject([{ status: 200 }, { status: inOrder ? 409 : 200 }]);
    expect((await server.placeOf(review)).reviews.items).toMatchObject([{ answers: [] }]);
  });

  test("answering against the claim's revocation or the review's deletion leaves no answer", async () => {
    for (const end of ['revocation', 'deletion']) {
      const { id, placeId, author } = await server.newReview();
      const { id: claimId, owner } = await owning(server).acceptedClaim({ placeId });
      const revocation = { id: claimId, version: 3, action: 'revoke_claim', reason: 'spam' };
      const [held, ending] =
        end === 'revocation'
          ? [{ claimId }, () => moderator.call('decideClaim', revocation)]
          : [placeId, () => author.call('deleteReview', { id })];
      const [reply] = await duel(
        held,
        () => owner.send('saveAnswer', { id, text: ANSWER }),
        ending,
      );
      expect(reply.status === 200).toBe(inOrder);
      expect((await owner.call('exportMyData')).answers).toEqual([]);
    }
  });

  test('a claim against a merge ends at the surviving place', async () => {
    const [from, into] = [await addPlace(), await addPlace()];
    const [{ owner }] = await duel(
      from.id,
      () => owning(server).sentClaim({ placeId: from.id }),
      merging(from, into),
    );
    expect((await owner.call('listMyClaims')).items).toMatchObject([{ place: { id: into.id } }]);
  });

  test('two opposite merges make no cycle', async () => {
    const [one, other] = [await addPlace(), await addPlace()];
    for (const { id } of [one, other]) await server.addReview(id);
    const replies = await duel(one.id, merging(one, other), merging(other, one));
    expect(arranged(replies)).toMatchObject([
      { body: { id: (inOrder ? other : one).id, reviewCount: 2 } },
      refused(409, 'cannot_merge'),
    ]);
  });
});

test('a locked place holds up only its own reviews', async () => {
  const [locked, ...others] = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const [author, { id }] = [await server.member(), await addPlace()];
      return { id, write: () => author.send('createReview', aReview(id)) };
    }),
  );
  let waiting;
  await db.transaction().execute(async (trx) => {
    await lockPlace(trx, locked.id);
    const sent = others.toSpliced(5, 0, locked).map(({ write }) => write());
    [waiting] = sent.splice(5, 1);
    expect(await Promise.all(sent)).toMatchObject(others.map(() => ({ status: 201 })));
  });
  expect(await waiting).toMatchObject({ status: 201 });
});
