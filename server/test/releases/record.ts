// Records this version's data folder and a backup of it, which every later version must open.
import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createBrotliCompress } from 'node:zlib';
import { sql } from 'kysely';
import { create } from 'tar';
import { signedInClient } from '../../../dev/api-client';
import { signTestJwt } from '../../../dev/test-jwt';
import { version } from '../../../package.json';
import { blankDataDir } from '../../../test/support/data-dir';
import { seeding } from '../../../test/support/samples';
import { backUp } from '../../src/features/backup/back-up';
import { openServices } from '../../src/infra/services';
import { readSettings } from '../../src/infra/settings';
import { startServer } from '../../src/start';
import { addCommunity } from '../support/community';

const folder = resolve('server/test/releases', version);
mkdirSync(folder, { recursive: true });

const DATA_DIR = blankDataDir();
let time = Date.parse('2026-06-15T08:00:00Z');
const settings = readSettings({ DATA_DIR, PORT: '0', LOG_LEVEL: 'warn' });
const services = await openServices(settings, { now: () => new Date(time++) });
const { url, stop } = await startServer(services, []);

const member = async (who) => signedInClient(url, await signTestJwt(services, who));
const { place, verified } = await addCommunity(
  seeding(member),
  await member({ role: 'moderator' }),
);
const device = { placeId: place.id, refreshToken: verified.author.refreshToken };
writeFileSync(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`);
await backUp(services, join(folder, 'backup.tar.gz'));
// A clean stop then drops the log of everything so far, which would be half of the archive.
await sql`set wal_recycle = off; select pg_switch_wal()`.execute(services.db);
await stop();

// A wide window, because most of the folder is copies of one empty database.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
await pipeline(
  create({ cwd: DATA_DIR, portable: true }, ['database', 'files', 'secret']),
  createBrotliCompress({ params }),
  createWriteStream(join(folder, 'data.tar.br')),
);
rmSync(DATA_DIR, { recursive: true });
