import fc from 'fast-check';
import { DefaultQueryCompiler } from 'kysely';
import { expect, test, vi } from 'vitest';
import { PLACE_SORTS, placeTitle } from '@rental/domain';
import { aPlace } from '../../test/support/samples';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { visitor } = server;

const at = (addressText, where = 'İstanbul Kadıköy Caferağa', fields = {}) => {
  const [city, county, ...neighbourhood] = where.split(' ');
  return { addressText, city, county, neighbourhood: neighbourhood.join(' '), ...fields };
};
const PLACES = {
  twelve: at('Örnek Sk. No:12'),
  long: at('Örnek Sokak No:120 Gül Apt.'),
  longer: at('ÖRNEK SOKAĞI 123', undefined, { type: 'office' }),
  avenue: at('Örnek Caddesi No:12', undefined, { lon: 29.06 }),
  doctor: at('Dr. Esat Işık Cd. Yeşil Vadi Sitesi B Blok', 'İstanbul Kadıköy Göztepe'),
  numbered: at('1453/2 Sk. No:5', 'İzmir Karşıyaka Bostanlı'),
  unnumbered: at('1435. Sk. No:8', 'İzmir Karşıyaka Bostanlı'),
  sisli: at('Halitağa Sk. 1', 'İstanbul Şişli Cumhuriyet'),
  ankara: at('Halit Ağa Sk. 2', 'Ankara Çankaya Cumhuriyet'),
  gop: at('Ankara Cd. 4', 'İstanbul Gaziosmanpaşa Karadeniz'),
  mahmutbey: at('No:7', 'İstanbul Bağcılar Mahmutbey'),
  kagithane: at('Lale Sk. 9', 'İstanbul Kağıthane Çağlayan'),
  igdir: at('Lale Sk. 8', 'Iğdır Merkez Bağlar'),
  urfa: at('Lale Sk. 7', 'Şanlıurfa Haliliye Bahçelievler'),
  lale: at('Lale Sk. No:7', 'İstanbul Kadıköy Rasimpaşa'),
  huzur: at('Lale Sk. No:30 Huzur Apt.', 'İstanbul Kadıköy Rasimpaşa'),
  cihangir: at('Nergis Sk. No:3', 'İstanbul Beyoğlu Cihangir'),
  harbiye: at('Nergis Sk. No:3', 'İstanbul Şişli Harbiye'),
  halkali: at('Nergis Sk. No:3', 'İstanbul Küçükçekmece Halkalı Merkez'),
  atakoy: at('Nergis Sk. No:3', 'İstanbul Bakırköy Ataköy 7-8-9-10. Kısım'),
  general: at('General Asım Gündüz Cd. No:1', 'Bursa Nilüfer Ataevler'),
  gmk: at('Gazi Mustafa Kemal Blv. No:1', 'Bursa Nilüfer Ataevler'),
  gokay: at('Fahrettin Kerim Gökay Cd. No:1', 'Bursa Nilüfer Ataevler'),
  bursa: at('Atatürk Cd. No:10', 'Bursa Nilüfer Ataevler'),
  bornova: at('6253 Sk. No:12/D', 'İzmir Bornova Evka 3'),
  han: at('Yıldız İşhanı', 'İzmir Konak Alsancak'),
  pruva: at('Pruva 34 Sitesi', 'İzmir Konak Alsancak'),
  gur: at('Gür Sk. No:5', 'İzmir Konak Alsancak'),
};
const names = new Map();
const titles = {};
for (const [name, fields] of Object.entries(PLACES)) {
  const place = await server.addPlace(fields);
  names.set(place.id, name);
  titles[name] = placeTitle(place);
  if (name === 'twelve') await server.addReview(place.id);
}

const search = (q, filters = {}) => visitor.call('searchPlaces', { q, ...filters });
const named = (places) =>
  places.map(({ id, relation }) => [relation, names.get(id)].filter(Boolean).join(':')).join(' ');
const found = async (q, filters) => named((await search(q, filters)).items);

test.each([
  [['BURSA', "Bursa'da", 'burs'], 'bursa gokay gmk general'],
  [
    ['KADIKÖY', 'kadikoy', 'Kadıköy/İstanbul'.normalize('NFD')],
    'huzur lale doctor avenue longer long twelve',
  ],
  [['cumhuriyet şişli', 'halit aga sk istanbul'], 'sisli'],
  [
    ['kagithane', 'kağıthane lale sk', 'lale kağıt', 'lale çağlayan mah', 'lale çağlayan'],
    'kagithane',
  ],
  [['igdir'], 'igdir'],
  [['Caferağa Mah.', 'caferaga mh', 'Caferağa Mahallesi', 'Moda'], 'avenue longer long twelve'],
  [['Mahmutbey', 'mahmutbey mah', 'Mahmutbey Mah. No:7'], 'mahmutbey'],
  [['Cumhuriyet Mah.', 'halitaga', 'halit ağa sokak'], 'ankara sisli'],
  [['gazi osman paşa', 'ankara cd'], 'gop'],
  [['ankara'], 'ankara'],
  [['Urfa'], 'urfa'],
  [['Örnek Sk.', 'ornek sok', 'ÖRNEK SOKAĞI'], 'longer long twelve'],
  [['Örnek Sk.No:12/3', 'Moda, Örnek Sk. Başka Apt. No:12 D:3 34710 Kadıköy Türkiye'], 'twelve'],
  [['1453/2 Sk. No:5', '1453/2'], 'numbered'],
  [['gül apartmanı', 'kadıköy gül apt', 'Örnek Sk. Gül Apt.', 'örnek sk gü'], 'long'],
  [['yeşil vadi', 'yesilvadi sitesi', 'vadi', 'esat ışık', 'doktor esat', 'ışık cd'], 'doctor'],
  [
    [
      'Adres: Rasimpaşa Mah. Lale Sk. No:7 Kadıköy',
      'Kiralık 2+1 daire Lale Sk. No:7 Kadıköy',
      'deniz gören çok hoş Lale Sk. No:7 eczanenin üstü Kadıköy',
      '7 Lale Sokak, Kadıköy, Turkey',
      'Osmanağa, Lale Sk. No:7, 34714 Kadıköy/İstanbul',
      'Cumhuriyet Mah. Lale Sk. No:7 Kadıköy',
      'Caferağa Mah. Lale Sk. No:7',
      'kadıköy lale 7',
      'lale 7 kadıköy eczane üstü',
      'https://www.google.com/maps/place/Lale+Sk.+No:7,+34716+Kad%C4%B1k%C3%B6y/@40.99,29.03,17z',
    ],
    'lale',
  ],
  [['nergis sk 3 taksim', 'taksim'], 'cihangir'],
  [['nisantasi nergis sk 3'], 'harbiye'],
  [['Nergis Sk. No:3 halkalı', 'K.Çekmece'], 'halkali'],
  [['ataköy nergis sokak', 'Ataköy 7-8-9-10. Kısım Mah. Nergis Sk. 3'], 'atakoy'],
  [['Gen. Asım Gündüz', 'asım gündüz cd 1'], 'general'],
  [['gmk bulvari', 'G.M.K. Blv. 1', 'M. Kemal Bulvarı'], 'gmk'],
  [['Ord. Prof. Dr. Fahrettin Kerim Gökay'], 'gokay'],
  [['bornova 6253 12', 'Evka 3', 'evka 3 6253 sk'], 'bornova'],
  [['yıldız iş hanı'], 'han'],
  [
    [
      'pruva 34',
      'https://ilan.example/ilan/emlak-konut-kiralik-pruva-34-sitesinde-3-plus1-daire-1234567890/detay',
    ],
    'pruva',
  ],
  [
    [
      'Yeldeğirmeni’nde ferah, deniz manzaralı kiralık 2+1 daire 35.000 TL',
      'ilan.example.com/istanbul-kadikoy-rasimpasa-kiralik/daire/123456-789',
    ],
    'huzur lale',
  ],
  [
    ['%', '_', "' OR 1=1", 'a & !b:*', '\\', '{}', 'Bilinmeyen Sk. Kadıköy', 'bilinmeyen kadıköy'],
    '',
  ],
])('%j finds "%s"', async (texts, expected) => {
  for (const text of texts) {
    const { items, corrected } = await search(text);
    expect
      .soft([text, named(items), corrected].join(' | '))
      .toBe([text, expected, false].join(' | '));
  }
});

test.each([
  [
    [
      'ornk sk 120',
      'orenk sk 120',
      'ormek 120 moda',
      'örnekk sk 120',
      'örnek sk 120 kadıkyö',
      'örnek sokka 120',
    ],
    'long',
  ],
  [['gul sk 5'], 'gur'],
  [['Fahretin Kerim Gökay Cd. 1'], 'gokay'],
  [['ankra'], 'ankara'],
  [['lale sk 7 kadıkyö'], 'lale'],
])('%j finds "%s", and says that it was corrected', async (texts, expected) => {
  for (const text of texts) {
    const { items, corrected } = await search(text);
    expect
      .soft([text, named(items), corrected].join(' | '))
      .toBe([text, expected, true].join(' | '));
  }
});

test.each([
  ['Atatürk Cd. No:10 Zemin Kat, Kadıköy/İstanbul', ''],
  ['Atatürk Cd. No:10 Kadıköy', ''],
  ['1453 sk no 8', ''],
  ['Namık Kemal Blv. No:1', ''],
  ['Lale Sk. 32 Kadıköy', 'street:huzur street:lale'],
  ['lale 5 rasimpaşa', 'street:lale street:huzur'],
  ['lale sk gül apt kadıköy', 'street:lale street:huzur'],
  ['vadi sitesi c blok', 'estate:doctor'],
  ['Örnek Sk. 1', 'street:twelve street:long street:longer similar:avenue'],
  ['Gür Cd. 5', 'similar:gur'],
  ['Gür Sk. 5 Bornova', 'similar:gur'],
])('%s finds no item, and "%s" near it', async (text, expected) => {
  const { items, near } = await search(text);
  expect([named(items), named(near)]).toEqual(['', expected]);
});

test('every place is found by its own title', async () => {
  for (const [name, title] of Object.entries(titles))
    if (name !== 'mahmutbey') expect.soft((await found(title)).split(' '), title).toContain(name);
});

test.each([
  ['Örnek Sokağı Gül Apartmanı, Caferağa Mahallesi Kadıköy İstanbul', 'long'],
  ['Dr. Esat Işık Caddesi Yeşil Vadi Sitesi', 'doctor'],
  ['1453/2 Sokak No:5 Karşıyaka', 'numbered'],
])('every keystroke of %s finds it', async (text, name) => {
  for (let length = 1; length <= text.length; length++)
    expect
      .soft((await found(text.slice(0, length))).split(' '), text.slice(0, length))
      .toContain(name);
});

test.each([
  ['Bilinmeyen Sk. 3, Göztepe, Kadıköy', {}, 'İstanbul Kadıköy Göztepe'],
  ['Kadıköy Bilinmeyen Sk. 3', {}, 'İstanbul Kadıköy'],
  ['Örnek Sk. 1', {}, 'İstanbul Kadıköy Caferağa'],
  ['Bilinmeyen Sk. 3', { city: 'Bursa' }, 'Bursa'],
  ['Bilinmeyen Sk. 3', {}, ''],
])('%s with %j is understood to be in "%s"', async (text, filters, expected) => {
  const { district } = await search(text, filters);
  expect(
    Object.values(district ?? {})
      .join(' ')
      .trim(),
  ).toBe(expected);
});

test.each([
  [{ type: 'office' }, 'longer'],
  [{ minRating: 4 }, 'twelve'],
  [{ bbox: '29.05,40.9,29.1,41' }, 'avenue'],
  [{ city: 'Ankara' }, ''],
  [{ city: 'istanbul', county: 'kadikoy', type: 'home' }, 'avenue long twelve'],
])('text combines with %j', async (filters, expected) => {
  expect(await found('örnek', filters)).toBe(expected);
  expect(await found('moda', filters)).toBe(expected);
});

test('a door finds its building and all its flats, the typed one first', async () => {
  const member = await server.member();
  for (let unit = 1; unit <= 8; unit++)
    await member.call('createPlace', aPlace({ addressText: 'Moda Cd. No:12', unit }));
  for (const text of ['Moda Cd. No:12 D:1', 'moda cd 12/1', 'moda cad 12 daire 1']) {
    const { items, buildings } = await search(text);
    expect(items.map(({ unit }) => unit).join('')).toBe('18765432');
    expect(buildings).toMatchObject([{ id: items[0].buildingId, title: 'Moda Cd. No:12' }]);
  }
});

test('an estate leads its blocks, and one block has the others near it', async () => {
  for (const block of 'AB')
    names.set((await server.addPlace({ addressText: `Çınar Sitesi ${block} Blok` })).id, block);
  const shown = async (text) => {
    const { buildings, items, near } = await search(text);
    return [buildings.map(({ title }) => title).join(), named(items), named(near)];
  };
  expect(await shown('cinar sitesi')).toEqual(['Çınar Sitesi', 'B A', '']);
  expect(await shown('cinar sitesi a blok')).toEqual(['Çınar Sitesi A Blok', 'A', 'estate:B']);
  expect(await shown('cinar c blok')).toEqual(['Çınar Sitesi', '', 'estate:A estate:B']);
});

test('a corrected place is found by its new address, and a withdrawn one by none', async () => {
  const { id } = await server.addPlace({ addressText: 'Eski Sk. 1' });
  names.set(id, 'moved');
  const moderator = await server.member({ role: 'moderator' });
  const { version } = await moderator.call('correctPlace', { id, addressText: 'Yepyeni Sk. 1' });
  expect([await found('eski sk'), await found('yepyeni sk')]).toEqual(['', 'moved']);
  await moderator.call('decidePlace', { id, version, action: 'withdraw_place', reason: 'other' });
  for (const text of ['yepyeni sk', 'yepyni sk', 'yepyeni sk 3'])
    expect(await search(text)).toMatchObject({
      items: [],
      near: [],
      buildings: [],
      district: null,
    });
});

test.each([
  ['zafer', 130],
  // So many that the sorted list of all places is walked instead.
  ['barış', 2600],
])('a sort holds across all matches of %s, and paging gives each once', async (name, count) => {
  const ids = await server.insertPlaces(
    Array.from({ length: count }, (_, index) => ({
      ...at(`${name} Sk. ${index + 1}`, `Konya Meram ${index % 2 ? 'Yaka' : 'Lalebahçe'}`),
      ...{
        lat: 37.8,
        lon: 32.4,
        createdAt: new Date(index % 7),
        type: index % (count / 26) ? 'home' : 'office',
      },
    })),
  );
  await server.addReview(ids.at(-1));
  for (const sort of PLACE_SORTS) {
    expect((await search(`${name} sk meram`, { sort })).items[0].id).toBe(ids.at(-1));
    const first = await search(name.slice(0, 4), { sort, type: 'office' });
    const second = await search(name.slice(0, 4), {
      sort,
      type: 'office',
      cursor: first.nextCursor,
    });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(26);
    expect(second).toEqual({ items: expect.any(Array), nextCursor: null, corrected: false });
  }
});

test('addresses of any length are stored and found by the same statements', async () => {
  const compiled = vi.spyOn(DefaultQueryCompiler.prototype, 'compileQuery');
  const statements = () => new Set(compiled.mock.results.map(({ value }) => value.sql)).size;
  async function addAndFind(length) {
    const addressText = Array.from(
      { length },
      (_, index) => `Uzun ${'Yol '.repeat(index % 3)}${index} Sk.`,
    ).join(' ');
    await server.addPlace({ addressText: `${addressText} No:1` });
    for (const endpoint of ['searchPlaces', 'geocode'])
      await visitor.call(endpoint, { q: addressText });
  }
  for (const length of [1, 2, 3]) await addAndFind(length);
  const atFirst = statements();
  for (let length = 4; length <= 11; length++) await addAndFind(length);
  expect(atFirst).toBeGreaterThan(0);
  // A path that the first texts did not take may add one. One for each length would add eight.
  expect(statements() - atFirst).toBeLessThan(3);
  compiled.mockRestore();
});

test('a forged cursor is refused', async () => {
  expect(await visitor.send('searchPlaces', { q: 'örnek', cursor: '0.0.0.x' })).toMatchObject(
    invalid('cursor', 'invalid'),
  );
});

test('no jumble of address words is an error', async () => {
  const word = fc.constantFrom(
    ...'örnek sk cd mah no : 12 / a blok d kat , moda ist apt 19 mayıs ili ( ş 99999999999 sitesi'.split(
      ' ',
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 12 }), async (words) => {
      for (const endpoint of ['searchPlaces', 'geocode'])
        expect((await visitor.send(endpoint, { q: words.join(' ') })).status).toBe(200);
    }),
  );
});
