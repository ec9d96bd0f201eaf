import { publishMonths } from '@rental/domain';
import { samplePhoto } from '../sample-photo';
import type { Sample } from './places';
import type { Stage } from './stage';

/** Has a shortlist, an alert about it and a review that waits for its month. */
export const DEMO_RENTER = 'renter@rental.test';

export async function addPhotos(stage: Stage, samples: Sample[], share: number) {
  const { random } = stage;
  for (const { review, email } of samples.filter(
    ({ review }) => review.place.type === 'home' && random.chance(share),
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

/** The reviews of Kadıköy's four most reviewed homes, which have the most to show. */
export function busiestHomes(samples: Sample[]): Sample[] {
  const homes = new Map<string, Sample[]>();
  for (const sample of samples) {
    const { id, type, county } = sample.review.place;
    if (type === 'home' && county === 'Kadıköy') homes.set(id, [...(homes.get(id) ?? []), sample]);
  }
  return [...homes.values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, 4)
    .flat();
}

/** A flat without reviews, whose page has only what the neighbours know. */
export async function addUnreviewedFlat(stage: Stage, { review }: Sample) {
  stage.setDaysAgo(60);
  const tenant = await stage.member();
  const { lat, lon } = await tenant.call('getPlace', { id: review.placeId });
  const flat = { ...review.place, lat, lon, floor: '5', unit: '11' };
  await tenant.call('createPlace', { ...flat, idempotencyKey: stage.random.uuid() });
  stage.setDaysAgo(0);
}

export async function addRenter(stage: Stage, homes: Sample[]) {
  const { services } = stage;
  const [rented = '', ...wanted] = new Set(homes.map(({ review }) => review.placeId));
  const reviewOf = (id: string) => stage.reviewOf({ id, type: 'home' }, 3);

  const renter = await stage.member({ email: DEMO_RENTER });
  await renter.call('createReview', {
    ...reviewOf(rented),
    publishMonth: publishMonths(services.now()).from,
  });
  for (const id of wanted) await renter.call('savePlace', { id });
  for (const id of wanted.slice(0, 1))
    await (await stage.member()).call('createReview', reviewOf(id));
}
