import { afterAll, expect, test, vi } from 'vitest';
import { api, DAY, noticeReference, tidyReference } from '@rental/domain';
import { aReview } from '../../test/support/samples';
import { ABOUT_ONE_SUBJECT } from '../src/features/notices/spend-notice';
import { openMailbox } from './support/mailbox';
import { APPEAL, moderatedServer, NOTICE } from './support/moderating';
import { invalid, refused } from './support/test-server';

const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = await moderatedServer({ SMTP_URL: mailbox.url });
const { visitor, moderator, newReview, decide, caseOf } = server;

async function sendNotice(about) {
  const email = `${crypto.randomUUID()}@example.com`;
  const { id } = await visitor.call('sendNotice', { ...NOTICE, ...about, email, locale: 'en' });
  const reference = noticeReference(id);
  return {
    reference,
    /** What its sender knows once the jobs have run, and whether their address is still stored. */
    async state() {
      await server.runJobs();
      const contacts = await server.db.selectFrom('noticeContacts').select('email').execute();
      return {
        outcome: (await visitor.call('getNotice', { reference })).outcome,
        mails: mailbox.mails.filter(({ to }) => to[0].address === email).map(({ text }) => text),
        kept: contacts.some((contact) => contact.email === email),
      };
    },
  };
}

const saying = (words) => expect.stringMatching(new RegExp(words, 's'));

test('a retry files a notice once, even after the review has gone', async () => {
  const review = await newReview();
  const notice = { ...NOTICE, reviewId: review.id, idempotencyKey: '1' };
  const [first, second] = await Promise.all([1, 2].map(() => visitor.call('sendNotice', notice)));
  expect(second).toEqual(first);
  await visitor.call('sendNotice', { ...notice, text: 'A stranger who chose the same key.' });
  expect(await caseOf(review)).toMatchObject({ openReports: 2 });
  await decide(review, 'hide');
  expect(await visitor.call('sendNotice', notice)).toEqual(first);
});

test('its sender hears of the decision and of its reversal, at an address that moderators never see', async () => {
  const review = await newReview();
  const { reference, state } = await sendNotice({ reviewId: review.id });
  expect(JSON.stringify(await caseOf(review))).not.toContain('@');
  expect(await state()).toEqual({ outcome: 'open', mails: [], kept: true });

  await decide(review, 'uphold');
  const mails = [saying(`acted on it.*${reference}.*90 days`)];
  expect(await state()).toEqual({ outcome: 'upheld', mails, kept: true });
  await review.author.call('appealReview', { id: review.id, text: APPEAL });
  expect(await state()).toEqual({ outcome: 'upheld', mails, kept: true });

  await decide(review, 'grant');
  mails.push(saying('reversed.*erased'));
  expect(await state()).toEqual({ outcome: 'reversed', mails, kept: false });
});

test('a dismissal ends it, and so does the return of a withdrawn place', async () => {
  const { id } = await server.addPlace();
  const dismissed = await sendNotice({ placeId: id });
  await moderator.call('decidePlace', { id, action: 'dismiss_notices' });
  const reversed = await sendNotice({ placeId: id });
  for (const action of ['withdraw_place', 'restore_place'])
    await moderator.call('decidePlace', { id, action, reason: 'spam' });
  expect(await dismissed.state()).toEqual({
    outcome: 'dismissed',
    mails: [saying('found nothing')],
    kept: false,
  });
  expect(await reversed.state()).toMatchObject({ outcome: 'reversed', kept: false });
});

test('a reference is found however it was copied, and tells only the outcome', async () => {
  for (const typed of [
    '3f2a-91c0',
    ' 3F2A 91C0. ',
    '3F2A91C0',
    '3F2A–9lCO',
    '3f2a-9İco',
    '３F2A-91C0',
  ])
    expect(tidyReference(typed)).toBe('3F2A-91C0');
  const { reference } = await sendNotice({ reviewId: (await newReview()).id });
  const lookUp = (typed) => visitor.send('getNotice', { reference: typed });
  expect((await lookUp(reference.toLowerCase())).body).toEqual({
    reference,
    outcome: 'open',
    createdAt: expect.any(String),
  });
  expect(await lookUp('0000-0000')).toMatchObject(refused(404, 'not_found'));
  expect(await lookUp('3F2A')).toMatchObject(invalid('reference', 'invalid'));
});

test('deleting the review tells the sender, and keeps its author from posting there for 30 days', async () => {
  const { id, placeId, author } = await newReview();
  const { state } = await sendNotice({ reviewId: id });
  expect((await author.call('getMySanctions')).underNotice).toEqual([id]);
  await author.call('deleteReview', { id });
  expect(await state()).toEqual({
    outcome: 'deleted',
    mails: [saying('been deleted')],
    kept: false,
  });

  expect(await author.send('createReview', aReview(placeId))).toMatchObject(
    refused(409, 'review_blocked'),
  );
  server.advanceClock(30 * DAY);
  expect(await (await server.member(author)).send('createReview', aReview(placeId))).toMatchObject({
    status: 201,
  });
});

test('the address of an upheld notice is erased after 90 days', async () => {
  Object.assign(moderator, await server.member(moderator));
  const review = await newReview();
  const { state } = await sendNotice({ reviewId: review.id });
  await decide(review, 'uphold');
  expect(await state()).toMatchObject({ kept: true });
  server.advanceClock(90 * DAY);
  expect(await state()).toMatchObject({ outcome: 'upheld', kept: false });
});

test.each([
  ['dismissed', ['dismiss']],
  ['upheld', ['uphold']],
  ['reversed', ['uphold', 'restore']],
])('a notice stays %s when the author deletes the review afterwards', async (outcome, actions) => {
  Object.assign(moderator, await server.member(moderator));
  const review = await newReview();
  const { reference } = await sendNotice({ reviewId: review.id });
  for (const action of actions) await decide(review, action);
  await review.author.call('deleteReview', { id: review.id });
  expect(await visitor.call('getNotice', { reference })).toMatchObject({ outcome });
});

test('strangers on the same network cannot keep someone from sending a notice', async () => {
  const [theirs, mine] = [await server.addPlace(), await server.addPlace()];
  const send = async (client, { id }) =>
    (await client.send('sendNotice', { ...NOTICE, placeId: id })).status;
  for (let count = 0; count < ABOUT_ONE_SUBJECT.max; count++) await send(visitor, theirs);
  expect([await send(visitor, theirs), await send(visitor, mine)]).toEqual([429, 201]);
  const owner = await server.member();
  expect(await send(owner, theirs)).toBe(201);

  const lowered = vi.spyOn(api.sendNotice.limit, 'max', 'get').mockReturnValue(2);
  const statuses = [await send(visitor, mine), await send(owner, mine), await send(owner, mine)];
  lowered.mockRestore();
  expect(statuses).toEqual([429, 201, 429]);
});
