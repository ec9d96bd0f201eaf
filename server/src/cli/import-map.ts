import { Command } from 'commander';
import { describeOutcomes } from '../features/geo/import/report';
import { withServices } from './with-services';

export const importMapCommand = new Command('import-map')
  .description('load streets, house numbers and neighbourhoods from OpenStreetMap GeoJSON')
  .argument('<file>', 'a FeatureCollection, or one feature per line')
  .action((file: string) =>
    withServices(async ({ db }) => {
      // Loaded here, so that the JSON streaming library stays out of the server's start-up.
      const { importMap } = await import('../features/geo/import/import-map');
      console.log(describeOutcomes(await importMap(db, file, console.error)));
    }),
  );
