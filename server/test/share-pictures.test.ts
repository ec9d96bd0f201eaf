import sharp from 'sharp';
import { expect, test } from 'vitest';
import { PUBLIC_PATHS, SHARE_PICTURE, sharePicturePath } from '@rental/domain';
import { moderatedServer } from './support/moderating';

const { url, moderator, addPlace, addReview, decide, runJobs } = await moderatedServer();
const ask = (page, locale = 'tr') => fetch(url + sharePicturePath(page, locale));

async function pictureOf(page, locale) {
  const reply = await ask(page, locale);
  expect([page, reply.status, reply.headers.get('content-type')]).toEqual([page, 200, 'image/png']);
  const png = Buffer.from(await reply.arrayBuffer());
  expect(await sharp(png).metadata()).toMatchObject(SHARE_PICTURE);
  return png.toString('base64');
}

const differing = (pictures) => new Set(pictures).size;

test('every kind of public page has its own picture, in each language', async () => {
  const { id, buildingId } = await addPlace();
  await addReview(id);
  await runJobs();
  const pages = Object.values({
    ...PUBLIC_PATHS,
    Place: `/places/${id}`,
    Building: `/buildings/${buildingId}`,
    Ranking: '/districts/istanbul/kadikoy',
    Rights: '/rights/deposit',
    Info: '/about/privacy',
    districts: ['/city/van', '/city/istanbul/kadikoy', '/city/istanbul/kadikoy/caferaga'],
  }).flat();
  const pictures = await Promise.all([
    ...pages.map((page) => pictureOf(page)),
    pictureOf('/', 'en'),
  ]);
  expect(differing(pictures)).toBe(pages.length + 1);
});

test("a place's picture follows its reviews, a merge and a withdrawal at once", async () => {
  const { id } = await addPlace({ addressText: 'Lale Sk. No:7' });
  const page = `/places/${id}`;
  const unreviewed = await pictureOf(page);
  const review = await addReview(id);
  const reviewed = await pictureOf(page);
  await review.author.call('editReview', { id: review.id, title: 'Words that are never drawn' });
  expect(differing([unreviewed, reviewed, await pictureOf(page)])).toBe(2);
  await decide(review, 'hide');

  const double = await addPlace({ addressText: 'Lale Sk. No:9' });
  await moderator.call('mergePlace', { id: double.id, into: id });
  expect(
    differing([unreviewed, await pictureOf(page), await pictureOf(`/places/${double.id}`)]),
  ).toBe(1);
  await moderator.call('decidePlace', { id, action: 'withdraw_place', reason: 'spam' });
  expect((await ask(page)).status).toBe(404);
});

test('an address is drawn as it was typed, less what the fonts lack', async () => {
  const drawn = (...names) =>
    Promise.all(
      names.map(async (name) =>
        pictureOf(`/places/${(await addPlace({ addressText: `${name} Sk. No:1` })).id}`),
      ),
    );
  expect(
    differing(await drawn('Gül Evi', 'Gül <b></b>Evi', 'Gül &#69;vi', 'Gül </span></svg> &')),
  ).toBe(4);
  expect(differing(await drawn('Gül Evi', 'Gül 🏠 Evi'))).toBe(1);
  expect(
    differing(await drawn('شارع الاستقلال', 'W'.repeat(190), `Ev${'\u0489'.repeat(150)}`)),
  ).toBe(3);
});

test.each([
  '/pictures/de/home.png',
  '/pictures/tr/home',
  '/pictures/tr/profile.png',
  '/pictures/tr/constructor.png',
  '/pictures/tr/places/Merhaba.png',
  `/pictures/tr/buildings/${crypto.randomUUID()}.png`,
  '/pictures/tr/city.png',
  '/pictures/tr/city/istanbul/merhaba.png',
  '/pictures/tr/city/istanbul/kadikoy/caferaga/moda.png',
  '/pictures/tr/districts/istanbul.png',
])('%s is not found', async (path) => {
  expect((await fetch(url + path)).status).toBe(404);
});
