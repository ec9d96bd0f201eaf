import { API_PREFIX } from '@rental/domain';
import { LOCAL_MODERATOR, setUpLocalModerator } from '../features/accounts/users';
import { removeUnfinishedArchives } from '../features/backup/unfinished';
import type { Services } from '../infra/services';
import { JOBS } from '../jobs';
import { startServer } from '../start';
import { printProgress } from './rebuild';

/** Serves until the process is told to stop. */
export async function runServer(services: Services) {
  const { DATABASE_URL, DATA_DIR, SMTP_URL } = services.settings;
  await removeUnfinishedArchives(DATA_DIR);
  await setUpLocalModerator(services);
  const { url, stop } = await startServer(services, JOBS, printProgress);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());

  console.log(`
Rental Review Community is running.

  Web app   ${url}
  API       ${url}${API_PREFIX}
  Database  ${DATABASE_URL ? 'Postgres at DATABASE_URL' : `embedded, in ${DATA_DIR}`}
  Mail      ${SMTP_URL ? 'sent through SMTP_URL' : `printed here, sign-in codes included; ${LOCAL_MODERATOR} is a moderator`}
`);
}
