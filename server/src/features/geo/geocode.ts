import { districtLabel, roadTerms, type GeoResult } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import { understand } from '../search/understand';
import { importedStreets } from './imported-streets';
import { locateDistricts } from './locate-districts';
import { pinnedAddresses } from './pinned-addresses';

/** The same for a street, or a door, however the map and tenants spell it. */
function identity({ addressText, precision, city, county, suburb }: GeoResult) {
  const { terms, kind } = roadTerms(addressText ?? '');
  return [terms[0], kind, precision, districtLabel({ city, county, neighbourhood: suburb })].join();
}

export const geocode: Handler<'geocode'> = async ({ db }, { q }) => {
  const { plan, best } = await understand(db, q);
  const imported = await importedStreets(db, plan);
  // A street that the map has as it was typed is no typo.
  const pinned = best && !(best.corrected && imported.length > 0) ? await pinnedAddresses(db, best) : [];
  const [onMap, known] = [imported, pinned].map((results) => new Set(results.map(identity)));
  const streets = [
    ...pinned.filter(({ buildingId }) => buildingId),
    ...imported.filter((each) => each.precision === 'street' || !known?.has(identity(each))),
    ...pinned.filter((each) => !each.buildingId && !onMap?.has(identity(each))),
  ];

  const districts = await locateDistricts(db, plan.districts);
  return wholeList(plan.isDistrict ? [...districts, ...streets] : [...streets, ...districts]);
};
