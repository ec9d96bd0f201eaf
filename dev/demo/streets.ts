import { roadTerms } from '@rental/domain';
import { NAMED_STREETS } from './map/plan';
import type { Stage } from './stage';

const DRAWN_STREETS = NAMED_STREETS.map(({ name, district, middle }) => ({
  name,
  ...district,
  ...middle,
}));

/** Teaches a server's geocoder some streets, as `import-map` would from a map that had them. */
export async function addStreets({ services }: Stage, streets = DRAWN_STREETS) {
  const entries = streets.flatMap((street) => {
    const { terms, kind } = roadTerms(street.name);
    return terms.map((term, index) => ({ ...street, term, whole: index === 0, kind, door: '' }));
  });
  await services.db.insertInto('gazetteer').values(entries).execute();
}
