import type { OwnReview, PlaceType } from '@rental/domain';
import type { Random } from '../random';
import { addressOn, NAMED_STREETS } from './map/plan';
import type { Stage } from './stage';

const TYPES: PlaceType[] = ['home', 'home', 'home', 'home', 'business', 'office'];
const BUILDINGS = 84;
/** The last doors of each street are left for the buildings in which many neighbours have written. */
const RESERVED_DOORS = 6;
/** A flat changes tenant every few years, so most have one review. */
const REVIEW_COUNTS = [1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 3, 4];

/** Added to a building's quality, so that Kadıköy's neighbourhoods are worth comparing. */
const LEANINGS: Record<string, number> = { Caferağa: 0.4, Göztepe: 0.1, Acıbadem: -0.2 };

type Address = ReturnType<typeof addressOn>;

function sampleAddresses(random: Random) {
  const addresses = new Map<string, Address>();
  while (addresses.size < BUILDINGS) {
    const street = random.pick(NAMED_STREETS, 1.6);
    const address = addressOn(street, random.pick(street.doors.slice(0, -RESERVED_DOORS)));
    addresses.set(address.neighbourhood + address.addressText, address);
  }
  return addresses.values();
}

function sampleUnits(random: Random, building: Address) {
  return Array.from({ length: random.pick([1, 2, 3], 2) }, (_, index) => {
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
  for (const building of sampleAddresses(random)) {
    const quality = 1.7 + random.next() * 3;
    for (const place of sampleUnits(random, building)) {
      const leaning = LEANINGS[place.neighbourhood] ?? 0;
      let placeId: string | undefined;
      const count = random.pick(REVIEW_COUNTS);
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
