import type { Logger } from 'pino';
import { createCounters, type Counters } from '../features/stats/counters';
import { accessTokens, type AccessTokens } from './access-tokens';
import { isFromEarlierVersion, migrate } from './database/migrate';
import { openDatabase, type Database } from './database/open';
import type { Reader } from './database/tables';
import type { FileStore } from './files/file-store';
import { openFileStore } from './files/open';
import { createLog } from './log';
import { smtpMailer, terminalMailer, type Mailer } from './mail';
import { generatedSecret } from './secret';
import type { Settings } from './settings';

/** Everything outside the process that a feature may use. */
export interface Services extends Database {
  settings: Settings;
  files: FileStore;
  sendMail: Mailer;
  secret: string;
  tokens: AccessTokens;
  counters: Counters;
  now: () => Date;
  log: Logger;
}

/** What a public read gets. */
export type ReadServices = Omit<Services, 'db'> & { db: Reader };

export async function openServices(
  settings: Settings,
  { now = () => new Date(), log = createLog(settings.LOG_LEVEL), statementTimeout = 0 } = {},
): Promise<Services> {
  const { db, reader, engine } = await openDatabase(settings, log, statementTimeout);
  try {
    if (await isFromEarlierVersion(db))
      console.error('Upgrading the database. This may take a while, and is safe to interrupt.');
    await db.transaction().execute(migrate);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const secret = settings.JWT_SECRET ?? generatedSecret(settings.DATA_DIR);
  const { SMTP_URL, MAIL_FROM } = settings;
  return {
    settings,
    db,
    reader,
    engine,
    files: openFileStore(settings),
    sendMail: SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer,
    secret,
    tokens: await accessTokens(secret, now),
    counters: createCounters(db, now),
    now,
    log,
  };
}
