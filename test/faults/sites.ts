import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { launch } from '../../scripts/launch';
import { freePort, startPostgres } from '../../scripts/postgres';
import { startS3 } from '../../scripts/s3';
import { openServices } from '../../server/src/infra/services';
import { readSettings } from '../../server/src/infra/settings';
import { openMailbox } from '../../server/test/support/mailbox';
import { CLI } from '../support/product';

/** A mail server behind a line whose `state` is up, down or hanging. */
async function startMail(onClose) {
  const mailbox = await openMailbox();
  const mail = { state: 'up', codeFor: mailbox.codeFor };
  const line = createServer((socket) => {
    socket.on('error', () => {});
    if (mail.state === 'down') socket.resetAndDestroy();
    else if (mail.state === 'hanging') socket.resume();
    else pipeline(socket, connect(new URL(mailbox.url).port, '127.0.0.1'), socket, () => {});
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  onClose(() => line.close() && mailbox.close());
  return Object.assign(mail, { url: `smtp://127.0.0.1:${line.address().port}` });
}

/** Its `url` changes with every start, as an instance's address behind a balancer may. */
async function startInstance(command, settings, onClose) {
  const instance = {
    start: async () =>
      Object.assign(instance, await launch(['--max-old-space-size=512', CLI, command], settings)),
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
