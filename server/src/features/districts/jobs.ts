import { sql } from 'kysely';
import { SECOND } from '@rental/domain';
import type { Job } from '../../infra/job-loop';
import { foldDistrictChanges } from './fold-district-changes';

const A_FEW = 100;
export const SLOWEST_FOLD = 10 * SECOND;

/** A few changes are folded at once. A flood is left to gather, so that more of it shares a row. */
export const districtJobs: Job[] = [
  {
    name: 'fold-few-district-changes',
    every: 2 * SECOND,
    async run({ db }) {
      const more = sql`select from district_changes offset ${sql.lit(A_FEW)} limit 1`;
      if ((await more.execute(db)).rows.length === 0) await foldDistrictChanges(db);
    },
  },
  { name: 'fold-district-changes', every: SLOWEST_FOLD, run: ({ db }) => foldDistrictChanges(db) },
];
