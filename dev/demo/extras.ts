import { publishMonths } from '@rental/domain';
import { samplePhoto } from '../sample-photo';
import { sampleReview } from '../sample-review';
import type { Sample } from './places';
import type { Stage } from './stage';

/** Has a shortlist, an alert about it and a review that waits for its month. */
export const DEMO_RENTER = 'renter@rental.test';

export async function addPhotos(stage: Stage, samples: Sample[]) {
  const { random } = stage;
  for (const { review, email } of samples.filter(
    ({ review }) => review.place.type === 'home' && random.chance(0.1),
  )) {
    const author = await stage.member({ email });
    for (let count = random.between(1, 3); count > 0; count--) {
      const { uploadUrl } = await author.call('requestPhotoUpload', {
        id: review.id,
        idempotencyKey: random.uuid(),
      });
      await fetch(uploadUrl, { method: 'PUT', body: await samplePhoto(random) });
    }
  }
}

export async function addRenter(stage: Stage, samples: Sample[]) {
  const { random, services } = stage;
  const homes = samples
    .map(({ review }) => review.place)
    .filter(({ type, county }) => type === 'home' && county === 'Kadıköy');
  const [rented = '', ...wanted] = [...new Set(homes.map(({ id }) => id))].slice(0, 4);
  const reviewOf = (placeId: string) => ({
    ...sampleReview(random, 'home', 3, services.now()),
    placeId,
    idempotencyKey: random.uuid(),
  });

  const renter = await stage.member({ email: DEMO_RENTER });
  await renter.call('createReview', {
    ...reviewOf(rented),
    publishMonth: publishMonths(services.now()).from,
  });
  for (const id of wanted) await renter.call('savePlace', { id });
  for (const id of wanted.slice(0, 1))
    await (await stage.member()).call('createReview', reviewOf(id));
}
