import { Command } from 'commander';
import { DERIVED } from '../derived';
import { rebuild } from '../infra/derived/rebuild';
import { withServices } from './with-services';

export const rebuildCommand = new Command('rebuild')
  .description(
    'recompute scores, cards, search terms, the map and summaries; safe beside live servers',
  )
  .action(() =>
    withServices(async ({ db }) => {
      await rebuild(db, DERIVED, ({ name, done, total }) =>
        console.log(`${name}: ${done} of ${total}`),
      );
      console.log('Rebuilt everything that is derived.');
    }),
  );
