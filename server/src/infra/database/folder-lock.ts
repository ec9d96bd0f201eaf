import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { HOUR, SECOND } from '@rental/domain';
import { OperatorError } from '../operator-error';

async function holderIsAnotherLiveProcess(pidFile: string): Promise<boolean> {
  try {
    const pid = Number(await readFile(pidFile, 'utf8'));
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch {
    return false;
  }
}

/**
 * A second process would corrupt the embedded database. The holder renews the lock every second,
 * so a crashed one's lapses at once; a live one gets longer, since a big query stalls its timers.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const pidFile = join(folder, 'pid');
  const patience = (await holderIsAnotherLiveProcess(pidFile))
    ? { stale: HOUR }
    : { stale: 3 * SECOND, retries: { retries: 20, factor: 1, minTimeout: SECOND / 4 } };
  try {
    const unlock = await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      update: SECOND,
      ...patience,
    });
    await writeFile(pidFile, String(process.pid));
    return unlock;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new OperatorError(
      `The embedded database in ${folder} is in use by another process. Stop the server first.`,
    );
  }
}
