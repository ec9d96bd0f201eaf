import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { parse } from 'node-html-parser';
import { expect, test, vi } from 'vitest';
import { PRIVATE_PATHS, SECOND } from '@rental/domain';
import { rendererStarted } from '../../test/support/renderer';
import { aPlace, aReview } from '../../test/support/samples';
import { testServer } from './support/test-server';

const SITE = 'https://rental.test';
const server = await testServer({ PUBLIC_URL: SITE });
const moderator = await server.member({ role: 'moderator' });
const place = await server.addPlace({ addressText: 'Söğüt Sk. No:9', unit: '4' });
await server.addReview(place.id, { title: 'Sessiz bir bina' });
await server.runJobs();
await rendererStarted(server.url);

async function visit(path, headers) {
  const response = await fetch(server.url + path, { headers, redirect: 'manual' });
  const html = await response.text();
  const page = parse(html);
  const attribute = (selector, name) => page.querySelector(selector)?.getAttribute(name);
  return {
    html,
    page,
    status: response.status,
    headers: Object.fromEntries(response.headers),
    robots: response.headers.get('x-robots-tag'),
    language: attribute('html', 'lang'),
    view: attribute('[data-view]', 'data-view'),
    title: page.querySelector('title')?.text,
    description: attribute('[name=description]', 'content'),
    canonical: attribute('[rel=canonical]', 'href'),
    picture: attribute('[property="og:image"]', 'content'),
    text: page.querySelector('#root')?.text,
    data: page
      .querySelectorAll('[type="application/ld+json"]')
      .map(({ rawText }) => JSON.parse(rawText)),
  };
}

const PAGES = {
  '/': 'Söğüt Sk. No:9, D:4',
  '/city/istanbul': 'Söğüt Sk. No:9, D:4',
  '/city/istanbul/kadikoy/caferaga': 'Söğüt Sk. No:9, D:4',
  [`/places/${place.id}`]: 'Sessiz bir bina',
  [`/buildings/${place.buildingId}`]: 'Sessiz bir bina',
  '/districts/istanbul/kadikoy': 'Caferağa',
  '/rent-rise': 'TRY',
  '/rights': 'TBK',
  '/checklist': '?',
  '/about/privacy': 'KVKK',
};

test.each(['tr-phone', 'tr-wide', 'tr-zoomed'])(
  'as %s, each public page has its content and its own head',
  async (view) => {
    const heads = [];
    for (const [path, content] of Object.entries(PAGES)) {
      const page = await visit(`${path}?view=${view}&utm_source=chat`);
      expect(page, path).toMatchObject({ status: 200, robots: null, view, canonical: SITE + path });
      expect(page.text, path).toContain(content);
      // A skeleton means that the page did not read something that its screen shows.
      expect(page.html, path).not.toMatch(/aria-busy="true"|role="progressbar"/);
      heads.push(page.title, page.description, page.picture);
    }
    expect(new Set(heads.filter(Boolean)).size).toBe(heads.length);
  },
);

test.each([
  [{ 'accept-language': '*' }, 'tr-wide'],
  [
    { 'accept-language': 'en-US,en;q=0.9,tr;q=0.8', 'user-agent': 'iPhone Mobile/15E148' },
    'en-phone',
  ],
  [{ 'accept-language': 'ar,tr-TR;q=0.8,en;q=0.5', 'user-agent': 'Android 14' }, 'tr-phone'],
  [{ 'accept-language': 'de' }, 'en-wide'],
])('%o gets the view %s', async (headers, view) => {
  const language = view.slice(0, 2);
  expect(await visit(`/places/${place.id}?view=nonsense-constructor`, headers)).toMatchObject({
    view,
    language,
    description: expect.stringContaining(
      { tr: '1 yorum · Genel 4,0/5', en: '1 review · Overall 4.0/5' }[language],
    ),
    headers: {
      'content-language': language,
      'cache-control': 'no-cache',
      vary: expect.stringContaining('accept-language'),
    },
  });
});

test('ratings and the way up are structured data, and a building has no score for its owners', async () => {
  const [rated, trail] = (await visit(`/places/${place.id}`)).data;
  expect(rated).toMatchObject({
    name: 'Söğüt Sk. No:9, D:4',
    aggregateRating: { ratingValue: 4, reviewCount: 1 },
  });
  expect(trail.itemListElement[2]).toMatchObject({
    name: 'Kadıköy',
    item: `${SITE}/city/istanbul/kadikoy`,
  });
  const [building] = (await visit(`/buildings/${place.buildingId}`)).data;
  expect(building.aggregateRating).toMatchObject({ reviewAspect: 'Bina', ratingValue: 3 });
});

test("each page's share picture exists", async () => {
  for (const path of Object.keys(PAGES)) {
    const { picture } = await visit(path);
    const { headers } = await fetch(picture.replace(SITE, server.url), { method: 'HEAD' });
    expect(headers.get('content-type'), path).toBe('image/png');
  }
});

test("a crawler's walk through empty districts counts as no search", async () => {
  const count = vi.spyOn(server.services.counters, 'count');
  expect((await visit('/city/bolu')).status).toBe(200);
  expect(count).not.toHaveBeenCalled();
  await server.visitor.call('searchPlaces', { city: 'Bolu' });
  expect(count).toHaveBeenCalledOnce();
});

test('a merged place and the links of release 0.1.0 redirect', async () => {
  const [from, into] = [
    await server.addPlace({ addressText: 'Ihlamur Sk. No:1' }),
    await server.addPlace({ addressText: 'Ihlamur Sk. No:3' }),
  ];
  await moderator.call('mergePlace', { id: from.id, into: into.id });
  const moves = {
    [`/places/${from.id}`]: `/places/${into.id}`,
    [`/places/${into.id.toUpperCase()}/`]: `/places/${into.id}`,
    '//': '/',
    '//city': '/',
    '/?city=İstanbul&county=Kadıköy&sort=highest': '/city/istanbul/kadikoy?sort=highest',
    '/districts/İstanbul/Kadıköy?type=office': '/districts/istanbul/kadikoy?type=office',
  };
  for (const [path, location] of Object.entries(moves)) {
    expect(await visit(path), path).toMatchObject({ status: 301, headers: { location } });
    expect((await visit(location)).status).toBe(200);
  }
});

test.each([
  `/places/${crypto.randomUUID()}`,
  '/places/7',
  '/places/..%2Fconfig',
  `/buildings/${crypto.randomUUID()}`,
  '/city/istanbul/cankaya',
  '/districts/atlantis/merkez',
  '/about/constructor',
  '/rights/pets',
  '/nowhere',
  '//elsewhere/places',
])('%s is a real 404', async (path) => {
  expect(await visit(path)).toMatchObject({
    status: 404,
    robots: 'noindex',
    canonical: undefined,
    text: expect.stringContaining('bulunamadı'),
  });
});

test('private screens are the empty shell, and like unreviewed addresses are not indexed', async () => {
  for (const path of Object.values(PRIVATE_PATHS)) {
    const page = await visit(path.replace(/:\w+\??/g, [place.id, place.id, place.id].join()));
    expect(page, path).toMatchObject({ status: 200, robots: 'noindex', text: '' });
  }
  const { id, buildingId } = await server.addPlace({ addressText: 'Boş Sk. No:2' });
  for (const path of [
    `/places/${id}`,
    `/buildings/${buildingId}`,
    '/city/van',
    '/districts/van/edremit',
  ])
    expect(await visit(path), path).toMatchObject({ status: 200, robots: 'noindex' });
});

test('a page is the same for its author, a moderator and a stranger, with or without a scheduled review', async () => {
  const author = await server.member();
  const { placeId: concealed } = await author.call(
    'createReview',
    aReview(undefined, {
      place: aPlace({ addressText: 'Saklı Sk. No:1' }),
      publishMonth: '2027-01',
    }),
  );
  expect((await visit(`/places/${concealed}`)).html).toBe((await visit('/nowhere')).html);

  const read = (headers) =>
    Promise.all(
      Object.keys(PAGES)
        .slice(0, 6)
        .map(async (path) => (await visit(path, headers)).html),
    );
  const settle = () => server.runJobs().then(() => sleep(SECOND));
  await settle();
  const before = await read();
  await author.call('createReview', aReview(place.id, { publishMonth: '2027-01' }));
  for (const { accessToken } of [author, moderator]) {
    await settle();
    expect(await read({ authorization: `Bearer ${accessToken}` })).toEqual(before);
  }
});

test('a hidden or deleted review leaves every cached page', async () => {
  const { id, buildingId } = await server.addPlace({ addressText: 'Geçici Sk. No:5' });
  const body = 'Pişman olunacak sözler burada yazıyor ve hepsi bu kadar da değil.';
  const author = await server.member();
  const deleted = await author.call('createReview', aReview(id, { body }));
  const hidden = await server.addReview(id, { body });
  const showing = () =>
    Promise.all(
      ['/', `/places/${id}`, `/buildings/${buildingId}`].map(async (path) =>
        (await visit(path)).html.includes('Pişman'),
      ),
    );
  await expect.poll(showing).toEqual([true, true, true]);

  await author.call('deleteReview', { id: deleted.id });
  const { version } = await moderator.call('getReviewCase', { id: hidden.id });
  await moderator.call('decideReview', {
    id: hidden.id,
    version,
    action: 'hide',
    reason: 'Because',
  });
  await sleep(1.1 * SECOND);
  expect(await showing()).toEqual([false, false, false]);
});

test("users' text stays text in the page, its head and its data", async () => {
  const PIECES = [
    '</script>',
    '<!--',
    '<script>',
    '</title>',
    '"><xss ',
    "'",
    '&amp;',
    '$&',
    '$`',
    '<div id="root"></div>',
    '\\',
    '{{count}}',
    '$t(common.back)',
  ];
  const hostile = fc
    .array(fc.constantFrom(...PIECES), { minLength: 3, maxLength: 8 })
    .map((pieces) => `${pieces.join('')}<xss>`);
  await fc.assert(
    fc.asyncProperty(hostile, async (text) => {
      const [id] = await server.insertPlaces([{ addressText: text, lat: 41, lon: 29 }]);
      const body = `${text} ${'Uzun bir yorum. '.repeat(3)}Son.`;
      await server.addReview(id, { body });
      const {
        page,
        title,
        data,
        text: shown,
      } = await visit(`/places/${id}?${encodeURIComponent(text)}`);
      expect(page.querySelector('xss')).toBeNull();
      expect(title).toContain(text);
      expect(shown).toContain(body);
      expect(data[0].name).toBe(text);
      const inline = page.querySelector('#served-page').rawText;
      expect(inline).not.toContain('<');
      expect(JSON.parse(inline).queries[0][1].reviews.items[0].body).toBe(body);
    }),
    { numRuns: 5 },
  );
});
