// Builds everything that ships, and fails if any of it comes from dev/, test/ or bench/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { buildServer } from './build-server.mjs';
import { bundleApp, bundleRenderer } from './bundle-app.mjs';
import { ROOT, runExpo } from './run.mjs';

const OUTPUT = join(ROOT, 'app/.cache/bundles');
const MAX_BYTECODE = 6_000_000;
const LOADED_LATER = /\/(yup|react-hook-form|maplibre-gl|expo-modules-core)\/|i18n\/areas/;
const NEVER_SHIPPED = /(^|\/)(dev|test|bench)\//;

const EXPO_PUBLIC_API_URL = 'https://bundled.rental.test';

// Hermes' compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function exportApp(platform) {
  const folder = join(OUTPUT, platform);
  runExpo(['export', '-p', platform, '--source-maps', '--output-dir', folder, ...bytecode], {
    env: { EXPO_PUBLIC_API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const read = (pattern) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => pattern.test(name))
      .map((name) => readFileSync(join(folder, name)));
  assert(
    read(/\.(js|hbc)$/).some((code) => code.includes(EXPO_PUBLIC_API_URL)),
    `The ${platform} bundle lacks the server's address.`,
  );
  for (const { length } of read(/\.hbc$/)) {
    console.log(`${platform}: ${length} bytes of bytecode`);
    assert(length <= MAX_BYTECODE, `That is over the limit of ${MAX_BYTECODE}.`);
  }
  return read(/\.map$/).flatMap((map) => JSON.parse(map).sources);
}

const sourcesOf = (chunks) =>
  chunks.flatMap(({ moduleIds }) => moduleIds.map((path) => relative(ROOT, path)));

async function webSources() {
  const chunks = await bundleApp(join(OUTPUT, 'web'));
  const first = sourcesOf(chunks.filter(({ isEntry }) => isEntry));
  const early = first.filter((path) => LOADED_LATER.test(path));
  assert(early.length === 0, `The web app's first script imports ${early.join(', ')}.`);
  return sourcesOf(chunks);
}

/** Each builds one bundle, and gives the files that went into it. */
const BUNDLES = {
  server: () => buildServer(join(OUTPUT, 'server')),
  web: webSources,
  renderer: () => bundleRenderer(join(OUTPUT, 'renderer'), {}).then(sourcesOf),
  ios: () => exportApp('ios'),
  android: () => exportApp('android'),
};

for (const [bundle, make] of Object.entries(BUNDLES)) {
  const own = (await make()).filter((path) => !path.includes('node_modules'));
  assert(
    own.some((path) => path.includes('domain/src/')),
    `No sources found for ${bundle}.`,
  );
  assert.deepEqual(
    own.filter((path) => NEVER_SHIPPED.test(path)),
    [],
  );
  console.log(`${bundle}: ${own.length} of our files, none from dev/, test/ or bench/`);
}
