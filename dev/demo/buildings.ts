import { BUILDING_PROBLEMS, factsFor, type Facts } from '@rental/domain';
import { SAMPLE_AREAS } from '../geocoder';
import type { Sample } from './places';
import type { Stage } from './stage';

const [CAFERAGA, GOZTEPE, , TESVIKIYE, KAVAKLIDERE] = SAMPLE_AREAS;
const YEARLY_RISE = 1.4;

const ESTATE = 'Örnek Çınaraltı Sk. No:120 Örnek Çınar Sitesi';
const OF_ESTATE = { area: GOZTEPE, dues: 4500, type: 'home' } as const;
const NEW_BUILD: Facts = { heating: 'central', buildingAge: '2000_to_2018' };

/** A unit that is named twice has had two tenants. `faults` are what most of them complain of. */
const BUILDINGS = [
  {
    ...OF_ESTATE,
    address: `${ESTATE} A Blok`,
    units: [3, 3, 8, 11, 16],
    quality: 4,
    faults: ['noise'],
    facts: NEW_BUILD,
  },
  {
    ...OF_ESTATE,
    address: `${ESTATE} B Blok`,
    units: [2, 7, 7, 9, 14, 14],
    quality: 2.4,
    faults: ['liftTrouble', 'damp'],
    facts: NEW_BUILD,
  },
  {
    ...OF_ESTATE,
    address: `${ESTATE} C Blok`,
    units: [1, 5, 12],
    quality: 4.3,
    faults: ['liftTrouble'],
    facts: NEW_BUILD,
  },
  {
    area: CAFERAGA,
    address: 'Örnek Ihlamur Sk. No:101 Örnek Deniz Apt.',
    type: 'home',
    units: [1, 2, 4, 4, 5, 8],
    quality: 3,
    dues: 1500,
    faults: ['damp'],
    facts: { heating: 'combi', buildingAge: 'before_2000' },
  },
  {
    area: KAVAKLIDERE,
    address: 'Örnek Papatya Sk. No:96',
    type: 'home',
    units: [2, 3, 6, 9, 10],
    quality: 4.5,
    dues: 2200,
    faults: [],
    facts: { heating: 'central', buildingAge: 'after_2018' },
  },
  {
    area: TESVIKIYE,
    address: 'Örnek Martı Sk. No:110 Örnek İş Hanı',
    type: 'office',
    units: [12, 21, 21, 34],
    quality: 3.4,
    dues: 7000,
    faults: ['noise'],
    facts: { buildingAge: 'before_2000' },
  },
] as const;

type Building = (typeof BUILDINGS)[number];

/** Neighbours mostly agree on what the building is like. */
function sharedFacts({ random }: Stage, building: Building, yearsAgo: number): Facts {
  const faults: readonly string[] = building.faults;
  const problems = BUILDING_PROBLEMS.filter((fact) => factsFor(building.type).includes(fact)).map(
    (fact) => [fact, faults.includes(fact) && random.chance(0.85) ? 'yes' : 'no'],
  );
  const amount = Math.round(building.dues / YEARLY_RISE ** yearsAgo / 50) * 50;
  return {
    ...(Object.fromEntries(problems) as Facts),
    ...building.facts,
    dues: { amount, currency: 'TRY' },
  };
}

/** An estate of three blocks and a few buildings, in which many neighbours have written. */
export async function addBuildings(stage: Stage): Promise<Sample[]> {
  const { random } = stage;
  const samples: Sample[] = [];
  for (const [index, building] of BUILDINGS.entries()) {
    const { area, address: addressText, type, units, quality } = building;
    if (!area) throw new Error(`${addressText} is in no sample area.`);
    const pin = { lat: area.lat + 0.003, lon: area.lon + index * 0.0005 };
    const placeIds: Record<number, string> = {};
    for (const [order, unit] of units.entries()) {
      stage.setDaysAgo(200 - order * 30 - index * 7);
      const email = `neighbour${samples.length + 1}@rental.test`;
      const author = await stage.member({ email });
      const place = {
        ...area,
        ...pin,
        addressText,
        type,
        unit: String(unit),
        idempotencyKey: random.uuid(),
      };
      const id = (placeIds[unit] ??= (await author.call('createPlace', place)).id);
      // Under one id for the whole building, so that neighbours repeat no phrase either.
      const content = stage.reviewOf({ id: addressText, type }, quality);
      const thisYear = stage.services.now().getUTCFullYear();
      const yearsAgo = content.tenancyEnd ? thisYear - Number(content.tenancyEnd.slice(0, 4)) : 0;
      const facts = { ...content.facts, ...sharedFacts(stage, building, yearsAgo) };
      const review = await author.call('createReview', { ...content, facts, placeId: id });
      samples.push({ review, email });
    }
  }
  stage.setDaysAgo(0);
  return samples;
}
