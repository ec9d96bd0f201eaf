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

/** Buildings first. Where both know a door or street, the map's position is trusted over a pin. */
function combine(imported: GeoResult[], pinned: GeoResult[]): GeoResult[] {
  const twinOf = (result: GeoResult) =>
    imported.find((each) => identity(each) === identity(result));
  const buildings = pinned.filter(({ buildingId }) => buildingId);
  const twins = buildings.map(twinOf);
  return [
    ...buildings.map((building, index) => {
      const { lat, lon } = twins[index] ?? building;
      return { ...building, lat, lon };
    }),
    ...imported.filter((each) => !twins.includes(each)),
    ...pinned.filter((each) => !each.buildingId && !twinOf(each)),
  ];
}

export const geocode: Handler<'geocode'> = async ({ db }, { q }) => {
  const { plan, best } = await understand(db, q);
  const imported = await importedStreets(db, plan);
  // A street that the map has as it was typed is no typo.
  const pinned =
    best && !(best.corrected && imported.length > 0) ? await pinnedAddresses(db, best) : [];
  const streets = combine(imported, pinned);

  // A street in another neighbourhood than the typed one may be only a namesake.
  const { neighbourhood } = plan.district;
  const leading = streets.filter(
    ({ suburb }) => !plan.isDistrict && (!suburb || suburb === (neighbourhood ?? suburb)),
  );
  return wholeList([
    ...new Set([...leading, ...(await locateDistricts(db, plan.districts)), ...streets]),
  ]);
};
