import { fold } from '../text';
import { districtIn, type DistrictChoice } from './list';

/** A name as URLs have it: Ataköy 1. Kısım is atakoy-1-kisim. No two siblings on the list share one. */
export const districtSlug = (name: string): string =>
  fold(name)
    .split(/[\s.()-]/)
    .filter(Boolean)
    .join('-');

/** As in istanbul/kadikoy/caferaga. The whole country's is empty. */
export const districtSlugs = (district: DistrictChoice): string =>
  Object.values(districtIn(district)).map(districtSlug).join('/');
