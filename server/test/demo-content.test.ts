import cpi from '@rental/data/cpi.json';
import { expect, test } from 'vitest';
import { inflationOf, yearOf } from '@rental/domain';
import { freshReviews } from '../../dev/demo/fresh-reviews';
import { drawSea } from '../../dev/demo/map/draw-sea';
import { drawTowns } from '../../dev/demo/map/draw-towns';
import { NAMED_STREETS } from '../../dev/demo/map/plan';
import { seededRandom } from '../../dev/random';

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

test("a demo flat's tenants follow one another, and paid the same in today's money", () => {
  const reviewOf = freshReviews(seededRandom(1), () => new Date('2026-11-15'));
  const inflation = inflationOf(cpi);
  for (const id of 'abcdefgh') {
    const reviews = Array.from({ length: 5 }, () => reviewOf({ id, type: 'home' }, 3));
    for (const [index, earlier] of reviews.slice(1).entries())
      expect(earlier.tenancyEnd < reviews[index].tenancyStart).toBe(true);
    const rents = reviews
      .filter(({ rent }) => rent)
      .map(({ rent, tenancyEnd }) => rent * inflation(yearOf(tenancyEnd ?? '2026-11')));
    expect(Math.max(...rents) / Math.min(...rents)).toBeLessThan(1.1);
  }
});

test("the demo's reviews of one place repeat no phrase", () => {
  const reviewOf = freshReviews(seededRandom(1), () => new Date());
  const phrases = Array.from({ length: 6 }, () => reviewOf({ id: 'a', type: 'home' }, 4)).flatMap(
    ({ title, body }) => [title, ...body.split(/(?<=\.) /)],
  );
  expect([...new Set(phrases)]).toEqual(phrases);
});

test.each([
  ['her arızayla', 'repairs', 'yes'],
  ['depozitoyu geri alamadık', 'deposit', 'none'],
  ['hiç rutubet görmedik', 'damp', 'no'],
])('a demo review that says "%s" answers %s with %s, if at all', (words, fact, answer) => {
  const reviewOf = freshReviews(seededRandom(1), () => new Date());
  const answers = Array.from({ length: 300 }, (_, id) => reviewOf({ id: `${id}`, type: 'home' }, 3))
    .filter(({ body }) => body.includes(words))
    .flatMap(({ facts }) => facts[fact] ?? []);
  expect([...new Set(answers)]).toEqual([answer]);
});
