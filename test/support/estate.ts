import { setTimeout } from 'node:timers/promises';

/** An estate of two blocks with three reviews, and a flat without any. Waits for its totals. */
export async function addEstate(product) {
  const flat = (block, unit) => product.addPlace({ addressText: `Gül Sitesi ${block} Blok`, unit });
  const facts = { dues: { amount: 3200, currency: 'TRY' }, damp: 'yes', pests: 'no' };
  await product.addReview((await flat('A', '2')).id, { title: 'Mould every winter', facts });
  await product.addReview((await flat('A', '14')).id, {
    title: 'Dry on the top floor',
    facts: { damp: 'no' },
  });
  await product.addReview((await flat('B', '7')).id, { title: 'The newer block', building: 5 });
  const unreviewed = await flat('A', '5');

  for (;;) {
    const { estate } = await product.visitor.call('getBuilding', { id: unreviewed.buildingId });
    if (estate.placeCount === 4) return { estate, unreviewed };
    await setTimeout(100);
  }
}
