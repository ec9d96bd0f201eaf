import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { version } from '../../package.json';
import { freePort } from '../../scripts/postgres';
import { blankDataDir } from '../../test/support/data-dir';
import { openServices } from '../src/infra/services';
import { readSettings, SETTING_NAMES } from '../src/infra/settings';
import { runCommand } from './support/command';
import { openMailbox } from './support/mailbox';

const DATA_DIR = blankDataDir();
const mailbox = await openMailbox();
afterAll(() => mailbox.close().then(() => rmSync(DATA_DIR, { recursive: true })));
const nowhere = `127.0.0.1:${await freePort()}`;

test('--version and --help', async () => {
  expect((await runCommand(['--version'])).stdout).toBe(`${version}\n`);
  expect((await runCommand(['--help'])).stdout).toMatch(
    /local[^]*serve[^]*check[^]*backup[^]*restore/,
  );
});

test('.env.example names every setting, and changes none', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(example).sort()).toEqual(SETTING_NAMES.toSorted());
  expect(readSettings(example)).toEqual(readSettings({}));
});

test('serve names everything that is missing or wrong', async () => {
  copyFileSync('.env.example', join(DATA_DIR, '.env'));
  const settings = { JWT_SECRET: 'short', APPLE_KEY_ID: 'K', S3_BUCKET: 'b', TRUST_PROXY: 'true' };
  const { status, stderr } = await runCommand(['serve'], settings, DATA_DIR);
  expect(status).toBe(1);
  expect(stderr).toContain(
    'Set DATABASE_URL, SMTP_URL, MAIL_FROM, PUBLIC_URL, CONTACT_EMAIL, S3_ENDPOINT',
  );
  expect(stderr).toContain('APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_PRIVATE_KEY');
  expect(stderr).toContain('JWT_SECRET must be at least 32 characters');
  expect(stderr).toContain('TRUST_PROXY must list addresses');
});

test.each([
  [{ DATABASE_URL: 'postgres://rental:p#ss@127.0.0.1/rental' }, '# as %23'],
  [{ SMTP_URL: 'smtps://rental:p/ss@127.0.0.1' }, '/ as %2F'],
  [{ PUBLIC_URL: 'reviews.example.com' }, /^PUBLIC_URL must start with https:\/\/ or http:\/\/$/],
  [{ MAIL_FROM: 'Kiracı Yorumları' }, 'must hold an address'],
])('the setting %j is refused with what to change', (settings, advice) => {
  expect(() => readSettings(settings)).toThrow(advice);
});

test.each(['postgres:///rental', 'postgresql://rental@/rental?host=/run/postgresql'])(
  '%s names a socket',
  (DATABASE_URL) => expect(readSettings({ DATABASE_URL })).toMatchObject({ DATABASE_URL }),
);

test('check passes a sound installation', async () => {
  const { status, stdout } = await runCommand(['check'], { DATA_DIR, SMTP_URL: mailbox.url });
  expect(stdout.match(/^\w+ +ok/gm)).toHaveLength(4);
  expect(stdout).toContain('Note: set OPERATOR_NAME and OPERATOR_ADDRESS');
  expect(status).toBe(0);
});

test('check names every part that fails, and no password', async () => {
  const { status, stdout } = await runCommand(['check'], {
    DATA_DIR,
    DATABASE_URL: `postgres://rental:hunter2@${nowhere}/rental`,
    SMTP_URL: `smtp://rental:hunter2@${nowhere}`,
    S3_ENDPOINT: `http://${nowhere}`,
    S3_BUCKET: 'rental',
    S3_ACCESS_KEY_ID: 'rental',
    S3_SECRET_ACCESS_KEY: 'hunter2',
  });
  expect(stdout.match(/^\w+(?= +FAILED.*ECONNREFUSED)/gm)).toEqual(['Database', 'Files', 'Mail']);
  expect(stdout).not.toContain('hunter2');
  expect(status).toBe(1);
});

test('a server that cannot reach Postgres says so in one line', async () => {
  expect(
    await runCommand(['local'], { DATA_DIR, DATABASE_URL: `postgres://${nowhere}/rental` }),
  ).toMatchObject({
    status: 1,
    stderr: `Postgres cannot be reached: connect ECONNREFUSED ${nowhere}\n`,
  });
});

test('a database from a later version is refused', async () => {
  const { db } = await openServices(readSettings({ DATA_DIR }));
  await db.insertInto('migrations').values({ name: '999-later.sql' }).execute();
  await db.destroy();
  for (const command of ['local', 'check']) {
    const { status, stdout, stderr } = await runCommand([command], { DATA_DIR });
    expect(stdout + stderr).toContain('newer than this program');
    expect(status).toBe(1);
  }
});
