import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { aPlace, aReview, BODY } from '../../../test/support/samples';
import { addAd } from '../../src/features/ads/add-ad';
import { importMap } from '../../src/features/geo/import/import-map';
import { anImage, aPdf, upload } from '../support/files';

const ADDRESSES = {
  flat: { addressText: 'Lale Sk. No:7', floor: '2', unit: '5' },
  twin: { addressText: 'Lale Sokağı 7', unit: 'Daire 5' },
  slashed: { addressText: 'Moda Cd. No:12/3' },
  spelledOut: { addressText: 'moda cad no 12 zemin kat daire 1 kadıköy' },
  inEstate: { addressText: 'Gül Sitesi, B Blok, D:14' },
  approximate: { addressText: 'Deniz Apt.', approximate: true },
  elsewhere: {
    addressText: 'Sahil Sk. No:3',
    city: 'Samsun',
    county: 'Atakum',
    neighbourhood: 'Cumhuriyet',
    lat: 41.33,
    lon: 36.28,
  },
  shop: { addressText: 'Bahariye Cd. No:40/A', type: 'business' },
  withdrawn: { addressText: 'Yok Sk. No:1', type: 'office' },
};

const box = (west, south, east, north) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

const MAP = [
  [{ admin_level: '6', name: 'Atakum' }, box(36.1, 41.2, 36.4, 41.4)],
  [{ admin_level: '8', name: 'Cumhuriyet Mahallesi' }, box(36.27, 41.32, 36.29, 41.34)],
  [{ highway: 'pedestrian', name: 'Dalga Sokağı' }, box(36.281, 41.331, 36.282, 41.332)],
].map(([properties, geometry]) => ({ type: 'Feature', properties, geometry }));

const APPEAL = { text: 'Every word of it is true, and I can show it.' };
const NOTICE = { reason: 'false', text: 'I own this flat, and nobody has ever rented it.' };

/** Fills a server with one of everything that tenants, moderators and an operator can leave there. */
export async function addTenantsAndModerators({ services, visitor, moderator, person }) {
  const jpeg = await anImage(64, 48).jpeg().toBuffer();
  const [ada, bora, can, derya, spammer, leaver] = await Promise.all(
    ['ada', 'bora', 'can', 'derya', 'spammer', 'leaver'].map(person),
  );
  const places = {};
  for (const [name, fields] of Object.entries(ADDRESSES))
    places[name] = await ada.call('createPlace', aPlace(fields));

  const write = async (author, place, fields) => ({
    ...(await author.call('createReview', aReview(place.id, fields))),
    author,
  });
  const as = ({ id, author }, name, input) => author.call(name, { id, ...input });
  const versionOf = async ({ id }) => (await moderator.call('getReviewCase', { id })).version;
  /** Takes a review through an author's appeal, readers' reports and moderators' decisions. */
  async function after(review, ...steps) {
    const { id } = review;
    for (const step of steps) {
      if (step.call) await step.call('reportReview', { id, reason: 'false', note: 'Not so.' });
      else if (step === 'appeal') await as(review, 'appealReview', APPEAL);
      else if (step === 'proof') await upload(review, 'Proof', aPdf());
      else {
        const decision = { action: step, reason: 'spam', note: 'For moderators only.' };
        await moderator.call('decideReview', { id, version: await versionOf(review), ...decision });
      }
    }
    return review;
  }

  await ada.call('updateMe', { displayName: 'Ada K.', locale: 'en' });
  await ada.call('setPushToken', { pushToken: 'a-device' });
  await bora.call('setNotificationSettings', { muted: ['proof_decided'] });
  for (const { id } of [places.twin, places.elsewhere]) await derya.call('savePlace', { id });

  const edited = await write(ada, places.flat, {
    tenancyEnd: '2025-03',
    rent: 1200,
    currency: 'EUR',
    facts: { dues: { amount: 750, currency: 'TRY' }, deposit: 'part', damp: 'yes' },
  });
  const photos = [];
  for (let count = 0; count < 3; count++)
    photos.push((await upload(edited, 'Photo', jpeg)).body.id);
  await as(edited, 'orderPhotos', { order: [...photos].reverse() });
  await as(edited, 'requestPhotoUpload', { idempotencyKey: 'never sent' });
  await after(edited, bora, 'dismiss', can, 'proof', 'reject_proof');
  await as(edited, 'editReview', { title: 'A fair deal, all in all' });
  const takeDown = { photoId: photos[1], version: await versionOf(edited), reason: 'abusive' };
  await moderator.call('takeDownPhoto', { id: edited.id, ...takeDown });
  for (const voter of [bora, leaver]) await voter.call('addVote', { id: edited.id });
  await derya.call('hideReview', { id: edited.id });

  await after(await write(bora, places.flat), 'proof', 'accept_proof');
  await write(bora, places.twin, { title: 'Set aside by a merge' });
  await write(can, places.twin, { title: 'Moved by a merge' });
  await moderator.call('mergePlace', { id: places.twin.id, into: places.flat.id });

  await after(await write(ada, places.slashed), bora, can, derya);
  await after(await write(bora, places.slashed), 'hide');
  await after(await write(can, places.slashed), 'uphold', 'appeal', 'grant');
  await after(await write(derya, places.slashed), ada, 'uphold', 'appeal', 'deny');
  await after(await write(ada, places.spelledOut), 'uphold');
  await as(await after(await write(bora, places.spelledOut), 'uphold'), 'deleteReview');
  await write(can, places.spelledOut, { body: `${BODY} Call 0532 000 00 00.` });
  await after(await write(derya, places.inEstate), 'proof', 'accept_proof', 'revoke_badge');
  await write(ada, places.approximate);
  await write(bora, places.elsewhere, { rent: 14_000, currency: 'TRY' });

  const concealed = aPlace({ addressText: 'Gizli Sk. No:9 D:4', concealed: true });
  for (const place of [await can.call('createPlace', concealed), places.inEstate])
    await after(await write(can, place, { publishMonth: '2028-01' }), 'proof');

  const noticed = await write(derya, places.shop, { facts: { withholding: 'net' } });
  await visitor.call('sendNotice', { ...NOTICE, reviewId: noticed.id, email: 'owner@rental.test' });
  await visitor.call('sendNotice', { ...NOTICE, placeId: places.shop.id });
  await moderator.call('correctPlace', { id: places.shop.id, lat: 40.987, note: 'Moved the pin.' });
  await write(derya, places.withdrawn);
  const withdrawal = { action: 'withdraw_place', reason: 'no_such_place' };
  await moderator.call('decidePlace', { id: places.withdrawn.id, ...withdrawal });

  const spam = await write(spammer, places.shop);
  await moderator.call('suspendAccount', { reviewId: spam.id, reason: 'spam' });
  await person('spammer+again');

  const [latest] = (await ada.call('listNotifications')).items;
  await ada.call('markNotificationsRead', { upTo: latest.id });

  await leaver.call('createPlace', aPlace({ addressText: 'Veda Sk. No:1' }));
  await upload(await write(leaver, places.inEstate), 'Photo', jpeg);
  await leaver.call('reportReview', { id: noticed.id, reason: 'spam' });
  await leaver.call('deleteMe');

  const ad = { title: 'Örnek Nakliyat', link: 'https://example.com/', locale: 'tr', image: jpeg };
  await visitor.call('reportAd', { id: await addAd(services, ad), reason: 'irrelevant' });
  const map = join(services.settings.DATA_DIR, 'map.geojson');
  writeFileSync(map, JSON.stringify({ type: 'FeatureCollection', features: MAP }));
  await importMap(services.db, map, () => undefined);
}
