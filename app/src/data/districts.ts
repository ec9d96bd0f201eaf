import { useQuery } from '@tanstack/react-query';
import edition from '@rental/data/edition.json';
import type { City, DistrictChoice, Neighbourhoods, Point } from '@rental/domain';
import { store } from '../platform/store';
import { PUBLIC } from './query-client';

const ALL_EDITIONS = 'districts/';
const PREFIX = `${ALL_EDITIONS}${edition}/`;

/** Puts the bundled list into the device's database, so that later only one city is in memory. */
async function unpack(all: Neighbourhoods) {
  await store.remove(ALL_EDITIONS);
  await store.set(
    Object.fromEntries(Object.entries(all).map(([name, counties]) => [PREFIX + name, counties])),
  );
}

/** A full or broken store costs only that saving. */
async function neighbourhoodsOf(city: string) {
  const stored = await store.get<Neighbourhoods[string]>(PREFIX + city).catch(() => undefined);
  if (stored) return stored;
  const all: Neighbourhoods = (await import('@rental/data/neighbourhoods.json')).default;
  await unpack(all).catch(() => undefined);
  return all[city] ?? {};
}

export const citiesQuery = {
  queryKey: [PUBLIC, 'cities'],
  queryFn: async (): Promise<City[]> => (await import('@rental/data/cities.json')).default,
  staleTime: 'static' as const,
};

export async function namesWithin({ city, county }: DistrictChoice): Promise<string[]> {
  if (city && county) return (await neighbourhoodsOf(city))[county] ?? [];
  const cities = await citiesQuery.queryFn();
  const districts = city ? cities.find(({ name }) => name === city)?.counties : cities;
  return districts?.map(({ name }) => name) ?? [];
}

/** The cities, a city's counties or a county's neighbourhoods. */
export const useDistrictNames = (parent: DistrictChoice, enabled: boolean) =>
  useQuery({
    queryKey: [PUBLIC, 'districts', parent],
    queryFn: () => namesWithin(parent),
    staleTime: 'static',
    enabled,
  });

export async function centreOf({ city, county }: DistrictChoice): Promise<Point | undefined> {
  const inCity = (await citiesQuery.queryFn()).find(({ name }) => name === city);
  const centre = inCity?.counties.find(({ name }) => name === county) ?? inCity;
  return centre && { lat: centre.lat, lon: centre.lon };
}
