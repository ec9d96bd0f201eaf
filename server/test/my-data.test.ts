import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '@rental/domain';
import { aPlace, aReview } from '../../test/support/samples';
import { hashEmail } from '../src/features/accounts/sign-in-codes';
import { anImage, aPdf, upload } from './support/files';
import { testServer } from './support/test-server';

const server = await testServer();
const { db, visitor, services } = server;

/** Someone who has used every feature. */
async function busyMember() {
  const author = await server.member();
  await author.call('updateMe', { displayName: 'Leaving name' });
  const place = await author.call('createPlace', aPlace({ addressText: 'Yalnızağaç Sk. No:7' }));
  const review = {
    ...(await author.call(
      'createReview',
      aReview(place.id, { title: 'Leaving words', facts: { damp: 'yes' } }),
    )),
    author,
  };
  await author.call('editReview', { id: review.id, title: 'Leaving edit' });
  await upload(review, 'Photo', await anImage().jpeg().toBuffer());
  await upload(review, 'Proof', aPdf());

  const shared = await author.call('createPlace', aPlace());
  const others = await server.addReview(shared.id);
  await author.call(
    'createReview',
    aReview(shared.id, { title: 'Leaving later', publishMonth: '2028-01' }),
  );
  await author.call('addVote', { id: others.id });
  await author.call('reportReview', { id: others.id, reason: 'spam', note: 'Leaving note' });
  await author.call('savePlace', { id: shared.id });
  return { author, place, shared };
}

async function everyRow() {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const rows = [];
  for (const { tablename } of tables)
    rows.push(
      ...(await db.selectFrom(tablename).selectAll().execute()).map(
        (row) => `${tablename} ${JSON.stringify(row)}`,
      ),
    );
  return rows;
}

test('a deleted account is cut off at once, and a day later no table or file has a trace of it', async () => {
  const { author, place, shared } = await busyMember();
  await visitor.send('verifyCode', { email: author.email, code: '000000' });
  await author.call('deleteMe');
  expect((await author.send('getMe')).status).toBe(401);
  server.advanceClock(DAY - HOUR);
  await server.runJobs();
  expect((await visitor.call('getPlace', { id: place.id })).reviews.items).toMatchObject([
    { displayName: 'Former user' },
  ]);

  // The first purge breaks off after the reviews, as if it had been killed.
  server.advanceClock(HOUR);
  await sql`create table obstacle (place_id uuid references places)`.execute(db);
  await sql`insert into obstacle values (${place.id})`.execute(db);
  await server.runJobs();
  expect((await everyRow()).join()).toContain(author.user.id);
  await sql`drop table obstacle`.execute(db);
  await server.runJobs();

  const traces = [
    author.user.id,
    author.email,
    hashEmail(services.secret, author.email),
    'Leaving',
    'Yalnızağaç',
    'yalnizagac',
  ];
  expect((await everyRow()).filter((row) => traces.some((trace) => row.includes(trace)))).toEqual(
    [],
  );
  expect(
    readdirSync(join(services.settings.DATA_DIR, 'files'), { recursive: true })
      .filter((name) => !/^deleted\/[\da-f]{64}$/.test(name))
      .sort(),
  ).toEqual(['deleted', 'owner.json', 'photos', 'proofs', 'thumbnails']);
  expect(await visitor.call('getPlace', { id: shared.id })).toMatchObject({
    reviewCount: 1,
    reviews: { items: [{ helpfulCount: 0 }] },
  });
});

test("a purge keeps what others' reviews need, and betrays no pending one", async () => {
  const leaver = await server.member();
  const add = (idempotencyKey) =>
    leaver.call('createPlace', aPlace({ idempotencyKey, addressText: 'Bekleyen Sk. No:1' }));
  const [merged, awaited] = [await add('leaver-key-1'), await add('leaver-key-2')];
  const into = await server.addPlace();
  await server.addReview(merged.id);
  const pending = await server.addReview(awaited.id, { publishMonth: '2028-01' });
  const moderator = await server.member({ role: 'moderator' });
  await moderator.call('mergePlace', { id: merged.id, into: into.id });
  const [empty, itsTwin] = [await add('leaver-key-3'), await add('leaver-key-4')];
  await moderator.call('mergePlace', { id: itsTwin.id, into: empty.id });

  await leaver.call('deleteMe');
  server.advanceClock(DAY);
  await server.runJobs();
  expect((await everyRow()).join()).not.toMatch(new RegExp(`leaver-key|${leaver.user.id}`));
  expect(await visitor.call('getPlace', { id: merged.id })).toMatchObject({ id: into.id });
  const listed = async () => (await visitor.call('searchPlaces', { q: 'bekleyen' })).items;
  expect(await listed()).toEqual([]);
  await (await server.member(pending.author)).call('publishReview', { id: pending.id });
  expect(await listed()).toMatchObject([{ id: awaited.id, reviewCount: 1 }]);
});

test("the export holds all of a person's data and nobody else's", async () => {
  const { author, shared } = await busyMember();
  const exported = await author.call('exportMyData');
  expect(exported).toMatchObject({
    account: { email: author.email, displayName: 'Leaving name' },
    reviews: [
      { title: 'Leaving edit', facts: { damp: 'yes' }, proof: { status: 'submitted' } },
      { publishMonth: '2028-01' },
    ],
    earlierTexts: [{ title: 'Leaving words' }],
    shortlist: [{ id: shared.id }],
    reports: [{ note: 'Leaving note' }],
  });
  expect(exported.placesAdded).toHaveLength(2);
  expect((await fetch(exported.reviews[0].photos[0].url)).status).toBe(200);
  expect(JSON.stringify(exported)).not.toContain('A fair deal');
});

test('a long history is exported whole and as a stream, ten times a day', async () => {
  const { id, author } = await server.addReview((await server.addPlace()).id);
  const revisions = Array.from({ length: 300 }, (_, index) => index + 1);
  const text = { reviewId: id, title: 'Eski "başlık"', body: 'ş\n😀', replacedAt: new Date() };
  await server.db
    .insertInto('reviewRevisions')
    .values(revisions.map((revision) => ({ ...text, revision })))
    .execute();

  const replies = await Promise.all(Array.from({ length: 10 }, () => author.send('exportMyData')));
  for (const { headers, body } of replies) {
    expect(headers.get('transfer-encoding')).toBe('chunked');
    expect(body.earlierTexts.map(({ revision }) => revision)).toEqual(revisions);
    expect(body.earlierTexts[299]).toMatchObject({ title: text.title, body: text.body });
  }
  expect((await author.send('exportMyData')).status).toBe(429);
});
