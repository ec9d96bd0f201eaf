import { expect, test } from 'vitest';
import { aPlace, aReview } from '../../test/support/samples';
import { invalid, refused, testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;
const LATER = { publishMonth: '2027-01' };

const reviewOf = (address, fields) => aReview(undefined, { place: aPlace(address), ...fields });
const addAt = (address, fields) => server.addReview(undefined, reviewOf(address, fields));
const statusOf = async (id) => (await visitor.send('getPlace', { id })).status;

test('a place and its first review are created together, once, or not at all', async () => {
  const author = await server.member();
  const request = reviewOf({ addressText: 'Gül Sitesi, B Blok, D:14' });
  expect((await author.send('createReview', { ...request, body: 'Short' })).status).toBe(422);
  expect((await visitor.call('searchPlaces')).items).toEqual([]);

  const replies = await Promise.all([1, 2, 3].map(() => author.call('createReview', request)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await visitor.call('searchPlaces')).items).toMatchObject([
    { addressText: expect.not.stringContaining('14'), unit: '14', reviewCount: 1 },
  ]);
});

test('a review names its place in exactly one way', async () => {
  const author = await server.member();
  expect(await author.send('createReview', aReview())).toMatchObject(
    invalid('placeId', 'required'),
  );
  const both = { ...reviewOf(), placeId: crypto.randomUUID() };
  expect(await author.send('createReview', both)).toMatchObject(invalid('place', 'invalid'));
});

test('one flat is one place, however it is typed and pinned, and at the same moment too', async () => {
  const typings = [
    { addressText: 'Lale Sk. No:7', unit: 'D:3' },
    { addressText: 'lale sokak 7 daire 03', lat: 40.99, lon: 29.05, approximate: true },
    { addressText: 'LALE SOK. NO:7/3' },
  ];
  const reviews = await Promise.all(typings.map((address) => addAt(address)));
  const [{ placeId, author }] = reviews;
  expect(await visitor.call('getPlace', { id: placeId })).toMatchObject({ reviewCount: 3 });
  expect(await author.send('createReview', reviewOf(typings[1]))).toMatchObject(
    refused(409, 'already_reviewed'),
  );
  for (const other of [{ unit: '13' }, { unit: null }, { type: 'office' }])
    expect((await addAt({ ...typings[0], ...other })).placeId).not.toBe(placeId);
});

test('"the same place?" goes by the building, and by distance only for exact pins or one street', async () => {
  const centre = { lat: 40.98, lon: 29.06, approximate: true, unit: '5' };
  const exact = await server.addPlace({ addressText: 'Menekşe Sk. No:2', unit: '5', lat: 40.97 });
  const vague = await server.addPlace({ addressText: 'Zambak Sk. No:9', ...centre });
  const offered = async (address) =>
    (await visitor.call('listNearbyPlaces', aPlace({ ...centre, ...address }))).items.map(
      ({ id, likelySame }) => [id, likelySame],
    );
  expect(await offered({ addressText: 'menekse sokak 2' })).toEqual([[exact.id, true]]);
  expect(await offered({ addressText: 'Menekşe Sk. 2', unit: '6' })).toEqual([[exact.id, false]]);
  expect(await offered({ addressText: 'Zambak Sk. Huzur Apt.' })).toEqual([[vague.id, true]]);
  expect(await offered({ addressText: 'Sümbül Sk. No:9' })).toEqual([]);
});

test('an address with a scheduled review opens for nobody until that is published', async () => {
  const address = { addressText: 'Saklı Sk. No:1', unit: '2' };
  const { id, placeId, author } = await addAt(address, LATER);
  expect(await statusOf(placeId)).toBe(404);
  const stranger = await server.member();
  expect((await stranger.send('createReview', aReview(placeId))).status).toBe(404);
  expect((await stranger.send('savePlace', { id: placeId })).status).toBe(404);
  expect(await author.send('createReview', reviewOf(address))).toMatchObject(
    refused(409, 'already_reviewed'),
  );
  expect((await author.call('listMyReviews', { placeId })).items).toMatchObject([{ id }]);
  await author.call('publishReview', { id });
  expect(await statusOf(placeId)).toBe(200);
});

test('a scheduled review joins the flat that someone listed meanwhile, unless its author reviewed that', async () => {
  const address = { addressText: 'Geç Sk. No:4', unit: '8' };
  const [joining, doubled] = [await addAt(address, LATER), await addAt(address, LATER)];
  const { id } = await server.addPlace(address);
  await doubled.author.call('createReview', aReview(id));
  const publish = (review) => review.author.call('publishReview', { id: review.id });
  expect(await publish(joining)).toMatchObject({ placeId: id, status: 'published' });
  expect(await publish(doubled)).toMatchObject({ placeId: id, superseded: true });
  expect(await visitor.call('getPlace', { id: joining.placeId })).toMatchObject({
    id,
    reviewCount: 2,
  });
});

test.each(['deleteReview', 'deleteMe'])('%s takes a concealed address along', async (name) => {
  const { id, placeId, author } = await addAt({ addressText: 'Yanlış Sk. No:1' }, LATER);
  await author.call(name, { id });
  expect(
    await server.db.selectFrom('places').select('id').where('id', '=', placeId).execute(),
  ).toEqual([]);
});

test("neither its creator's scheduled review nor a repeated request changes a listed place", async () => {
  const creator = await server.member();
  const request = aPlace({ addressText: 'Sabit Sk. No:1' });
  const place = await creator.call('createPlace', request);
  const changed = { ...request, addressText: 'Başka Sk. No:2', floor: '3', concealed: true };
  expect(await creator.call('createPlace', changed)).toEqual(place);
  await creator.call('createReview', aReview(place.id, LATER));
  expect(await visitor.call('getPlace', { id: place.id })).toMatchObject(place);
});

test("a new flat's first review is news to those who saved its building", async () => {
  const { buildingId } = await server.addPlace({ addressText: 'Haber Sk. No:2', unit: '1' });
  const reader = await server.member();
  await reader.call('saveBuilding', { id: buildingId });
  const { id } = await addAt({ addressText: 'Haber Sk. No:2', unit: '2' });
  expect((await reader.call('listNotifications')).items).toMatchObject([{ reviewId: id }]);
});

test('a scheduled address dates from its publication, so that nothing shows how long it waited', async () => {
  const { id, placeId, author } = await addAt({ addressText: 'Saat Sk. No:3' }, LATER);
  await server.addPlace({ addressText: 'Saat Sk. No:5' });
  await author.call('publishReview', { id });
  await author.call('deleteReview', { id });
  expect((await visitor.call('searchPlaces')).items[0].id).toBe(placeId);
});

test('a withdrawn address is not listed again by adding, reviewing or having scheduled it', async () => {
  const moderator = await server.member({ role: 'moderator' });
  const decide = (id, action) => moderator.call('decidePlace', { id, action, reason: 'spam' });
  const address = { addressText: 'Kapalı Sk. No:6', unit: '2' };
  const retyped = { addressText: 'kapali sokak 6/2' };
  const scheduled = await addAt(retyped, LATER);
  const { id } = await server.addPlace(address);
  await decide(id, 'withdraw_place');

  const author = await server.member();
  for (const reply of [
    await author.send('createPlace', aPlace(retyped)),
    await author.send('createReview', reviewOf(retyped)),
  ])
    expect(reply).toMatchObject(refused(409, 'address_withdrawn'));
  await scheduled.author.call('publishReview', { id: scheduled.id });
  expect((await visitor.call('searchPlaces', { q: 'kapalı sk 6' })).items).toEqual([]);
  expect((await scheduled.author.call('getMySanctions')).placesWithdrawn).toHaveLength(1);
  expect((await addAt({ ...address, unit: '3' })).status).toBe('published');

  await decide(id, 'restore_place');
  await decide((await server.addPlace(retyped)).id, 'withdraw_place');
  expect((await addAt(retyped)).placeId).toBe(id);
  expect(await visitor.call('getPlace', { id })).toMatchObject({ reviewCount: 2 });
});
