import { sql } from 'kysely';
import { HOUR } from '@rental/domain';
import type { Job } from '../job-loop';

/** The embedded database has neither autovacuum nor a checkpointer. */
export const vacuumEmbedded: Job = {
  name: 'vacuum',
  every: HOUR,
  async run({ db, settings }) {
    if (settings.DATABASE_URL) return;
    await sql`vacuum analyze`.execute(db);
    await sql`checkpoint`.execute(db);
  },
};
