import { BUILDING_PROBLEMS, currentMonth, factsFor, type Month, type Facts } from '@rental/domain';
import { priceIn } from '../sample-tenancy';
import { addressOn, NAMED_STREETS } from './map/plan';
import type { Sample } from './places';
import type { Stage } from './stage';

function streetOf(neighbourhood: string, name: string) {
  const street = NAMED_STREETS.find(
    (each) => each.district.neighbourhood === neighbourhood && each.name === name,
  );
  if (!street) throw new Error(`${name} is not on the demo's map of ${neighbourhood}.`);
  return street;
}

const ESTATE = 'Örnek Çınar Sitesi';
const OF_ESTATE = {
  street: streetOf('Göztepe', 'Örnek Çınaraltı Sk.'),
  door: 56,
  dues: 4500,
  type: 'home',
} as const;
const NEW_BUILD: Facts = { heating: 'central', buildingAge: '2000_to_2018' };

/** A unit that is named twice has had two tenants. `faults` are what most of them complain of. */
const BUILDINGS = [
  {
    ...OF_ESTATE,
    name: `${ESTATE} A Blok`,
    units: [3, 3, 8, 11, 16],
    quality: 4,
    faults: ['noise'],
    facts: NEW_BUILD,
  },
  {
    ...OF_ESTATE,
    name: `${ESTATE} B Blok`,
    standsAt: 58,
    units: [2, 7, 7, 9, 14, 14],
    quality: 2.4,
    faults: ['liftTrouble', 'damp'],
    facts: NEW_BUILD,
  },
  {
    ...OF_ESTATE,
    name: `${ESTATE} C Blok`,
    standsAt: 60,
    units: [1, 5, 12],
    quality: 4.3,
    faults: ['liftTrouble'],
    facts: NEW_BUILD,
  },
  {
    street: streetOf('Caferağa', 'Örnek Ihlamur Sk.'),
    door: 55,
    name: 'Örnek Deniz Apt.',
    type: 'home',
    units: [1, 2, 4, 4, 5, 8],
    quality: 3,
    dues: 1500,
    faults: ['damp'],
    facts: { heating: 'combi', buildingAge: 'before_2000' },
  },
  {
    street: streetOf('Kavaklıdere', 'Örnek Papatya Sk.'),
    door: 58,
    name: '',
    type: 'home',
    units: [2, 3, 6, 9, 10],
    quality: 4.5,
    dues: 2200,
    faults: [],
    facts: { heating: 'central', buildingAge: 'after_2018' },
  },
  {
    street: streetOf('Teşvikiye', 'Örnek Martı Sk.'),
    door: 57,
    name: 'Örnek İş Hanı',
    type: 'office',
    units: [12, 21, 21, 34],
    quality: 3.4,
    dues: 7000,
    faults: ['noise'],
    facts: { buildingAge: 'before_2000' },
  },
] as const;

type Building = (typeof BUILDINGS)[number];

/** Sentences that could contradict the facts that neighbours share. */
const ABOUT_FAULTS = /küf|rutubet|asansör|gürültü|duyul|sessiz|ses yalıtımı/i;

/** Neighbours mostly agree on what the building is like. */
function sharedFacts({ random }: Stage, building: Building, month: Month): Facts {
  const faults: readonly string[] = building.faults;
  const problems = BUILDING_PROBLEMS.filter((fact) => factsFor(building.type).includes(fact)).map(
    (fact) => [fact, faults.includes(fact) && random.chance(0.85) ? 'yes' : 'no'],
  );
  const amount = priceIn(month, building.dues);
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
    const { street, door, name, type, units, quality } = building;
    const address = addressOn(street, door, name);
    // An estate's blocks share a door number, and stand on the lots beside it.
    const pin = street.pinOf('standsAt' in building ? building.standsAt : door);
    const placeIds: Record<number, string> = {};
    for (const [order, unit] of units.entries()) {
      stage.setDaysAgo(200 - order * 30 - index * 7);
      const email = `neighbour${samples.length + 1}@rental.test`;
      const author = await stage.member({ email });
      const place = {
        ...address,
        ...pin,
        type,
        unit: String(unit),
        idempotencyKey: random.uuid(),
      };
      const id = (placeIds[unit] ??= (await author.call('createPlace', place)).id);
      const content = stage.reviewOf({ id, type }, quality, {
        page: address.addressText,
        avoid: ABOUT_FAULTS,
      });
      const lastMonth = content.tenancyEnd ?? currentMonth(stage.services.now());
      const facts = { ...content.facts, ...sharedFacts(stage, building, lastMonth) };
      const review = await author.call('createReview', { ...content, facts });
      samples.push({ review, email });
    }
  }
  stage.setDaysAgo(0);
  return samples;
}
