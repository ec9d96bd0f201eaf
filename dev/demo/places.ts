import type { OwnReview, PlaceType } from '@rental/domain';
import type { Random } from '../random';
import { sampleReview } from '../sample-review';
import type { Stage } from './stage';

const AREAS = [
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa', lat: 40.985, lon: 29.026 },
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Göztepe', lat: 40.979, lon: 29.063 },
  { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Acıbadem', lat: 41.002, lon: 29.044 },
  { city: 'İstanbul', county: 'Şişli', neighbourhood: 'Teşvikiye', lat: 41.051, lon: 28.995 },
  { city: 'Ankara', county: 'Çankaya', neighbourhood: 'Kavaklıdere', lat: 39.909, lon: 32.857 },
  { city: 'İzmir', county: 'Karşıyaka', neighbourhood: 'Bostanlı', lat: 38.459, lon: 27.098 },
  { city: 'Eskişehir', county: 'Tepebaşı', neighbourhood: 'Eskibağlar', lat: 39.782, lon: 30.512 },
  { city: 'Antalya', county: 'Muratpaşa', neighbourhood: 'Fener', lat: 36.853, lon: 30.755 },
];

const STREETS = [
  'Örnek',
  'Örnek Ihlamur',
  'Örnek Martı',
  'Örnek Erguvan',
  'Örnek Çınaraltı',
  'Örnek Papatya',
];
const TYPES: PlaceType[] = ['home', 'home', 'home', 'home', 'business', 'office'];
const BUILDINGS = 56;

function sampleBuilding(random: Random) {
  const { lat, lon, ...district } = random.pick(AREAS, 2);
  const building = {
    ...district,
    addressText: `${random.pick(STREETS)} Sk. No:${random.between(1, 90)}`,
    lat: lat + random.spread() * 0.003,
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
  const { random, services } = stage;
  const samples: Sample[] = [];
  for (let building = 0; building < BUILDINGS; building++) {
    const quality = 1.4 + random.next() * 3.6;
    for (const place of sampleBuilding(random)) {
      let placeId: string | undefined;
      const count = random.pick([1, 2, 3, 4, 6, 12], 1.8);
      const ages = Array.from({ length: count }, () => 3 + random.next() * 300).sort(
        (a, b) => b - a,
      );
      for (const daysAgo of ages) {
        stage.setDaysAgo(daysAgo);
        const email = `tenant${samples.length + 1}@rental.test`;
        const author = await stage.member({ email });
        placeId ??= (await author.call('createPlace', place)).id;
        const content = sampleReview(random, place.type, quality, services.now());
        const review = await author.call('createReview', {
          ...content,
          placeId,
          idempotencyKey: random.uuid(),
        });
        samples.push({ review, email });
      }
    }
  }
  return samples;
}
