import { afterAll, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, NEWS, noticeReference } from '@rental/domain';
import { aReview } from '../../test/support/samples';
import { remindModerators } from '../src/features/moderation/remind-moderators';
import { mailNoticeOutcomes } from '../src/features/notices/mail-outcomes';
import { mailNews } from '../src/features/notifications/mail-news';
import { MAX_ATTEMPTS, sendOutbox } from '../src/features/outbox/send-outbox';
import { smtpMailer } from '../src/infra/mail';
import { openMailbox } from './support/mailbox';
import { moderatedServer, NOTICE } from './support/moderating';
import { refused } from './support/test-server';

const PUBLIC_URL = 'https://reviews.example';
const mailbox = await openMailbox();
afterAll(mailbox.close);
const server = await moderatedServer({ SMTP_URL: mailbox.url, PUBLIC_URL });
const { newReview, visitor } = server;

async function deliver(services = server.services) {
  for (const job of [remindModerators, mailNews, mailNoticeOutcomes, sendOutbox])
    await job.run(services);
}
/** Signs in afresh, since tests move the clock. */
const moderate = async (name, input) => (await server.member(server.moderator)).call(name, input);
async function decide({ id }, action, reason = 'spam') {
  const { version } = await moderate('getReviewCase', { id });
  await moderate('decideReview', { id, version, action, reason });
}
const mailsTo = ({ email }) => mailbox.mails.filter(({ to }) => to[0].address === email);
const toldTo = (person) =>
  mailsTo(person).map(({ text }) =>
    Object.keys(NEWS).find((action) => text.startsWith(`${NEWS[action][person.user.locale]}\n`)),
  );
const headerOf = ({ headers }, name) => headers.find(({ key }) => key === name)?.value;
const oneClickUrl = (mail) =>
  headerOf(mail, 'list-unsubscribe').slice(1, -1).replace(PUBLIC_URL, server.url);
const waitingFor = ({ email }) =>
  server.db.selectFrom('outbox').select('attempts').where('recipient', '=', email).execute();
function answer({ email }, responseCode, text) {
  mailbox.replies[email] = Object.assign(new Error(`${text} ${email}`), { responseCode });
}

test.each(['tr', 'en'])(
  'a decision is mailed in %s, without the place or any typed word',
  async (locale) => {
    const review = await newReview();
    await review.author.call('updateMe', { locale });
    await decide(review, 'uphold', `Nobody lives at ${review.place.addressText}`);
    await deliver();
    await deliver();

    const [mail, ...more] = mailsTo(review.author);
    expect(more).toEqual([]);
    expect(mail.text).toContain(NEWS.uphold[locale]);
    expect(mail.text).toContain(`${PUBLIC_URL}/notifications`);
    const { id, addressText, county, neighbourhood } = review.place;
    for (const secret of [
      id,
      addressText,
      county,
      neighbourhood,
      review.id,
      review.title,
      'Nobody',
    ])
      expect(JSON.stringify(mail)).not.toContain(secret);
  },
);

test('an author hears whenever others make readers stop or start seeing their review', async () => {
  const review = await newReview();
  const { author, placeId } = review;
  const scheduled = await server.addPendingReview(placeId);
  const newer = await author.call('createReview', aReview((await server.addPlace()).id));
  await server.report(review, 3);
  await decide(review, 'restore');
  for (const action of ['withdraw_place', 'restore_place'])
    await moderate('decidePlace', { id: placeId, action, reason: 'spam' });
  await moderate('mergePlace', { id: placeId, into: newer.placeId });
  await moderate(
    'reinstateAccount',
    await moderate('suspendAccount', { reviewId: newer.id, reason: 'spam' }),
  );
  await deliver();

  const aboutReview = ['auto_hide', 'restore', 'withdraw_place', 'restore_place', 'supersede'];
  expect(toldTo(author)).toEqual([...aboutReview, 'suspend', 'reinstate']);
  expect((await server.inboxOf(review)).reverse()).toMatchObject([
    ...aboutReview.map((action) => ({ action, reviewId: review.id })),
    { action: 'suspend', reason: 'spam', reviewId: null, placeId: null },
    { action: 'reinstate' },
  ]);
  expect(await server.inboxOf(scheduled)).toEqual([]);
});

test('mail follows the settings, and what was withheld does not come later', async () => {
  const review = await newReview();
  const { author } = review;
  for (const [settings, action] of [
    [{ muted: ['report_outcome'] }, 'hide'],
    [{ muted: [], mail: false }, 'restore'],
    [{ muted: [] }, 'hide'],
    [{ muted: ['proof_decided'], mail: true }, 'uphold'],
  ]) {
    await author.call('setNotificationSettings', settings);
    await decide(review, action);
    await deliver();
  }
  expect(toldTo(author)).toEqual(['uphold']);
});

test.each(Object.entries({ URLSearchParams, FormData }))(
  'fetching the links changes nothing, and one POST of %s unsubscribes',
  async (_, Body) => {
    const review = await newReview();
    const wantsMail = async () => (await review.author.call('getNotificationSettings')).mail;
    await decide(review, 'hide');
    await deliver();
    const [mail] = mailsTo(review.author);
    expect(headerOf(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');

    const fetched = await fetch(oneClickUrl(mail), { redirect: 'manual' });
    const page = fetched.headers.get('location');
    expect(mail.text).toContain(` ${PUBLIC_URL}${page}\n`);
    await fetch(server.url + page);
    expect(await wantsMail()).toBe(true);

    const body = new Body();
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(oneClickUrl(mail), { method: 'POST', body })).status).toBe(204);
    expect(await wantsMail()).toBe(false);
    await decide(review, 'restore');
    await deliver();
    expect(mailsTo(review.author)).toHaveLength(1);

    const signature = new URL(oneClickUrl(mail)).searchParams.get('signature');
    expect(
      await visitor.send('unsubscribe', { id: server.moderator.user.id, signature }),
    ).toMatchObject(refused(404, 'link_invalid'));
  },
);

test.each([
  [451, '4.7.1 Try again later'],
  [550, '5.7.1 Relaying denied'],
])("a notice's outcome outlasts the answer %i %s", async (code, text) => {
  const [review, sender] = [await newReview(), { email: `owner-${code}@rental.test` }];
  const notice = await visitor.call('sendNotice', { ...NOTICE, ...sender, reviewId: review.id });
  await decide(review, 'uphold');
  answer(sender, code, text);
  await deliver();
  await deliver();
  expect(await waitingFor(sender)).toEqual([{ attempts: 1 }]);
  expect(toldTo(review.author)).toEqual(['uphold']);

  delete mailbox.replies[sender.email];
  server.advanceClock(MINUTE);
  await deliver();
  expect(mailsTo(sender)).toMatchObject([
    { text: expect.stringContaining(noticeReference(notice.id)) },
  ]);
  expect(await waitingFor(sender)).toEqual([]);
  expect(server.logLines.join()).not.toContain(sender.email);
});

test('mail waits while the mail server is down', async () => {
  const [review, closed] = [await newReview(), await openMailbox()];
  await closed.close();
  await decide(review, 'uphold');
  await deliver({ ...server.services, sendMail: smtpMailer(closed.url, 'from@rental.test') });
  expect(await waitingFor(review.author)).toEqual([{ attempts: 1 }]);
  server.advanceClock(MINUTE);
  await deliver();
  expect(toldTo(review.author)).toEqual(['uphold']);
});

test('a mail whose acceptance was lost is sent again as the same message', async () => {
  const review = await newReview();
  for (const action of ['uphold', 'restore']) await decide(review, action);
  async function sendMail(mail) {
    await server.services.sendMail(mail);
    throw new Error('Connection closed');
  }
  await deliver({ ...server.services, sendMail });
  server.advanceClock(MINUTE);
  await deliver();
  const ids = mailsTo(review.author).map(({ messageId }) => messageId);
  expect([ids.length, new Set(ids).size]).toEqual([3, 2]);
});

test('an unknown mailbox is given up at once, and a full one after days', async () => {
  const [unknown, full] = [await newReview(), await newReview()];
  answer(unknown.author, 550, '5.1.1 No such user');
  answer(full.author, 452, '4.2.2 Mailbox full');
  for (const review of [unknown, full]) await decide(review, 'uphold');
  await deliver();
  expect(await waitingFor(unknown.author)).toEqual([]);
  for (let attempts = 1; attempts < MAX_ATTEMPTS; attempts++) {
    expect(await waitingFor(full.author)).toEqual([{ attempts }]);
    server.advanceClock(4 * HOUR);
    await sendOutbox.run(server.services);
  }
  expect(await waitingFor(full.author)).toEqual([]);
});

test.each([
  ['deleteMe', {}],
  ['setNotificationSettings', { muted: [], mail: false }],
])('%s cancels mail that still waits', async (name, input) => {
  const review = await newReview();
  for (const action of ['uphold', 'restore']) await decide(review, action);
  await mailNews.run(server.services);
  expect(await waitingFor(review.author)).toHaveLength(2);
  await review.author.call(name, input);
  await decide(review, 'uphold');
  await deliver();
  expect(mailsTo(review.author)).toEqual([]);
});

test('jobs that run side by side send each mail once', async () => {
  const reviews = await Promise.all(Array.from({ length: 6 }, () => newReview()));
  for (const review of reviews) await decide(review, 'uphold');
  await Promise.all([deliver(), deliver(), deliver()]);
  expect(reviews.map(({ author }) => toldTo(author))).toEqual(reviews.map(() => ['uphold']));
});

test('moderators are reminded at most daily, and only while something has waited', async () => {
  for (const item of (await moderate('listReportQueue')).items) await decide(item, 'dismiss');
  const [colleague, review] = [await server.member({ role: 'moderator' }), await newReview()];
  async function remindersAfter(time) {
    server.advanceClock(time);
    await Promise.all([deliver(), deliver()]);
    return mailsTo(colleague).length;
  }
  await server.report(review);
  expect(await remindersAfter(MINUTE)).toBe(0);
  expect(await remindersAfter(HOUR)).toBe(1);
  expect(await remindersAfter(DAY - MINUTE)).toBe(1);
  expect(await remindersAfter(MINUTE)).toBe(2);
  await decide(review, 'dismiss');
  expect(await remindersAfter(DAY)).toBe(2);
  expect(toldTo(colleague)).toEqual(['queue_waiting', 'queue_waiting']);
  expect(mailsTo(colleague)[0].text).toContain(`${PUBLIC_URL}/queue`);
});
