import { rmSync } from 'node:fs';
import cpi from '@rental/data/cpi.json';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { currentMonth, DAY, groupBy, inflationOf, yearOf } from '@rental/domain';
import { addFirstYear } from '../../dev/demo/first-year';
import { drawSea } from '../../dev/demo/map/draw-sea';
import { drawTowns } from '../../dev/demo/map/draw-towns';
import { NAMED_STREETS } from '../../dev/demo/map/plan';
import { reviewOf, SAMPLES } from '../../dev/demo/samples';
import { openStage } from '../../dev/demo/stage';
import { brokenInvariants } from '../../dev/invariants';
import { migratedDataDir } from '../../test/support/data-dir';
import { readSettings } from '../src/infra/settings';

function covers({ geometry }, { lat, lon }) {
  let inside = false;
  for (const ring of geometry.coordinates)
    for (let corner = 1; corner < ring.length; corner++) {
      const [[x1, y1], [x2, y2]] = [ring[corner - 1], ring[corner]];
      if (y1 > lat !== y2 > lat && lon < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1))
        inside = !inside;
    }
  return inside;
}

test("the doors along the demo's streets are drawn houses on dry land", () => {
  const sea = drawSea();
  const houses = drawTowns().features.filter(({ properties }) => properties.kind === 'house');
  const astray = NAMED_STREETS.filter(({ doors, pinOf }) =>
    [doors[0], doors[32], doors.at(-1)]
      .map(pinOf)
      .some((pin) => covers(sea, pin) || !houses.some((house) => covers(house, pin))),
  );
  expect(astray.map(({ name, district }) => `${name} ${district.neighbourhood}`)).toEqual([]);
});

/** The samples as they would be written if the demo began on that day. */
const reviewsOn = (day) =>
  SAMPLES.map((sample) => ({
    sample,
    ...reviewOf(sample, currentMonth(new Date(Date.parse(day) - sample.daysAgo * DAY))),
  }));
const byFlat = (reviews) => [
  ...groupBy(reviews, ({ sample }) => sample.neighbourhood + sample.address + sample.unit).values(),
];
const REVIEWS = reviewsOn('2026-11-15');
const titlesWhere = (isWrong) => REVIEWS.filter(isWrong).map(({ title }) => title);
const says = ({ title, body }, words) => words.test(`${title} ${body}`.toLocaleLowerCase('tr'));

test("a demo flat's tenants follow one another, whatever the day of the month", () => {
  for (const day of ['2027-03-01', '2027-03-15', '2027-03-31'])
    for (const reviews of byFlat(reviewsOn(day)))
      for (const [index, later] of reviews.slice(1).entries())
        expect((reviews[index].tenancyEnd ?? day) < later.tenancyStart, later.title).toBe(true);
});

test("a demo flat's rent rises with prices", () => {
  const inflation = inflationOf(cpi);
  const today = ({ rent, tenancyEnd }) => rent * inflation(yearOf(tenancyEnd ?? '2026-11'));
  for (const [first, second] of byFlat(REVIEWS).filter(({ length }) => length > 1)) {
    expect(second.rent / first.rent, second.title).toBeGreaterThan(1.25);
    expect(today(second) / today(first), second.title).toBeLessThan(1.2);
  }
});

test('the demo repeats no title and no sentence', () => {
  const phrases = REVIEWS.flatMap(({ title, body }) => [title, ...body.split(/(?<=\.) /)]);
  expect([...new Set(phrases)]).toEqual(phrases);
});

test("a demo review's overall rating is near its others", () => {
  const gap = ({ overall, owner, building, location, fees }) =>
    Math.abs(overall - (owner + building + location + fees) / 4);
  expect(titlesWhere((review) => gap(review) > 1)).toEqual([]);
});

test.each([
  ['damp', 'yes', /küf|rutubet/, 'building'],
  ['pests', 'yes', /böce/, 'building'],
  ['pressure', 'yes', /baskı/, 'owner'],
  ['keyMoney', 'yes', /hava parası/, 'fees'],
  ['urbanRenewal', 'yes', /dönüşüm/, 'building'],
])(
  'a demo review has %s = %s exactly if it says %s, and few stars for %s',
  (fact, answer, words, rating) => {
    const answering = titlesWhere(({ facts }) => facts[fact] === answer);
    expect(answering).not.toEqual([]);
    expect(titlesWhere((review) => says(review, words) && review[rating] <= 2)).toEqual(answering);
  },
);

test.each([
  ['noise', 'yes', /gürültü|ses/, 'building'],
  ['liftTrouble', 'yes', /asansör/, 'building'],
  ['riseAboveCeiling', 'yes', /zam/, 'fees'],
  ['deposit', 'none', /depozito/, 'fees'],
  ['deposit', 'part', /depozito/, 'fees'],
])('a demo review with %s = %s says %s, and does not praise %s', (fact, answer, words, rating) => {
  const agrees = (review) => says(review, words) && review[rating] <= 3;
  expect(titlesWhere((review) => review.facts[fact] === answer && !agrees(review))).toEqual([]);
});

test.each([
  ['business', /dükkân|vitrin/],
  ['office', /ofis/],
])("only the demo's reviews of a %s say %s, and none of those speaks of a home", (type, words) => {
  const ofType = titlesWhere(({ sample }) => sample.type === type);
  const ofHome = /ev sahibi|daire|oturdu|yatak/;
  expect(titlesWhere((review) => says(review, words) && !says(review, ofHome))).toEqual(ofType);
});

describe('the demo on a server', () => {
  const DATA_DIR = migratedDataDir();
  let stage, call;
  beforeAll(async () => {
    stage = await openStage(readSettings({ DATA_DIR, LOG_LEVEL: 'warn' }));
    await addFirstYear(stage);
    ({ call } = await stage.member('renter'));
  });
  afterAll(async () => {
    await stage.stop();
    rmSync(DATA_DIR, { recursive: true });
  });
  const rowsOf = (table) => stage.services.db.selectFrom(table).selectAll().execute();

  test('has mostly one review to a flat, and breaks no invariant', async () => {
    const places = await rowsOf('places');
    const single = places.filter(({ reviewCount }) => reviewCount === 1);
    expect(single.length / places.length).toBeGreaterThan(0.8);
    expect(await brokenInvariants(stage.services.db)).toEqual([]);
  });

  test.each([
    ['örnek çınar sitesi', 'estate', 12],
    ['örnek deniz apt', 'building', 5],
    ['örnek iş hanı', 'building', 4],
  ])('finds %s as a well-covered %s', async (q, kind, reviewCount) => {
    expect((await call('searchPlaces', { q })).buildings).toMatchObject([{ kind, reviewCount }]);
  });

  test("has a typical rent for each of Kadıköy's neighbourhoods", async () => {
    const { items } = await call('rankNeighbourhoods', { city: 'İstanbul', county: 'Kadıköy' });
    expect(items.map(({ typicalRent }) => typicalRent)).toEqual(Array(3).fill(expect.anything()));
  });

  test('flags the ring, and no honest review', async () => {
    const flagged = (await rowsOf('ringMembers')).map(({ reviewId }) => reviewId);
    const ring = (await rowsOf('reviews')).filter(({ body }) => body.includes('dünyanın en'));
    expect(ring).toHaveLength(6);
    expect(flagged.sort()).toEqual(ring.map(({ id }) => id).sort());
  });

  test("has work in every queue, an owner's answer, and news for the renter", async () => {
    const queues = new Set((await rowsOf('queueItems')).map(({ queue }) => queue));
    expect([...queues].sort()).toEqual(['appeals', 'proofs', 'reports']);
    expect(await rowsOf('answers')).toMatchObject([{ status: 'published' }]);
    expect((await call('listMyReviews')).items).toMatchObject([{ status: 'pending' }]);
    expect((await call('listNotifications')).items).toMatchObject([
      { type: 'saved_place_reviewed' },
    ]);
  });
});
