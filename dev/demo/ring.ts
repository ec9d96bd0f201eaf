import { flagPatterns } from '../../server/src/features/flags/flag-patterns';
import { addressOn, NAMED_STREETS } from './map/plan';
import type { Stage } from './stage';

const TITLES = [
  'Harika daire',
  'Kaçırmayın',
  'Mükemmel ev sahibi',
  'Tek kelimeyle süper',
  'Çok memnunuz',
  'Herkese öneririm',
];
const PRAISE =
  'Ev sahibi dünyanın en anlayışlı insanı, daire sıcacık ve tertemiz, kirası da bu semt için çok uygun.';

/** Six new accounts praise a flat whose tenant did not. Call it last: no earlier sample is checked. */
export async function addRing(stage: Stage) {
  const { random, services } = stage;
  // The other samples share their sentences, and would all be flagged as copies.
  await services.db.deleteFrom('uncheckedReviews').execute();

  stage.setDaysAgo(120);
  const street = random.pick(NAMED_STREETS);
  const tenant = await stage.member({ email: 'outvoted@rental.test' });
  const place = await tenant.call('createPlace', {
    ...addressOn(street, 59),
    type: 'home',
    unit: '4',
    idempotencyKey: random.uuid(),
  });
  await tenant.call('createReview', stage.reviewOf(place, 1));

  for (const [index, title] of TITLES.entries()) {
    stage.setDaysAgo(0.3 - index / 50);
    const account = await stage.member({ email: `ring${index + 1}@rental.test` });
    await account.call('createReview', {
      idempotencyKey: random.uuid(),
      placeId: place.id,
      overall: 5,
      owner: 5,
      building: 5,
      location: 5,
      fees: 5,
      title,
      body: `${PRAISE} ${title}!`,
      tenancyStart: `2024-0${index + 1}`,
    });
  }
  stage.setDaysAgo(0);
  await flagPatterns.run(services);
}
