import { roadTerms } from '@rental/domain';
import { NAMED_STREETS } from './map/plan';
import type { Stage } from './stage';

/** Teaches the demo's geocoder the sample streets, as `import-map` would from a map that had them. */
export async function addStreets({ services }: Stage) {
  const entries = NAMED_STREETS.flatMap(({ name, district, middle }) => {
    const street = { name, ...district, ...middle };
    const { terms, kind } = roadTerms(name);
    return terms.map((term, index) => ({ ...street, term, whole: index === 0, kind, door: '' }));
  });
  await services.db.insertInto('gazetteer').values(entries).execute();
}
