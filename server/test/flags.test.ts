import { expect, test } from 'vitest';
import { MINUTE } from '@rental/domain';
import { addRing, stars } from '../../test/support/ring';
import { aReview } from '../../test/support/samples';
import { APPEAL, moderatedServer } from './support/moderating';
import { refused } from './support/test-server';

const server = await moderatedServer();
const { moderator, caseOf, placeOf, decide, runJobs, queued } = server;
const idsOf = (items) => items.map(({ id }) => id);
const asSeen = (reviews) => reviews.map(({ id, version }) => ({ id, version }));

async function flagsOn(review) {
  await runJobs();
  const open = (await caseOf(review)).reports.filter(
    ({ status, pattern }) => status === 'open' && pattern,
  );
  return Object.fromEntries(open.map(({ pattern, patternCount }) => [pattern, patternCount]));
}

test('a ring is flagged without being hidden, and one decision undoes it', async () => {
  const { honest, fakes } = await addRing(server);
  expect(await flagsOn(fakes[0])).toEqual({ same_text: 6, burst: 6, crowded_unit: 6, reporter: 3 });
  expect(await placeOf(fakes[0])).toMatchObject({
    avgOverall: 5,
    reviewCount: 6,
    underReviewCount: 2,
  });
  expect(await server.inboxOf(fakes[0])).toEqual([]);
  expect(await caseOf(fakes[0])).toMatchObject({ openReports: 4, openFlags: 4 });
  expect(await caseOf(honest[0])).toMatchObject({ openReports: 3, openFlags: 0 });

  const { ring, reports } = await caseOf(honest[0]);
  expect(reports[0].reporter.starsHere).toBe(5);
  expect([idsOf(ring.reviews), idsOf(ring.hidden)]).toEqual([idsOf(fakes), idsOf(honest)]);
  const decision = {
    reviews: asSeen(ring.reviews),
    restore: asSeen(ring.hidden),
    reason: 'fake_reviews',
  };
  const stale = { ...decision, restore: [{ id: honest[0].id, version: 1 }] };
  expect(await moderator.send('suspendRing', stale)).toMatchObject(refused(409, 'stale_version'));
  expect((await moderator.call('listSuspensions')).items).toEqual([]);

  await moderator.call('suspendRing', decision);
  await runJobs();
  expect(await placeOf(fakes[0])).toMatchObject({
    avgOverall: 1,
    reviewCount: 2,
    underReviewCount: 0,
  });
  expect((await moderator.call('listSuspensions')).items).toHaveLength(6);
  expect(await queued()).toEqual([]);
  await fakes[5].author.call('appealReview', { id: fakes[5].id, text: APPEAL });
});

test('copies are found across buildings, once published, and a dismissal holds', async () => {
  const body =
    'Kombi her kış iki kez bozuldu, tamirciyi biz çağırdık ve parasını kiradan düşmemize hiç izin verilmedi.';
  const copyAt = async (door, fields) =>
    server.addReview((await server.addPlace({ addressText: `Kopya Sk. No:${door}` })).id, fields);
  const first = await copyAt(1, { body });
  const scheduled = await copyAt(3, {
    body: body.toLocaleUpperCase('tr'),
    publishMonth: '2029-01',
  });
  expect(await flagsOn(first)).toEqual({});

  await scheduled.author.call('publishReview', { id: scheduled.id });
  expect(await flagsOn(first)).toEqual({ same_text: 2 });
  const edited = await copyAt(5);
  await edited.author.call('editReview', { id: edited.id, body: `Uzak durun! ${body}` });
  await runJobs();
  expect(idsOf((await caseOf(first)).ring.reviews)).toEqual(idsOf([first, scheduled, edited]));

  await first.author.call('editReview', { id: first.id, title: 'An edit lifts no flag' });
  expect(await flagsOn(first)).toHaveProperty('same_text');
  await decide(first, 'dismiss');
  expect(await server.inboxOf(first)).toEqual([]);
  const fourth = await copyAt(7, { body });
  expect(await flagsOn(fourth)).toHaveProperty('same_text');
  expect(await flagsOn(first)).toEqual({});
});

test('neighbours who write on one evening are no ring, but one person in three homes is flagged', async () => {
  const before = await queued();
  const flats = [];
  for (const [index, score] of [5, 2, 4, 4, 3, 5].entries()) {
    flats.push(await server.addPlace({ addressText: 'Komşu Sk. No:2', unit: `${index + 1}` }));
    await server.addReview(flats[index].id, stars(score));
  }
  await runJobs();
  expect(await queued()).toEqual(before);

  const author = await server.member();
  const written = [];
  for (const { id } of flats.slice(0, 3))
    written.push(await author.call('createReview', aReview(id)));
  expect(await flagsOn(written[0])).toEqual({ many_homes: 3 });
});

test("a ring or a merge's preview shows where one person has lived only as a logged view", async () => {
  const author = await server.member();
  const written = [];
  for (const door of [1, 3, 5]) {
    const { id } = await server.addPlace({ addressText: `Göçebe Sk. No:${door}` });
    written.push(await author.call('createReview', aReview(id)));
  }
  const views = async () => {
    const logged = await server.db
      .selectFrom('events')
      .selectAll()
      .where('actorId', '=', moderator.user.id)
      .execute();
    return written.map(({ id }) => logged.filter(({ subjectId }) => subjectId === id).length);
  };
  await caseOf(written[0]);
  expect(await views()).toEqual([0, 0, 0]);

  await runJobs();
  for (let read = 0; read < 2; read++)
    expect((await caseOf(written[0])).ring.reviews).toHaveLength(3);
  expect(await views()).toEqual([1, 0, 0]);
  await moderator.call('previewMerge', { id: written[1].placeId, into: written[2].placeId });
  expect(await views()).toEqual([1, 1, 1]);
});

test('a tenant is not flagged with the later fakes that overlap their tenancy', async () => {
  const { id } = await server.addPlace({ addressText: 'Dolu Sk. No:1', unit: '1' });
  const written = [];
  for (const overall of [2, 4, 4, 4]) written.push(await server.addReview(id, { overall }));
  expect(await flagsOn(written[0])).toEqual({});
  expect(await flagsOn(written[1])).toEqual({ crowded_unit: 4 });
});

test('a moderator learns that a colleague has a case open, until they leave it', async () => {
  const colleague = await server.member({ role: 'moderator' });
  const [one, other] = [{ subjectId: crypto.randomUUID() }, { subjectId: crypto.randomUUID() }];
  expect(await colleague.call('keepCaseOpen', one)).toEqual({ colleagues: 0 });
  expect(await moderator.call('keepCaseOpen', one)).toEqual({ colleagues: 1 });
  await colleague.call('keepCaseOpen', other);
  expect(await moderator.call('keepCaseOpen', one)).toEqual({ colleagues: 0 });
  server.advanceClock(MINUTE);
  expect(await moderator.call('keepCaseOpen', other)).toEqual({ colleagues: 0 });
});
