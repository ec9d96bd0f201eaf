import { Command } from 'commander';
import { DERIVED } from '../derived';
import { rebuild, type Report } from '../infra/derived/rebuild';
import { withServices } from './with-services';

export const printProgress: Report = ({ name, done, total }) =>
  console.log(`Rebuilding ${name}: ${done} of ${total}`);

export const rebuildCommand = new Command('rebuild')
  .description(
    'recompute scores, cards, search terms, the map and summaries; safe beside live servers',
  )
  .action(() =>
    withServices(async ({ db }) => {
      await rebuild(db, DERIVED, printProgress);
      console.log('Rebuilt everything that is derived.');
    }),
  );
