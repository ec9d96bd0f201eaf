import { SECOND } from '@rental/domain';
import { storeDeletionNotes } from '../../infra/files/deletion-notes';
import { notOurStore, RENEW_EVERY, renewOwnership } from '../../infra/files/ownership';
import type { Job } from '../../infra/job-loop';

/** These keep in the file store what a restore will need to know. */
export const backupJobs: Job[] = [
  {
    name: 'renew-store-ownership',
    every: RENEW_EVERY,
    async run(services) {
      if (!(await renewOwnership(services))) services.log.warn(notOurStore(services.files));
    },
  },
  { name: 'store-deletion-notes', every: 5 * SECOND, run: storeDeletionNotes },
];
