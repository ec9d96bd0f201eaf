import { Command } from 'commander';
import type { Outcome } from '../features/geo/import/import-map';
import { withServices } from './with-services';

const NOT_ON_LIST = 'not on the District list';

const WORDING: Record<Outcome['what'], [heading: string, whyUnmatched: string]> = {
  county: ['Counties', NOT_ON_LIST],
  neighbourhood: ['Neighbourhoods', NOT_ON_LIST],
  road: ['Roads', 'outside the loaded boundaries, or without a street name'],
  'house number': ['House numbers', 'outside the loaded boundaries, or without a street or number'],
};

function describe({ what, total, unmatched, examples }: Outcome) {
  const [heading, whyUnmatched] = WORDING[what];
  const loaded = `${heading}: ${total - unmatched} of ${total} loaded`;
  const names = examples.length > 0 ? `, such as: ${examples.join('; ')}` : '';
  return unmatched > 0 ? `${loaded}\n  ${unmatched} ${whyUnmatched}${names}` : loaded;
}

export const importMapCommand = new Command('import-map')
  .description('load streets, house numbers and neighbourhoods from OpenStreetMap GeoJSON')
  .argument('<file>', 'a FeatureCollection, or one feature per line')
  .action((file: string) =>
    withServices(async ({ db }) => {
      // Loaded here, so that the JSON streaming library stays out of the server's start-up.
      const { importMap } = await import('../features/geo/import/import-map');
      console.log((await importMap(db, file, console.error)).map(describe).join('\n'));
    }),
  );
