import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PLACE_SORTS } from '@rental/domain';
import { updatePlace } from '../src/features/places/update-place';
import { invalid, testServer } from './support/test-server';

const server = await testServer();
const { db, visitor } = server;

const district = (city, county, neighbourhood) => ({ city, county, neighbourhood });
const PLACES = {
  twelve: { addressText: 'Örnek Sk. No:12' },
  long: { addressText: 'Örnek Sokak No:120 Gül Apt.' },
  longer: { addressText: 'ÖRNEK SOKAĞI 123', type: 'office' },
  avenue: { addressText: 'Örnek Caddesi No:12', lon: 29.06 },
  doctor: { addressText: 'Dr. Esat Işık Cd. Yeşil Vadi Sitesi B Blok', neighbourhood: 'Göztepe' },
  numbered: { addressText: '1453/2 Sk. No:5', ...district('İzmir', 'Karşıyaka', 'Bostanlı') },
  unnumbered: { addressText: '1453 Sk. No:2/5', ...district('İzmir', 'Karşıyaka', 'Bostanlı') },
  sisli: { addressText: 'Halitağa Sk. 1', ...district('İstanbul', 'Şişli', 'Cumhuriyet') },
  ankara: { addressText: 'Halit Ağa Sk. 2', ...district('Ankara', 'Çankaya', 'Cumhuriyet') },
  gop: { addressText: 'Ankara Cd. 4', ...district('İstanbul', 'Gaziosmanpaşa', 'Karadeniz') },
  mahmutbey: { addressText: 'No:7', ...district('İstanbul', 'Bağcılar', 'Mahmutbey') },
  kagithane: { addressText: 'Lale Sk. 9', ...district('İstanbul', 'Kağıthane', 'Çağlayan') },
  igdir: { addressText: 'Lale Sk. 8', ...district('Iğdır', 'Merkez', 'Bağlar') },
  urfa: { addressText: 'Lale Sk. 6', ...district('Şanlıurfa', 'Haliliye', 'Bahçelievler') },
};
const names = new Map();
for (const [name, fields] of Object.entries(PLACES)) {
  const { id } = await server.addPlace(fields);
  names.set(id, name);
  if (name === 'twelve') await server.addReview(id);
}

async function found(q, filters = {}) {
  const { items } = await visitor.call('searchPlaces', { q, ...filters });
  return items.map(({ id }) => names.get(id)).join(' ');
}

const ISTANBUL = 'kagithane mahmutbey gop sisli doctor avenue longer long twelve';

test.each([
  [['İSTANBUL', 'ISTANBUL', 'ıstanbul', 'İstanbul'.normalize('NFD'), 'ist', 'istnbul'], ISTANBUL],
  [['KADIKÖY', 'kadikoy', "Kadıköy'de", 'Kadıköy/İstanbul'], 'doctor avenue longer long twelve'],
  [['sisli', 'cumhuriyet şişli', 'halit aga sk istanbul'], 'sisli'],
  [['kagithane', 'kağıthane lale sk', 'lale kağıt', 'lale çağlayan mah'], 'kagithane'],
  [['igdir'], 'igdir'],
  [['Caferağa Mah.', 'caferaga mh', 'Caferağa Mahallesi', 'Moda'], 'avenue longer long twelve'],
  [['Mahmutbey', 'mahmutbey mah', 'Mahmutbey Mah. No:7'], 'mahmutbey'],
  [['halitaga', 'halit ağa sokak'], 'ankara sisli'],
  [['gazi osman paşa', 'ankara cd'], 'gop'],
  [['ankara'], 'ankara gop'],
  [['Urfa'], 'urfa'],
  [
    ['Örnek Sk.', 'ornek sok', 'ÖRNEK SOKAĞI', 'örnek sokka', 'Örnek Sk. Başka Apt.'],
    'longer long twelve avenue',
  ],
  [
    ['Örnek Sk.No:12/3', 'Moda, Örnek Sk. Başka Apt. No:12 D:3 34710 Kadıköy Türkiye'],
    'twelve avenue',
  ],
  [['1453/2 Sk. No:5', '1453/2', '1435/2 sk 5'], 'numbered'],
  [['1453 Sk. No:2'], 'unnumbered'],
  [['gül apartmanı', 'kadıköy gül apt', 'Örnek Sk. Gül Apt.', 'örnek sk gü'], 'long'],
  [['yeşil vadi', 'yesilvadi sitesi', 'vadi', 'esat ışık', 'doktor esat', 'ışık cd'], 'doctor'],
  [
    ['ornk sk 120', 'orenk sk 120', 'ormek 120 moda', 'örnekk sk 120', 'örnek sk 120 kadıkyö'],
    'long',
  ],
  [['Örnek Sk. 1', 'Örnek Sk. Ankara', '1453/3 Sk. No:5', 'Bilinmeyen Sk. Kadıköy'], ''],
  [['%', '_', "' OR 1=1", 'a & !b:*', '\\', '{}'], ''],
])('%j finds "%s"', async (texts, expected) => {
  for (const text of texts) expect([text, await found(text)]).toEqual([text, expected]);
});

test.each([
  ['Örnek Sokağı Gül Apartmanı, Caferağa Mahallesi Kadıköy İstanbul', 'long'],
  ['Dr. Esat Işık Caddesi Yeşil Vadi Sitesi', 'doctor'],
  ['1453/2 Sokak No:5 Karşıyaka', 'numbered'],
])('every keystroke of %s finds it', async (text, name) => {
  for (let length = 1; length <= text.length; length++)
    expect((await found(text.slice(0, length))).split(' '), text.slice(0, length)).toContain(name);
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

test('a corrected place is found by its new address, and a withdrawn one by none', async () => {
  const place = await server.addPlace({ addressText: 'Eski Sk. 1' });
  names.set(place.id, 'moved');
  await updatePlace(db, place.id, { addressText: 'Yepyeni Sk. 1' });
  expect([await found('eski sk'), await found('yepyeni sk')]).toEqual(['', 'moved']);
  await db
    .updateTable('places')
    .set({ withdrawnAt: new Date() })
    .where('id', '=', place.id)
    .execute();
  expect([await found('yepyeni sk'), await found('yepyni sk')]).toEqual(['', '']);
});

test('paging a broad search gives each match once, the right kind of street first', async () => {
  const streets = [
    'Zafer Sk.',
    'Zafer Sk. Zafer Apt.',
    'Zafer Cd.',
    'Zafer Tepe Sk.',
    'Zaferli Bey Sk.',
    'Yan Sk.',
  ];
  const rows = Array.from({ length: 300 }, (_, index) => ({
    ...district('İstanbul', 'Bahçelievler', index % 5 ? 'Zafer' : 'Hürriyet'),
    ...{ type: 'home', lat: 41, lon: 28.8, createdAt: new Date(index % 7) },
    addressText: `${streets[index % 6]} ${index}`,
  }));
  await server.insertPlaces(rows);

  async function all(q, sort) {
    const places = [];
    let cursor;
    do {
      const page = await visitor.call('searchPlaces', { q, sort, cursor });
      places.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
    return places.map(({ addressText }) => addressText);
  }
  for (const sort of PLACE_SORTS) expect(await all('zafer', sort)).toHaveLength(290);
  expect(await all('zaf')).toHaveLength(290);
  for (const q of ['zafer sk', 'zafre sk'])
    expect((await all(q)).findIndex((text) => text.includes('Cd.'))).toBe(150);
});

test('a forged cursor is refused', async () => {
  expect(await visitor.send('searchPlaces', { q: 'örnek', cursor: '0.0.0.x' })).toMatchObject(
    invalid('cursor', 'invalid'),
  );
});

test('no jumble of address words is an error', async () => {
  const word = fc.constantFrom(
    ...'örnek sk cd mah no : 12 / a blok d kat , moda ist apt 19 mayıs ili ( ş'.split(' '),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(word, { minLength: 1, maxLength: 12 }), async (words) => {
      for (const endpoint of ['searchPlaces', 'geocode'])
        expect((await visitor.send(endpoint, { q: words.join(' ') })).status).toBe(200);
    }),
  );
});
