import type { Logger } from 'pino';
import { accessTokens, type AccessTokens } from './access-tokens';
import { openDatabase } from './database/open';
import type { Db } from './database/tables';
import { diskStore } from './files/disk';
import type { FileStore } from './files/file-store';
import { createLog } from './log';
import { smtpMailer, terminalMailer, type Mailer } from './mail';
import { generatedSecret } from './secret';
import type { Settings } from './settings';

/** Everything outside the process that a feature may use. */
export interface Services {
  settings: Settings;
  db: Db;
  files: FileStore;
  sendMail: Mailer;
  secret: string;
  tokens: AccessTokens;
  now: () => Date;
  log: Logger;
}

export async function openServices(
  settings: Settings,
  { now = () => new Date(), log = createLog(settings.LOG_LEVEL) } = {},
): Promise<Services> {
  const db = await openDatabase(settings, log);
  const secret = settings.JWT_SECRET ?? generatedSecret(settings.DATA_DIR);
  const { SMTP_URL, MAIL_FROM } = settings;
  return {
    settings,
    db,
    files: diskStore(settings.DATA_DIR),
    sendMail: SMTP_URL ? smtpMailer(SMTP_URL, MAIL_FROM) : terminalMailer,
    secret,
    tokens: await accessTokens(secret, now),
    now,
    log,
  };
}
