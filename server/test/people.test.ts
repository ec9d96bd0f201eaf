import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { api, DAY, HOUR, mailboxOf } from '@rental/domain';
import { signedInClient } from '../../dev/api-client';
import { signTestJwt } from '../../dev/test-jwt';
import { aPlace, aReview, BODY } from '../../test/support/samples';
import { rehashMailboxes } from '../src/features/accounts/mailbox-hashes';
import { isReservedName } from '../src/features/accounts/reserved-names';
import { moderatedServer } from './support/moderating';
import { invalid, refused } from './support/test-server';

const server = await moderatedServer();
const { db, member, newReview, placeOf } = server;

const aliasOf = ({ email }, tag = 2) => member({ email: email.replace('@', `+${tag}@`) });
const report = (client, { id }) =>
  client.send('reportReview', { id, reason: 'false', note: 'Lies' });

// The clock moves in these tests, so each call signs a moderator in afresh.
const moderate = async (name, input) => (await member({ role: 'moderator' })).call(name, input);
const caseOf = ({ id }) => moderate('getReviewCase', { id });
const decide = async ({ id }, action) =>
  moderate('decideReview', { id, action, version: (await caseOf({ id })).version, reason: 'spam' });

async function wait(time) {
  server.advanceClock(time);
  await server.runJobs();
}

test.each([
  ['Deniz.K+ev+2@Example.com', 'deniz.k@example.com'],
  ['d.e.niz+ev@gmail.com', 'deniz@gmail.com'],
  ['de.niz@googlemail.com', 'deniz@gmail.com'],
  ['de.niz@gmail.com.tr', 'de.niz@gmail.com.tr'],
])('the mailbox of %s is %s', (email, mailbox) => expect(mailboxOf(email)).toBe(mailbox));

describe('the aliases of one mailbox', () => {
  test('are separate accounts with one report, one vote and one review between them', async () => {
    const review = await newReview({ overall: 1 });
    const owners = await Promise.all(
      [1, 2, 3, 4].map((tag) => aliasOf({ email: 'owner@rental.test' }, tag)),
    );
    expect(new Set(owners.map(({ user }) => user.id)).size).toBe(4);
    const outcomes = async (send) =>
      (await Promise.all(owners.map(send))).map(({ status, body }) => body.code ?? status).sort();

    expect(await outcomes((owner) => report(owner, review))).toEqual([
      201,
      ...Array(3).fill('already_reported'),
    ]);
    expect(
      await outcomes((owner) =>
        owner.send('createReview', aReview(review.placeId, { overall: 5 })),
      ),
    ).toEqual([201, ...Array(3).fill('reviewed_from_another_account')]);
    expect(await outcomes((owner) => owner.send('addVote', { id: review.id }))).toEqual(
      Array(4).fill(200),
    );
    expect(await placeOf(review)).toMatchObject({ reviewCount: 2, avgOverall: 3 });

    const latecomer = await aliasOf(owners[0]);
    expect(await latecomer.call('getMyReactions', { id: review.placeId })).toMatchObject({
      voted: [review.id],
      reported: [review.id],
      ownReviewId: null,
      obstacle: 'reviewed_from_another_account',
    });
    expect(await latecomer.call('removeVote', { id: review.id })).toEqual({
      helpfulCount: 0,
      voted: false,
    });
  });

  test("cannot vote on, report or decide on each other's reviews", async () => {
    const { id, author } = await newReview();
    const alias = await member({ ...(await aliasOf(author)), role: 'moderator' });
    for (const name of ['addVote', 'reportReview', 'decideReview'])
      expect(
        await alias.send(name, { id, reason: 'spam', action: 'hide', version: 1 }),
      ).toMatchObject(refused(409, 'own_review'));
  });

  test('share their limits, also with an account that was deleted', async () => {
    const first = await member();
    for (let count = 0; count < api.exportMyData.limit.max; count++)
      await first.call('exportMyData');
    await first.call('deleteMe');
    expect((await (await aliasOf(first)).send('exportMyData')).status).toBe(429);
  });

  test('are suspended, told why, and reinstated together', async () => {
    const { id, author } = await newReview();
    const alias = await member({ ...(await aliasOf(author)), role: 'moderator' });
    const suspension = await moderate('suspendAccount', { reviewId: id, reason: 'spam' });
    expect(await alias.send('createPlace', aPlace())).toMatchObject(
      refused(409, 'account_suspended'),
    );
    expect((await alias.call('getMySanctions')).suspension.reason).toBe('spam');
    expect((await alias.call('listNotifications')).items).toMatchObject([{ action: 'suspend' }]);
    expect((await alias.send('reinstateAccount', suspension)).status).toBe(409);
    await moderate('reinstateAccount', { id: suspension.id });
    expect((await alias.call('getMe')).suspended).toBe(false);
  });
});

describe('deleting an account', () => {
  test('gives no second report', async () => {
    const review = await newReview();
    const statuses = [];
    for (let round = 0; round < 3; round++) {
      const reporter = await member({ email: 'again@rental.test' });
      statuses.push((await report(reporter, review)).status);
      await reporter.call('deleteMe');
    }
    expect(statuses).toEqual([201, 409, 409]);
    await server.report(review, 2);
    expect(await caseOf(review)).toMatchObject({ status: 'published', openReports: 3 });
  });

  test('leaves moderators the reports that hid a review, without their senders or words', async () => {
    const review = await newReview();
    const reporters = [await member(), await member(), await member()];
    for (const reporter of reporters) await report(reporter, review);
    for (const reporter of reporters) await reporter.call('deleteMe');
    await wait(DAY);
    expect(await caseOf(review)).toMatchObject({
      status: 'hidden',
      reports: Array(3).fill({ reason: 'false', status: 'open', reporter: null, note: null }),
    });
  });

  test.each([
    ['a removal', 1, 'review_blocked'],
    ['a suspension', 365, 'account_suspended'],
  ])('escapes %s only after %i days away', async (_, days, refusal) => {
    const reviews = [await newReview(), await newReview()];
    for (const review of reviews) {
      await decide(review, 'uphold');
      if (refusal === 'account_suspended')
        await moderate('suspendAccount', { reviewId: review.id, reason: 'spam' });
      await review.author.call('deleteMe');
    }
    const repost = async ({ author, placeId }) =>
      (await member(author)).send('createReview', aReview(placeId));

    await wait(days * DAY - HOUR);
    expect(await repost(reviews[0])).toMatchObject(refused(409, refusal));
    await wait(HOUR);
    expect(await repost(reviews[0])).toMatchObject(refused(409, refusal));
    expect((await repost(reviews[1])).status).toBe(201);
  });

  test('leaves of a suspended person only that: no place, review, reason or date', async () => {
    const [own, reported] = [await newReview(), await newReview()];
    const { author } = own;
    const { body: filed } = await report(author, reported);
    await decide(own, 'uphold');
    const reason = 'Your review of Örnek Sk. 12 named the owner.';
    const { id, createdAt } = await moderate('suspendAccount', {
      reviewId: reported.id,
      reportId: filed.id,
      reason,
    });
    await author.call('deleteMe');
    await wait(DAY);

    const { items } = await moderate('listSuspensions');
    expect(items.find((each) => each.id === id)).toMatchObject({ reviewId: null });
    expect(await (await member(author)).call('exportMyData')).toMatchObject({
      placesBarredFrom: [],
      standing: {
        suspension: {
          reason: 'earlier_account',
          createdAt: expect.not.stringMatching(createdAt.slice(0, 10)),
        },
      },
    });
  });

  test.each([
    [
      ['published', 'published'],
      [0, 0],
    ],
    [
      ['published', 'hidden'],
      [1, 0],
    ],
  ])('never shows two reviews as "Former user": %j', async (statuses, shown) => {
    const first = await newReview();
    const second = await first.author.call('createReview', aReview((await server.addPlace()).id));
    if (statuses[1] === 'hidden') await decide(second, 'hide');
    await first.author.call('deleteMe');
    await expect(decide(second, 'restore')).rejects.toThrow('404');
    const places = [await placeOf(first), await placeOf(second)];
    expect(places.map(({ reviewCount }) => reviewCount)).toEqual(shown);
  });
});

describe('once a moderator has cleared a review', () => {
  test('those who were overruled reach the queue after an edit, but hide nothing', async () => {
    const review = await newReview();
    const bystanders = [await member(), await member(), await member()];
    const reporters = await server.report(review, 3);
    const aliases = await Promise.all(reporters.map((reporter) => aliasOf(reporter)));
    await decide(review, 'dismiss');
    await review.author.call('editReview', { id: review.id, body: `${BODY}.` });

    for (const alias of aliases) expect((await report(alias, review)).status).toBe(201);
    expect(await caseOf(review)).toMatchObject({ status: 'published', openReports: 3 });
    for (const bystander of bystanders) await report(bystander, review);
    expect((await caseOf(review)).status).toBe('hidden');
  });

  test.each([
    [29, 'published'],
    [30, 'hidden'],
  ])('three accounts opened since, and %i days old, leave it %s', async (days, status) => {
    const review = await newReview();
    await server.report(review);
    await decide(review, 'dismiss');
    const newcomers = [await member(), await member(), await member()];
    server.advanceClock(days * DAY);
    for (const newcomer of newcomers) await report(await member(newcomer), review);
    expect(await caseOf(review)).toMatchObject({ status, openReports: 3 });
  });
});

describe('a display name', () => {
  test.each([
    ...[
      'Moderator',
      'MODERATÖR Ayşe',
      'm o d e r a t o r',
      'M0d3r@t0r',
      'Моdеrаtоr',
      'ᴍᴏᴅᴇʀᴀᴛᴏʀ',
      'rnoderator',
      'Mode1rator',
    ],
    ...[
      'Verified tenant',
      'VerlfIed',
      'DOĞRULANMIŞ KİRACI',
      'dogrulanmis',
      'Kiracı ✔️',
      'Former user',
      'Eski  Kullanıcı',
    ],
    ...['Ev sahibi', 'Mülk Sahibi 2', 'ADMİN', 'Kiracı Yorumları Ekibi'],
  ])('cannot be %s', (name) => expect(isReservedName(name)).toBe(true));

  test.each([
    'Kiracı',
    'Tenant',
    'Eski kiracı',
    'Former tenant',
    'Ev sahibi mağduru',
    'Modalı',
    'Badminton',
    'Doğru',
    'Мария',
    'سارة',
    '🙂🙂',
  ])('can be %s', (name) => expect(isReservedName(name)).toBe(false));

  test('stays reserved whatever is put between its letters, and in any case', () => {
    const letter = fc.record({
      gap: fc.constantFrom('', ' ', '.', '_', '\u200d', '\u0301', '🙂'),
      upper: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.constantFrom('moderatör', 'doğrulanmış', 'former user'),
        fc.array(letter, { minLength: 11, maxLength: 11 }),
        (name, ways) =>
          isReservedName(
            [...name]
              .map((each, at) => (ways[at].upper ? each.toUpperCase() : each) + ways[at].gap)
              .join(''),
          ),
      ),
    );
  });

  test('that is reserved is refused, and taken from whoever already had it', async () => {
    const [user, other] = [await member(), await member()];
    expect(await user.send('updateMe', { displayName: 'Moderator' })).toMatchObject(
      invalid('displayName', 'reserved_name'),
    );
    await other.call('updateMe', { displayName: 'Üst kat' });
    await db
      .updateTable('users')
      .set({ displayName: 'Moderator' })
      .where('id', '=', user.user.id)
      .execute();
    await server.runJobs();
    expect((await user.call('getMe')).displayName).toBe('Kiracı');
    expect((await other.call('getMe')).displayName).toBe('Üst kat');
  });
});

test('the first sign-in records acceptance of the rules', async () => {
  const user = await member();
  const { account } = await user.call('exportMyData');
  expect(account).toMatchObject({ rulesVersion: 1, rulesAcceptedAt: expect.any(String) });
  expect((await (await member(user)).call('exportMyData')).account).toEqual(account);
});

test('a new secret still recognises everyone who has an account', async () => {
  const { author, placeId } = await newReview();
  const changed = { ...server.services, secret: 'another secret' };
  await rehashMailboxes(changed);
  const alias = await signTestJwt(changed, { email: author.email.replace('@', '+2@') });
  expect(
    await signedInClient(server.url, alias).send('createReview', aReview(placeId)),
  ).toMatchObject(refused(409, 'reviewed_from_another_account'));
});
