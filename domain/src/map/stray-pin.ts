import type { City, District } from '../districts/list';
import { distanceMetres, type Point } from '../geo';

const LEEWAY_KM = 5;
const LARGEST_COUNTY_KM = 100;

/**
 * How far a pin is from its county's centre, if it is probably outside the county. Counties are
 * from 3 to over 100 km across, so the distance to the nearest centre of any county sets the scale.
 */
export function strayKilometres(
  pin: Point,
  { city, county }: Pick<District, 'city' | 'county'>,
  cities: City[],
): number | null {
  const kilometresTo = (centre: Point) => distanceMetres(pin, centre) / 1000;
  const own = cities
    .find(({ name }) => name === city)
    ?.counties.find(({ name }) => name === county);
  if (!own) return null;
  const nearest = Math.min(...cities.flatMap(({ counties }) => counties.map(kilometresTo)));
  const reach = Math.min(3 * nearest + LEEWAY_KM, LARGEST_COUNTY_KM);
  return kilometresTo(own) > reach ? Math.round(kilometresTo(own)) : null;
}
