// Records this version's data folder, a backup of it, and what each person reads there. Every later
// version must open both, and show the same.
import { createWriteStream, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { brotliCompressSync, constants, createBrotliCompress } from 'node:zlib';
import { sql } from 'kysely';
import { create } from 'tar';
import { noticeReference } from '@rental/domain';
import { apiClient, signedInClient } from '../../../dev/api-client';
import { signTestJwt } from '../../../dev/test-jwt';
import { version } from '../../../package.json';
import { startAppleServer } from '../../../test/support/apple-server';
import { blankDataDir } from '../../../test/support/data-dir';
import { seeding } from '../../../test/support/samples';
import { backUp } from '../../src/features/backup/back-up';
import { countRows } from '../../src/features/backup/dump-rows';
import { openServices } from '../../src/infra/services';
import { readSettings } from '../../src/infra/settings';
import { JOBS } from '../../src/jobs';
import { startServer } from '../../src/start';
import { addCommunity } from '../support/community';
import { addOwnersAndBuildings } from './owners-and-buildings';
import { readEverything } from './replies';
import { addTenantsAndModerators } from './tenants-and-moderators';

/** These hold nothing that outlasts a running server, a restore or an outage. */
const MAY_BE_EMPTY = ['jobs', 'mail_holds', 'deletion_notes'];

const DATA_DIR = blankDataDir();
const apple = await startAppleServer();
// Shortly before a test server's clock starts, so that the access tokens hold there.
let time = Date.parse('2026-06-15T08:55:00Z');
const settings = readSettings({ DATA_DIR, PORT: '0', LOG_LEVEL: 'error', ...apple.settings });
const services = await openServices(settings, { now: () => new Date(time++) });
services.sendMail = () => Promise.resolve();
const { url, stop } = await startServer(services, []);

const people = {};
const member = async (who) => signedInClient(url, await signTestJwt(services, who));
const person = async (name) => (people[name] = await member({ email: `${name}@rental.test` }));
const moderator = (people.moderator = await member({ role: 'moderator' }));
const visitor = apiClient(url);

const { place, verified, waiting } = await addCommunity(seeding(member), moderator);
for (const add of [addTenantsAndModerators, addOwnersAndBuildings])
  await add({ services, visitor, moderator, member, person });
const withoutMail = { ...services, sendMail: () => Promise.reject(new Error('It is down.')) };
for (const job of JOBS) await job.run(withoutMail);

// What the jobs have yet to follow up.
const withApple = async (sub) =>
  signedInClient(url, await visitor.call('signInWithApple', apple.credential({ sub })));
people.apple = await withApple('stays');
await (await withApple('leaves')).call('deleteMe');
await people.apple.call('addVote', { id: waiting.id });
await waiting.author.call('editReview', { id: waiting.id, title: 'Not such a fair deal' });
await visitor.call('requestCode', { email: 'newcomer@rental.test' });

const empty = Object.entries(await countRows(services.db)).flatMap(([table, count]) =>
  count > 0 || MAY_BE_EMPTY.includes(table) ? [] : table,
);
if (empty.length > 0) throw new Error(`Record something for these too: ${empty.join(', ')}.`);

const folder = resolve('server/test/releases', version);
mkdirSync(folder, { recursive: true });

const idsIn = async (table) =>
  (await services.db.selectFrom(table).select('id').execute()).map(({ id }) => id);
const ids = await Promise.all(
  ['places', 'buildings', 'reviews', 'claims', 'answers', 'ads'].map(idsIn),
);
const references = (await idsIn('notices')).map(noticeReference);
const replies = await readEverything(url, people, [...ids.flat(), ...references]);
writeFileSync(join(folder, 'replies.json.br'), brotliCompressSync(JSON.stringify(replies)));

const accessTokens = Object.fromEntries(
  Object.entries(people).map(([name, { accessToken }]) => [name, accessToken]),
);
const device = { placeId: place.id, refreshToken: verified.author.refreshToken, accessTokens };
writeFileSync(join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`);
await backUp(services, join(folder, 'backup.tar.gz'));
// A clean stop then drops the log of everything so far, which would be half of the archive.
await sql`set wal_recycle = off; select pg_switch_wal()`.execute(services.db);
await Promise.all([stop(), apple.close()]);

// A wide window, because most of the folder is copies of one empty database.
const params = { [constants.BROTLI_PARAM_LGWIN]: 24, [constants.BROTLI_PARAM_QUALITY]: 10 };
await pipeline(
  create({ cwd: DATA_DIR, portable: true }, ['database', 'files', 'secret']),
  createBrotliCompress({ params }),
  createWriteStream(join(folder, 'data.tar.br')),
);
rmSync(DATA_DIR, { recursive: true });
