import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { SECOND } from '@rental/domain';

/**
 * Throws if no such process runs. Ids are used again, in a container at every start, so on Linux
 * the moment at which the process began is part of its identity.
 */
function identityOf(pid: number): string {
  process.kill(pid, 0);
  if (!existsSync('/proc/self/stat')) return String(pid);
  const stat = readFileSync(`/proc/${pid}/stat`, 'utf8');
  const { 0: state, 19: startTime } = stat.slice(stat.lastIndexOf(')') + 2).split(' ');
  return state === 'Z' ? 'ended' : `${pid} ${startTime}`;
}

function holderIsAnotherLiveProcess(pidFile: string): boolean {
  try {
    const holder = readFileSync(pidFile, 'utf8');
    const pid = parseInt(holder);
    return pid !== process.pid && identityOf(pid) === holder;
  } catch {
    return false;
  }
}

/**
 * Gives the way to unlock, or nothing if another process holds the folder. The holder renews the
 * lock every second, so a crashed one's soon lapses. A live one's never does, since a big query or
 * Ctrl-Z stops its timers.
 */
export async function lockFolder(folder: string) {
  const pidFile = join(folder, 'pid');
  const patience = holderIsAnotherLiveProcess(pidFile)
    ? { stale: Infinity }
    : { stale: 3 * SECOND, retries: { retries: 20, factor: 1, minTimeout: SECOND / 4 } };
  try {
    const unlock = await lock(folder, {
      lockfilePath: join(folder, 'lock'),
      update: SECOND,
      ...patience,
    });
    writeFileSync(pidFile, identityOf(process.pid));
    return unlock;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
  }
}
