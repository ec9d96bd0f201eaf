import { roadTerms } from '@rental/domain';
import { SAMPLE_STREETS } from '../geocoder';
import type { Stage } from './stage';

/** Teaches the demo's geocoder the sample streets, as `import-map` would from a map that had them. */
export async function addStreets({ services }: Stage) {
  const entries = SAMPLE_STREETS.flatMap((street) => {
    const { terms, kind } = roadTerms(street.name);
    return terms.map((term, index) => ({ ...street, term, whole: index === 0, kind, door: '' }));
  });
  await services.db.insertInto('gazetteer').values(entries).execute();
}
