import type { OwnReview, PlaceType } from '@rental/domain';
import { SAMPLE_STREETS } from '../geocoder';
import type { Random } from '../random';
import type { Stage } from './stage';

const TYPES: PlaceType[] = ['home', 'home', 'home', 'home', 'business', 'office'];
const BUILDINGS = 56;

/** Added to a building's quality, so that Kadıköy's neighbourhoods are worth comparing. */
const LEANINGS: Record<string, number> = { Caferağa: 0.4, Göztepe: 0.1, Acıbadem: -0.2 };

function sampleBuilding(random: Random) {
  const { name, lat, lon, ...district } = random.pick(SAMPLE_STREETS, 2);
  const building = {
    ...district,
    addressText: `${name} No:${random.between(1, 90)}`,
    lat,
    lon: lon + random.spread() * 0.003,
  };
  return Array.from({ length: random.between(1, 3) }, (_, index) => {
    const type = random.pick(TYPES);
    const position =
      type === 'business'
        ? { floor: 'Zemin', unit: `Dükkân ${index + 1}` }
        : { floor: String(index + 1), unit: String(index * 2 + 3) };
    return { ...building, ...position, type, idempotencyKey: random.uuid() };
  });
}

/** A sample review, with the address that signs in as its author. */
export interface Sample {
  review: OwnReview;
  email: string;
}

export async function addPlacesAndReviews(stage: Stage): Promise<Sample[]> {
  const { random } = stage;
  const samples: Sample[] = [];
  for (let building = 0; building < BUILDINGS; building++) {
    const quality = 1.6 + random.next() * 2.7;
    for (const place of sampleBuilding(random)) {
      const leaning = LEANINGS[place.neighbourhood] ?? 0;
      let placeId: string | undefined;
      const count = random.pick([1, 2, 3, 4, 5, 6], 1.2);
      const ages = Array.from({ length: count }, () => 3 + random.next() * 300).sort(
        (a, b) => b - a,
      );
      for (const daysAgo of ages) {
        stage.setDaysAgo(daysAgo);
        const email = `tenant${samples.length + 1}@rental.test`;
        const author = await stage.member({ email });
        placeId ??= (await author.call('createPlace', place)).id;
        const content = stage.reviewOf({ id: placeId, type: place.type }, quality + leaning);
        const review = await author.call('createReview', content);
        samples.push({ review, email });
      }
    }
  }
  stage.setDaysAgo(0);
  return samples;
}
