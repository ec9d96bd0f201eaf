import { describe, expect, test } from 'vitest';
import { aReview, BODY } from '../../test/support/samples';
import { invalid, refused, testServer } from './support/test-server';

const server = await testServer();
const read = ({ id }) => server.visitor.call('getPlace', { id });

async function tryReview(fields) {
  const place = await server.addPlace();
  return (await server.member()).send('createReview', aReview(place.id, fields));
}

test('averages are exact means rounded half up, and follow edits and deletions', async () => {
  const place = await server.addPlace();
  const reviews = [];
  for (const overall of [5, 4, 4, 4]) reviews.push(await server.addReview(place.id, { overall }));
  expect(await read(place)).toMatchObject({
    reviewCount: 4,
    avgOverall: 4.3,
    avgOwner: 5,
    avgBuilding: 3,
    avgLocation: 2,
    avgFees: 1,
  });

  await reviews[0].author.call('editReview', { id: reviews[0].id, overall: 1 });
  expect((await read(place)).avgOverall).toBe(3.3);
  for (const { id, author } of reviews) await author.call('deleteReview', { id });
  expect(await read(place)).toMatchObject({
    reviewCount: 0,
    avgOverall: null,
    reviews: { items: [] },
  });
});

test('50 concurrent writers on one place leave exact averages, and paging returns each once', async () => {
  const place = await server.addPlace();
  const writers = await Promise.all(Array.from({ length: 50 }, () => server.member()));
  await Promise.all(
    writers.map((writer, index) =>
      writer.call(
        'createReview',
        aReview(place.id, { overall: (index % 5) + 1, fees: index < 18 ? 5 : 4 }),
      ),
    ),
  );
  const detail = await read(place);
  expect(detail).toMatchObject({ reviewCount: 50, avgOverall: 3, avgFees: 4.4 });

  const pages = [detail.reviews];
  while (pages.at(-1).nextCursor)
    pages.push(
      await server.visitor.call('listPlaceReviews', {
        id: place.id,
        cursor: pages.at(-1).nextCursor,
      }),
    );
  const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect([ids.length, new Set(ids).size]).toEqual([50, 50]);
});

test('readers get the newest first, with years and days but nothing of the author', async () => {
  const place = await server.addPlace();
  const older = await server.addReview(place.id);
  const newer = await server.addReview(place.id, {
    tenancyEnd: '2024-08',
    rent: 12_500.5,
    currency: 'TRY',
  });
  const detail = await read(place);
  expect(detail.reviews.items).toMatchObject([
    {
      id: newer.id,
      displayName: 'Kiracı',
      tenancyStartYear: 2022,
      tenancyEndYear: 2024,
      rent: 13_000,
      rentYear: 2024,
    },
    { id: older.id, tenancyEndYear: null, createdAt: expect.stringContaining('T00:00:00') },
  ]);
  for (const secret of [newer.author.user.id, newer.author.email, '2022-03', '2024-08'])
    expect(JSON.stringify(detail)).not.toContain(secret);
});

test('readers get the day of a review and of its edit, and no time of day', async () => {
  const { id, author } = await server.addReview((await server.addPlace()).id);
  await author.call('editReview', { id, title: 'On second thoughts' });
  const shown = JSON.stringify(await server.visitor.call('getReview', { id }));
  expect(shown.match(/T\d\d:\d\d:\d\d/g)).toEqual(['T00:00:00', 'T00:00:00']);
});

test('one key makes one review, and never brings it back once deleted', async () => {
  const author = await server.member();
  const review = aReview((await server.addPlace()).id);
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => author.call('createReview', review)),
  );
  const [{ id }] = replies;
  expect(replies).toEqual(replies.map(() => replies[0]));
  expect(await author.send('createReview', aReview(review.placeId))).toMatchObject({
    status: 409,
    body: { code: 'already_reviewed', reviewId: id },
  });
  expect(
    await author.send('createReview', { ...review, placeId: (await server.addPlace()).id }),
  ).toMatchObject(refused(409, 'key_reused'));

  await author.call('deleteReview', { id });
  expect(await author.send('createReview', review)).toMatchObject(refused(410, 'review_deleted'));
  expect((await author.send('createReview', aReview(review.placeId))).status).toBe(201);
});

test('one key sent to several places at once makes one review, and the rest are told why', async () => {
  const author = await server.member();
  const places = await Promise.all(Array.from({ length: 8 }, () => server.addPlace()));
  const replies = await Promise.all(
    places.map(({ id }) => author.send('createReview', aReview(id, { idempotencyKey: 'one' }))),
  );
  expect(replies.flatMap(({ body }) => body.code ?? [])).toEqual(Array(7).fill('key_reused'));
});

test('a retry finds its review although the place has been withdrawn', async () => {
  const place = await server.addPlace();
  const { id, author } = await server.addReview(place.id, { idempotencyKey: 'one' });
  const moderator = await server.member({ role: 'moderator' });
  await moderator.call('decidePlace', { id: place.id, action: 'withdraw_place', reason: 'spam' });
  const again = aReview(place.id, { idempotencyKey: 'one' });
  expect(await author.call('createReview', again)).toMatchObject({ id });
});

test('an edit changes only what it names, and only for the author', async () => {
  const { id, author } = await server.addReview((await server.addPlace()).id, {
    rent: 9000,
    currency: 'TRY',
    tenancyEnd: '2023-01',
  });
  expect(await author.call('editReview', { id, rent: 9500 })).toMatchObject({
    body: BODY,
    rent: 9500,
    currency: 'TRY',
    tenancyEnd: '2023-01',
  });
  expect(await author.send('editReview', { id, tenancyStart: '2024-01' })).toMatchObject(
    invalid('tenancyEnd', 'end_before_start'),
  );
  expect(await author.send('editReview', { id, body: ' ' })).toMatchObject(
    invalid('body', 'required'),
  );
  expect(await author.call('editReview', { id, tenancyEnd: null })).toMatchObject({
    tenancyEnd: null,
    rentYear: 2026,
  });

  const other = await server.member();
  for (const name of ['editReview', 'deleteReview'])
    expect((await other.send(name, { id })).status).toBe(404);
});

test('the log does not tell who wrote a deleted review', async () => {
  const { id, author } = await server.addReview((await server.addPlace()).id);
  const logged = () =>
    server.db.selectFrom('events').selectAll().where('actorId', '=', author.user.id).execute();
  expect(await logged()).toHaveLength(1);
  await author.call('deleteReview', { id });
  expect(await logged()).toEqual([]);
});

test('an account writes 20 reviews a day', async () => {
  const author = await server.member();
  const write = async () => author.send('createReview', aReview((await server.addPlace()).id));
  for (let count = 0; count < 20; count++) expect((await write()).status).toBe(201);
  expect(await write()).toMatchObject(refused(429, 'rate_limited'));
});

describe('validation', () => {
  test.each([
    ['25 emoji', { body: '🏠'.repeat(25) }, 'body', 'too_short'],
    ['50 spaces', { body: ' '.repeat(50) }, 'body', 'required'],
    ['25 decomposed letters', { body: 's\u0327'.repeat(25) }, 'body', 'too_short'],
    ['3,001 letters', { body: 'a'.repeat(3001) }, 'body', 'too_long'],
    ['a NUL', { title: 'Hello\0there' }, 'title', 'invalid_characters'],
    ['half an emoji', { title: 'Hello \uD83C' }, 'title', 'invalid_characters'],
    ['six stars', { fees: 6 }, 'fees', 'too_large'],
    ['half a star', { owner: 2.5 }, 'owner', 'invalid'],
    ['no rating', { overall: undefined }, 'overall', 'required'],
    ['month 13', { tenancyStart: '2022-13' }, 'tenancyStart', 'invalid'],
    ['an early end', { tenancyEnd: '2022-02' }, 'tenancyEnd', 'end_before_start'],
    ['no rent', { rent: 0, currency: 'TRY' }, 'rent', 'not_positive'],
    ['too much rent', { rent: 10_000_000.01, currency: 'TRY' }, 'rent', 'too_large'],
    ['rent as text', { rent: '12.500', currency: 'TRY' }, 'rent', 'invalid'],
    ['no currency', { rent: 100 }, 'currency', 'currency_required'],
  ])('refuses %s', async (_name, fields, field, code) => {
    expect(await tryReview(fields)).toMatchObject(invalid(field, code));
  });

  test('accepts values at their limits', async () => {
    const fields = {
      body: `${'a'.repeat(2999)}🏠`,
      rent: 10_000_000,
      currency: 'EUR',
      tenancyStart: '2026-03',
      tenancyEnd: '2026-03',
    };
    expect(await tryReview(fields)).toMatchObject({ status: 201, body: fields });
  });

  test('judges the future by the clock in İstanbul', async () => {
    server.setClock('2026-12-31T20:59Z');
    expect(await tryReview({ tenancyStart: '2027-01' })).toMatchObject(
      invalid('tenancyStart', 'month_in_future'),
    );
    server.setClock('2026-12-31T21:30Z');
    expect((await tryReview({ tenancyStart: '2027-01' })).status).toBe(201);
  });
});
