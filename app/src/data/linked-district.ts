import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  DISTRICT_LEVELS,
  districtIn,
  districtSlug,
  districtSlugs,
  type District,
  type DistrictChoice,
} from '@rental/domain';
import { namesWithin } from './districts';
import { filters } from './filters';
import { PUBLIC } from './query-client';

/** The list's own names for a link's slugs or names, unless one of them is not on it. */
export async function findDistrict(params: DistrictChoice) {
  const linked = districtIn(params);
  const found: Partial<District> = {};
  for (const level of DISTRICT_LEVELS) {
    if (!linked[level]) break;
    const slug = districtSlug(linked[level]);
    found[level] = (await namesWithin(found)).find((name) => districtSlug(name) === slug);
    if (!found[level]) return undefined;
  }
  return found;
}

export const districtQuery = (params: DistrictChoice) => ({
  queryKey: [PUBLIC, 'district', districtSlugs(params)],
  queryFn: async () => (await findDistrict(params)) ?? null,
  staleTime: 'static' as const,
});

/** Only a URL gives slugs: a link that is followed inside the app brings the names along. */
function knownNames(params: DistrictChoice) {
  const linked = districtIn(params);
  if (Object.values(linked).every((name) => name !== districtSlug(name))) return linked;
  return districtSlugs(linked) === districtSlugs(filters.district) ? filters.district : undefined;
}

/** The district of a route, or null if there is no such. The list is loaded only if it is needed. */
export function useLinkedDistrict(params: DistrictChoice | undefined) {
  const known = useMemo(() => knownNames(params ?? {}), [params]);
  const { data, error, refetch } = useQuery({ ...districtQuery(params ?? {}), enabled: !known });
  return { data: known ?? data, error, refetch };
}
