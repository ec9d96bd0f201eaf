import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launch } from '../../scripts/launch';
import { freePort, startPostgres } from '../../scripts/postgres';
import { startS3 } from '../../scripts/s3';
import { openServices } from '../../server/src/infra/services';
import { readSettings } from '../../server/src/infra/settings';
import { openLine } from '../../server/test/support/line';
import { openMailbox } from '../../server/test/support/mailbox';
import { CLI } from '../support/product';

async function startMail(onClose) {
  const mailbox = await openMailbox();
  onClose(mailbox.close);
  const line = await openLine(mailbox.url);
  onClose(line.close);
  return Object.assign(line, { codeFor: mailbox.codeFor });
}

/** Its `url` changes with every start, as an instance's address behind a balancer may. */
async function startInstance(command, settings, onClose) {
  const args = ['--max-old-space-size=512', CLI, command];
  const instance = {
    start: async (changed) =>
      Object.assign(instance, await launch(args, { ...settings, ...changed })),
  };
  await instance.start();
  onClose(() => instance.stop('SIGKILL'));
  return instance;
}

function newDataDir(onClose) {
  const folder = mkdtempSync(join(tmpdir(), 'rental-faults-'));
  onClose(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function withServices(settings, work) {
  const services = await openServices(readSettings(settings));
  return work(services).finally(() => services.db.destroy());
}

/** Two instances of `serve` that share Postgres, S3 and a mail server. */
export async function startCluster(onClose) {
  const postgres = await startPostgres();
  onClose(postgres.stop);
  const s3 = await startS3();
  onClose(s3.stop);
  const mail = await startMail(onClose);
  const settings = {
    ...s3.settings,
    DATABASE_URL: postgres.url,
    SMTP_URL: mail.url,
    MAIL_FROM: 'no-reply@rental.test',
    CONTACT_EMAIL: 'contact@rental.test',
    JWT_SECRET: randomUUID(),
    PUBLIC_URL: `http://127.0.0.1:${await freePort()}`,
    TRUST_PROXY: '127.0.0.1',
  };
  const instances = await Promise.all(
    [1, 2].map(() =>
      startInstance('serve', { ...settings, DATA_DIR: newDataDir(onClose) }, onClose),
    ),
  );
  return { instances, postgres, s3, mail, inspect: (work) => withServices(settings, work) };
}

/** One `local`, with the embedded database and files on disk. Inspecting stops it for good. */
export async function startEmbedded(onClose) {
  const mail = await startMail(onClose);
  const settings = { DATA_DIR: newDataDir(onClose), SMTP_URL: mail.url, TRUST_PROXY: '127.0.0.1' };
  const instance = await startInstance('local', settings, onClose);
  return {
    instances: [instance],
    mail,
    inspect: (work) => instance.stop().then(() => withServices(settings, work)),
  };
}
