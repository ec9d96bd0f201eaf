import { setTimeout } from 'node:timers/promises';
import { addEstate } from './estate';
import { CAFERAGA } from './samples';

/** A new server's content: an estate, a street and two loose flats, all in Caferağa. Waits for its totals. */
export async function addTenReviews(product) {
  for (const [addressText, unit, overall, title, facts] of [
    ['Örnek Ihlamur Sk. No:39', '2', 4, 'Sessiz, güneş alan bir daire.', { damp: 'no' }],
    [
      'Örnek Ihlamur Sk. No:55',
      '5',
      2,
      'Sokak harika ama yatak odası küflü',
      { damp: 'yes', deposit: 'none' },
    ],
    ['Örnek Ihlamur Sk. No:55', '8', 4, 'Üst katlar kuru, manzarası güzel.', {}],
    ['Örnek Ihlamur Sk. No:80', '1', 3, 'Asansör sık bozuluyor', { liftTrouble: 'yes' }],
    ['Örnek Ihlamur Sk. No:96', '4', 5, 'Ev sahibi çok ilgili', {}],
    ['Leylak Sk. No:8', '3', 5, 'Kombi ertesi sabah değişti', {}],
    ['Martı Sk. No:30', '6', 3, 'Hafta sonları kalabalık', { damp: 'yes' }],
  ]) {
    const { id } = await product.addPlace({ addressText, unit });
    await product.addReview(id, {
      overall,
      title,
      rent: 38000,
      currency: 'TRY',
      facts: { rooms: '2+1', ...facts },
    });
  }
  await addEstate(product);
  const counted = async () =>
    (await product.visitor.call('getDistrictSummary', CAFERAGA)).items[0]?.reviewCount;
  while ((await counted()) !== 10) await setTimeout(100);
}
