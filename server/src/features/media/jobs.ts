import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { DAY, HOUR, SECOND } from '@rental/domain';
import { unfinishedFolder } from '../../infra/files/disk';
import type { Job } from '../../infra/job-loop';
import type { Services } from '../../infra/services';
import { before } from '../../infra/time';
import { expireProofs } from './expire-proofs';
import { removeLooseFiles } from '../files/loose-files';

async function dropAbandonedUploads({ db, now, settings }: Services) {
  await db
    .deleteFrom('uploads')
    .where(sql<boolean>`not completed and requested_at < ${before(now(), DAY)}`)
    .execute();

  const folder = unfinishedFolder(settings.DATA_DIR);
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && file.mtime < before(now(), HOUR)) await rm(join(folder, name), { force: true });
  }
}

export const mediaJobs: Job[] = [
  { name: 'expire-proofs', every: HOUR, run: expireProofs },
  { name: 'drop-abandoned-uploads', every: HOUR, run: dropAbandonedUploads },
  { name: 'remove-loose-files', every: 5 * SECOND, run: removeLooseFiles },
];
