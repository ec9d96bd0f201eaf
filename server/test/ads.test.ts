import sharp from 'sharp';
import { expect, test } from 'vitest';
import { addAd } from '../src/features/ads/add-ad';
import { invalid, refused, testServer } from './support/test-server';

const { services, db, visitor, setClock } = await testServer();

const add = (fields) =>
  addAd(services, { title: 'Movers', link: 'https://example.com', locale: 'en', ...fields });
const shown = async (audience) => (await visitor.call('listAds', audience)).items;
const titles = async (audience) => (await shown(audience)).map(({ title }) => title);

test('a new server has house ads in both languages', async () => {
  expect(await titles({ locale: 'en' })).toEqual(['Review a place you rented', 'Get verified']);
  expect(await shown({})).toMatchObject([
    { title: 'Eski evinizi anlatın', link: '/add', imageUrl: null },
    { link: '/profile' },
  ]);
});

test("a city's ad shows first there, and nowhere else", async () => {
  await add({ title: 'Local', city: 'izmir' });
  await add({ title: 'National' });
  expect((await titles({ locale: 'en', city: 'İZMİR' })).slice(0, 2)).toEqual([
    'Local',
    'National',
  ]);
  for (const city of [undefined, 'Ankara', 'Atlantis'])
    expect((await titles({ locale: 'en', city }))[0]).toBe('National');
  expect(await titles({ locale: 'en', city: 'Ankara' })).not.toContain('Local');
  expect(await titles({ locale: 'tr', city: 'İzmir' })).not.toContain('Local');
});

test('an ad runs to the end of its last day in Turkey', async () => {
  await add({ title: 'June', until: '2026-06-30' });
  setClock('2026-06-30T20:59:00Z');
  expect(await titles({ locale: 'en' })).toContain('June');
  setClock('2026-06-30T21:00:00Z');
  expect(await titles({ locale: 'en' })).not.toContain('June');
});

test('an image is served from here, small and without its metadata', async () => {
  const image = await sharp({
    create: { width: 3000, height: 2000, channels: 3, background: 'red' },
  })
    .withExif({ IFD0: { Artist: 'An agency' } })
    .jpeg()
    .toBuffer();
  await add({ image });
  const [pictured, plain] = await shown({ locale: 'en' });
  const reply = await fetch(pictured.imageUrl);
  const served = await sharp(await reply.arrayBuffer()).metadata();
  expect(served).toMatchObject({ format: 'jpeg', width: 216, height: 216 });
  expect(served.exif).toBeUndefined();
  expect(reply.headers.get('cache-control')).toContain('public');
  expect(await visitor.send('getAdImage', { id: plain.id })).toMatchObject(
    refused(404, 'not_found'),
  );
});

test('reports are counted, and hold nothing about who sent them', async () => {
  const id = await add({});
  const report = (fields) => visitor.send('reportAd', { id, reason: 'misleading', ...fields });
  await Promise.all([report(), report(), report()]);
  expect(await db.selectFrom('adReports').selectAll().execute()).toEqual([
    { adId: id, reason: 'misleading', count: 3 },
  ]);
  expect(await report({ reason: 'dull' })).toMatchObject(invalid('reason', 'invalid'));
  expect(await report({ id: crypto.randomUUID() })).toMatchObject(refused(404, 'not_found'));
});

test.each([
  ['link', 'http://example.com'],
  ['link', 'javascript:alert(1)'],
  ['link', '/add'],
  ['link', 'https://bank.example@other.example/'],
  ['title', ' '],
  ['text', 'a'.repeat(141)],
  ['locale', 'de'],
  ['city', 'Kadıköy'],
  ['until', '31.12.2030'],
  ['until', '2030-02-30'],
  ['until', '2020-01-01'],
  ['image', 'package.json'],
  ['image', 'no-such-file.png'],
])('--%s %s is refused', async (option, value) => {
  await expect(add({ [option]: value })).rejects.toThrow(`--${option} must be`);
});
