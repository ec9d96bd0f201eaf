import { SECOND } from '@rental/domain';
import { storeDeletionNotes } from '../../infra/files/deletion-notes';
import { RENEW_EVERY, renewOwnership } from '../../infra/files/ownership';
import type { Job } from '../../infra/job-loop';
import { warningForCopy } from './go-live';

/** These keep in the file store what a restore will need to know. */
export const backupJobs: Job[] = [
  {
    name: 'renew-store-ownership',
    every: RENEW_EVERY,
    async run(services) {
      await renewOwnership(services);
      const warning = await warningForCopy(services);
      if (warning) services.log.warn(warning);
    },
  },
  { name: 'store-deletion-notes', every: 5 * SECOND, run: storeDeletionNotes },
];
