import { nameKey } from '@rental/domain';
import { readSource } from './source.js';

const postalRows = readSource('turkey-postal-areas/data/core/index.json');

/**
 * The post office's areas (semt), by city and county, each with those of its neighbourhoods that are
 * still on the list. Names that only repeat the county's, or that cover villages, are left out.
 */
export function buildAreas(neighbourhoods) {
  const areas = {};
  const named = (names, name) => names.find((each) => nameKey(each) === nameKey(name));
  for (const row of postalRows) {
    const area = row.semt_bucak_belde;
    if (/\(|Köyü/.test(row.Mahalle) || named([row.il, row.ilçe, 'Merkez', 'Merkezköyler'], area))
      continue;
    const city = named(Object.keys(neighbourhoods), row.il);
    const county = city && named(Object.keys(neighbourhoods[city]), row.ilçe);
    const neighbourhood = county && named(neighbourhoods[city][county], row.Mahalle);
    if (!neighbourhood) continue;
    const inCounty = ((areas[city] ??= {})[county] ??= {});
    inCounty[area] = [...new Set([...(inCounty[area] ?? []), neighbourhood])];
  }
  for (const inCounty of Object.values(areas).flatMap(Object.values)) {
    for (const [area, names] of Object.entries(inCounty))
      if (names.length === 1 && named(names, area)) delete inCounty[area];
  }
  return areas;
}
