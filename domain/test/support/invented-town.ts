import { addMonths, DAY, HOUR, RATING_NAMES } from '@rental/domain';
import { seededRandom } from '../../../dev/random';
import { inventedText } from './invented-text';

const START = Date.parse('2026-01-01');
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A year of 1,000 honest reviews, and ten rings of each style. `by` says who wrote each review. */
export function inventedTown(seed) {
  const random = seededRandom(seed);
  const { between, chance, pick, spread, uuid } = random;
  const buildings = times(250, () => {
    const common = { buildingId: uuid(), type: 'home' };
    const flats = times(between(8, 20), (index) => ({
      ...common,
      placeId: uuid(),
      unit: `${index}`,
    }));
    return {
      quality: 1.5 + 3.3 * random.next(),
      flats,
      whole: { ...common, placeId: uuid(), unit: null },
    };
  });
  const reviews = [];
  const someDay = () => START + between(0, 365 * 24) * HOUR;
  const rated = (starsFor) =>
    Object.fromEntries(RATING_NAMES.map((name) => [name, starsFor(name)]));
  const post = ({ at, accountAge, ...fields }) =>
    reviews.push({
      id: uuid(),
      personId: uuid(),
      body: inventedText(random),
      reportedOthers: false,
      publishedAt: new Date(at).toISOString(),
      joinedAt: new Date(at - accountAge).toISOString(),
      ...fields,
    });

  const earliestStart = {};
  /** Ends before the flat's other tenancies begin, give or take a faulty memory. */
  function nextTenancy({ placeId }) {
    const later = earliestStart[placeId];
    const end = later ? addMonths(later, between(-3, 1)) : addMonths('2026-01', -between(0, 24));
    const tenancyStart = (earliestStart[placeId] = addMonths(end, -between(12, 36)));
    return { tenancyStart, tenancyEnd: !later && chance(0.4) ? null : end };
  }

  function tenant(building, flat, fields) {
    const opinion = building.quality + 1.5 * spread();
    // Some give every part the same stars.
    const nuance = chance(0.2) ? 0 : 2;
    const stars = (name) => Math.round(opinion + (name === 'overall' ? 0 : nuance * spread()));
    post({
      ...(chance(0.25) ? building.whole : flat),
      ...rated((name) => Math.min(5, Math.max(1, stars(name)))),
      accountAge: chance(0.7) ? HOUR : between(1, 300) * DAY,
      reportedOthers: chance(0.003),
      ...fields,
    });
  }

  while (reviews.length < 1000) {
    const building = pick(buildings);
    const at = someDay();
    if (chance(0.05)) {
      for (const flat of building.flats.slice(0, between(3, 8))) {
        const thatEvening = { at: at + random.next() * 4 * HOUR, accountAge: HOUR / 4 };
        tenant(building, flat, { by: 'neighbours', ...thatEvening, ...nextTenancy(flat) });
      }
    } else {
      const flat = pick(building.flats);
      const tenancy = nextTenancy(flat);
      for (const days of chance(0.05) ? [0, 1] : [0])
        tenant(building, flat, { by: 'tenants', at: at + days * DAY, ...tenancy });
    }
  }
  reviews.length = 1000;

  const praise = () => rated((name) => (name !== 'overall' && chance(0.15) ? 4 : 5));
  const lately = () => ({
    tenancyStart: addMonths('2026-01', -between(13, 48)),
    tenancyEnd: chance(0.5) ? null : addMonths('2026-01', -between(0, 12)),
  });
  const reword = (text) =>
    text
      .split(/(?<=\.) /)
      .reverse()
      .join(' ')
      .replace(/\p{L}+/gu, (word) => (chance(0.08) ? pick(['gerçekten', 'bayağı', 'yani']) : word));
  const fresh = () => ({ within: 3, accountAge: between(1, 48) * HOUR });

  /** How each differs from a careful fake: an old account, its own words, a free flat, weeks apart. */
  const STYLES = {
    pasted: ({ text }) => ({ ...pick(buildings).whole, body: text }),
    reworded: ({ text }) => ({ body: reword(text) }),
    hasty: fresh,
    smear: ({ building }) => ({
      ...fresh(),
      ...building.whole,
      ...rated(() => (chance(0.15) ? 2 : 1)),
    }),
    oneFlat: ({ building }) => ({ ...building.flats[0], ...lately() }),
    silencers: ({ building, index }) => ({
      ...fresh(),
      ...building.whole,
      reportedOthers: index < 3,
    }),
    // The thresholds were not tuned to this one.
    patient: ({ building }) => ({
      ...pick(building.flats.slice(0, 3)),
      ...lately(),
      ...rated(() => between(4, 5)),
      within: 21,
      accountAge: between(0, 30) * DAY,
    }),
  };
  for (const [by, style] of Object.entries(STYLES))
    times(10, () => {
      const [building, text, start] = [pick(buildings), inventedText(random), someDay()];
      times(between(3, 8), (index) => {
        const flat = building.flats[index];
        const { within = 45, ...fields } = style({ building, text, index });
        const at = start + random.next() * within * DAY;
        post({
          by,
          at,
          accountAge: 60 * DAY,
          ...flat,
          ...nextTenancy(flat),
          ...praise(),
          ...fields,
        });
      });
    });

  return reviews.sort((a, b) => a.publishedAt.localeCompare(b.publishedAt));
}
