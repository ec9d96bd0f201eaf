// Installs the package outside the checkout, as an operator would, and uses it there.
// It takes what to install, such as a git URL, and otherwise packs this checkout.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { apiClient, signedInClient } from '../dev/api-client';
import { launch } from '../scripts/launch';
import { anImage, upload } from '../server/test/support/files';
import { rendererStarted } from './support/renderer';
import { aPlace, aReview } from './support/samples';

const folder = mkdtempSync(join(tmpdir(), 'rental-package-'));
const command = join(folder, 'node_modules/.bin/rental-reviews');
const DATA_DIR = join(folder, 'data');

const npm = (...words) =>
  execFileSync('npm', words, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

async function useServer({ url, printed }) {
  await rendererStarted(url);
  const page = await (await fetch(url)).text();
  for (const path of [
    /<script type="module" src="([^"]+)"/.exec(page)[1],
    '/vendor/outline.json',
    '/pictures/tr/home.png',
  ])
    assert.equal((await fetch(url + path, { method: 'HEAD' })).status, 200, path);

  const visitor = apiClient(url);
  const email = 'tenant@rental.test';
  await visitor.call('requestCode', { email });
  const code = await printed((output) => /Mail to \S+\n\D*(\d{6})/.exec(output)?.[1]);
  const author = signedInClient(url, await visitor.call('verifyCode', { email, code }));
  const place = await author.call('createPlace', aPlace());
  const { id } = await author.call('createReview', aReview(place.id));
  await upload({ id, author }, 'Photo', await anImage().jpeg().toBuffer());
  const { items } = await visitor.call('searchPlaces', { q: 'ornek sokak caferaga' });
  assert.equal(items[0].reviewCount, 1);
  assert.match(await (await fetch(`${url}/places/${place.id}`)).text(), /"AggregateRating"/);
}

try {
  const source = process.argv[2] ?? join(folder, npm('pack', '-s', '--pack-destination', folder));
  npm('install', '--prefix', folder, '--no-audit', '--no-fund', source);
  for (const tool of ['expo', 'react-native', 'esbuild', 'typescript'])
    assert(!existsSync(join(folder, 'node_modules', tool)), `${tool} was installed.`);

  const server = await launch([command, 'local'], { DATA_DIR });
  await useServer(server).finally(server.stop);
  const env = { PATH: process.env.PATH, DATA_DIR };
  assert.match(
    String(execFileSync(command, ['backup', 'saved'], { cwd: folder, env })),
    /2 photo files/,
  );
  console.log(`The installed package works on Node ${process.version}.`);
} finally {
  rmSync(folder, { recursive: true });
}
