import { afterAll, expect, test } from 'vitest';
import { DAY, MAX_SAVED_PLACES, NEWS } from '@rental/domain';
import { aReview, CAFERAGA } from '../../test/support/samples';
import { openMailbox } from './support/mailbox';
import { invalid, refused, testServer } from './support/test-server';

const mailbox = await openMailbox();
afterAll(() => mailbox.close());
const server = await testServer({ SMTP_URL: mailbox.url });

const KADIKOY = { city: 'İstanbul', county: 'Kadıköy' };

async function following(...addresses) {
  const reader = await server.member();
  for (const address of addresses) await reader.call('saveAddress', { ...KADIKOY, ...address });
  return reader;
}

const news = async (reader) =>
  (await reader.call('listNotifications')).items.map(({ reviewId }) => reviewId);

const reviewAt = async (place, review) =>
  server.addReview((await server.addPlace(place)).id, review);

test.each([
  ['lale sokak 7 daire 3', { addressText: 'Lale Sk. No:7', unit: '9' }, true],
  ['Esat Işık Cad. 40', { addressText: 'Dr. Esat Işık Caddesi No:40/A' }, true],
  ['Menekşe Sk. 2', { addressText: 'Menekşe Sk. No:2', neighbourhood: 'Osmanağa' }, true],
  ['vadi sitesi', { addressText: 'Vadi Sitesi B Blok' }, true],
  ['koru sitesi c blok', { addressText: 'Koru Sitesi', unit: 'C Blok D:3' }, true],
  ['deniz apt', { addressText: 'Yosun Sk. No:4 Deniz Apartmanı' }, true],
  ['manolya sk', { addressText: 'Manolya Sk. No:81', approximate: true }, true],
  ['karanfil', { addressText: 'Karanfil Sk. No:2' }, true],
  ['akasya 3', { addressText: 'Akasya Sk. No:3' }, true],
  ['Defne Sk. Huzur Apt.', { addressText: 'Defne Sk. No:3' }, false],
  ['Nergis Sk. No:7', { addressText: 'Nergis Sk. No:9' }, false],
  ['Papatya Sk. No:7', { addressText: 'Papağan Sk. No:7' }, false],
  ['Park Sitesi C Blok', { addressText: 'Park Sitesi B Blok' }, false],
  [
    'Sümbül Sk. 7',
    { addressText: 'Sümbül Sk. 7', county: 'Şişli', neighbourhood: 'Harbiye' },
    false,
  ],
])('following %s, a review of %j is news: %s', async (addressText, place, told) => {
  const reader = await following({ ...CAFERAGA, addressText });
  const review = await reviewAt(place);
  expect(await news(reader)).toEqual(told ? [review.id] : []);
});

test('one review is told once, by a mail that names no address, and never to its author', async () => {
  const where = { addressText: 'Çam Sk. No:1', neighbourhood: 'Göztepe' };
  const all = [where, { addressText: 'Çam Sk.' }, { neighbourhood: 'göztepe' }];
  const [reader, saver, author] = [
    await following(...all),
    await following(...all),
    await following(...all),
  ];
  const elsewhere = await following({ neighbourhood: 'Erenköy' });
  const place = await server.addPlace(where);
  await saver.call('savePlace', { id: place.id });

  const { id } = await author.call('createReview', aReview(place.id));
  expect(await Promise.all([reader, saver, author, elsewhere].map(news))).toEqual([
    [id],
    [id],
    [],
    [],
  ]);
  await server.runJobs();
  await server.runJobs();
  const mails = mailbox.mails.filter(({ to }) => to[0].address === reader.email);
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain(NEWS.saved_address_reviewed[reader.user.locale]);
  expect(mails[0].subject + mails[0].text).not.toMatch(/Çam|Göztepe/);
});

test('a scheduled review is news only once it is published', async () => {
  const reader = await following({ neighbourhood: 'Bostancı' });
  const review = await reviewAt({ neighbourhood: 'Bostancı' }, { publishMonth: '2026-12' });
  expect(await news(reader)).toEqual([]);
  await review.author.call('publishReview', { id: review.id });
  expect(await news(reader)).toEqual([review.id]);
});

test('an address is kept once and without its flat, and only its owner sees or ends it', async () => {
  const reader = await following(
    { addressText: 'ıhlamur sok 41 d 2' },
    { addressText: 'Ihlamur Sk. No:41' },
  );
  const { items } = await reader.call('listSavedAddresses');
  expect(items).toMatchObject([{ addressText: 'Ihlamur Sk. No:41', neighbourhood: null }]);

  const stranger = await server.member();
  await stranger.call('unsaveAddress', { id: items[0].id });
  expect((await stranger.call('listSavedAddresses')).items).toEqual([]);
  expect((await reader.call('exportMyData')).savedAddresses).toMatchObject(items);

  await reader.call('unsaveAddress', { id: items[0].id });
  await reviewAt({ addressText: 'Ihlamur Sk. No:41' });
  expect(await news(reader)).toEqual([]);
});

test('what could never bring news is refused, and so is one too many', async () => {
  const reader = await server.member();
  const save = (address) => reader.send('saveAddress', { ...KADIKOY, ...address });
  expect(await save({})).toMatchObject(invalid('neighbourhood', 'required'));
  expect(await save({ neighbourhood: 'Yok' })).toMatchObject(
    invalid('neighbourhood', 'unknown_district'),
  );
  expect(await save({ addressText: 'daire 3' })).toMatchObject(invalid('addressText', 'no_street'));
  for (let door = 1; door <= MAX_SAVED_PLACES; door++)
    await save({ addressText: `Uzun Sk. ${door}` });
  expect(await save({ addressText: 'Kısa Sk. 1' })).toMatchObject(refused(409, 'too_many_saved'));
});

test('a purge leaves nothing of what was followed', async () => {
  const reader = await following({ addressText: 'Zambak Sk.' });
  const keys = () =>
    server.db
      .selectFrom('savedAddressKeys')
      .select('key')
      .where('key', 'like', 'zambak%')
      .execute();
  expect(await keys()).toHaveLength(1);
  await reader.call('deleteMe');
  server.advanceClock(2 * DAY);
  await server.runJobs();
  expect(await keys()).toEqual([]);
});
