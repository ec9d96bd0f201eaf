import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { vouchForApps } from '../src/http/app-links';
import { sendProblem } from '../src/http/problems';
import { serveWebApp } from '../src/http/web-app';
import { readSettings } from '../src/infra/settings';
import { scratchFolder } from './support/scratch-folder';

const SCRIPT = 'static/index-B4io7kt4.js';
const PAGE = '<head></head>';
const root = scratchFolder();
mkdirSync(join(root, 'static'));
for (const name of ['index.html', 'service-worker.js', SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`])
  writeFileSync(join(root, name), name === 'index.html' ? PAGE : name);

// Its pages say how often it has run. Asked to, it fails, or waits for the API.
const renderer = join(root, 'renderer.mjs');
writeFileSync(
  renderer,
  `let count = 0;
  export default async ({ page: { url, origin }, api }) => {
    if (url.includes('origin')) return { status: 200, html: origin };
    if (url.includes('throw')) throw new Error('A screen threw');
    if (url.includes('crash')) process.exit(1);
    if (url.includes('later')) setTimeout(() => { throw new Error('A timer threw'); }, 200);
    const { port1, port2: reply } = new MessageChannel();
    if (url.includes('wait')) {
      api.postMessage({ url: '/api/slow', reply }, [reply]);
      await new Promise((resolve) => port1.once('message', resolve));
    }
    return { status: 200, html: 'page ' + ++count, indexed: true };
  };`,
);

function serve(given = {}, build = { files: root, renderer }) {
  const settings = readSettings(given);
  const server = Fastify().setErrorHandler(sendProblem);
  vouchForApps(server, settings);
  serveWebApp(server, { settings, log: server.log }, build);
  onTestFinished(() => server.close());
  return server;
}

const get = (url, { headers, ...settings } = {}) => serve(settings).inject({ url, headers });

test.each(['/?throw', '/profile', '/notices', '/map?q=No.5'])(
  '%s is the app, under a strict policy',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe(PAGE);
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toMatch(
      /script-src 'self' 'wasm-unsafe-eval' 'sha256-\S+';/,
    );
    expect(headers['content-security-policy']).not.toMatch(
      /http(?!s:\/\/tiles\.openfreemap\.org;)|\*/,
    );
  },
);

test.each(['/absent.js', '/api/v1/absent', '/.well-known/apple-app-site-association'])(
  '%s is not found',
  async (url) => {
    expect((await get(url)).json()).toMatchObject({ status: 404, code: 'not_found' });
  },
);

test.each([
  ['gzip, br', '.br'],
  ['gzip', '.gz'],
  ['identity', ''],
])('a script is cached for good, and precompressed for %s', async (accepted, suffix) => {
  expect(await get(`/${SCRIPT}`, { headers: { 'accept-encoding': accepted } })).toMatchObject({
    body: SCRIPT + suffix,
    headers: { 'cache-control': 'max-age=31536000, immutable', vary: 'accept-encoding' },
  });
});

test('a page is rendered once for all who ask within a second, and then afresh', async () => {
  const server = serve();
  const bodies = (await Promise.all([1, 2, 3].map(() => server.inject('/')))).map(
    ({ body }) => body,
  );
  expect(bodies).toEqual(['page 1', 'page 1', 'page 1']);
  await expect.poll(async () => (await server.inject('/')).body).toBe('page 2');
});

test('a renderer that dies costs one page, and one that is missing leaves the app working', async () => {
  const server = serve();
  expect(await server.inject('/?crash')).toMatchObject({ statusCode: 200, body: PAGE });
  expect((await server.inject('/')).body).toBe('page 1');

  const broken = serve({}, { files: root, renderer: join(root, 'absent.mjs') });
  expect(await broken.inject('/')).toMatchObject({ statusCode: 200, body: PAGE });
  expect(await broken.inject('/nowhere')).toMatchObject({ statusCode: 404, body: PAGE });
});

test('a renderer that dies between pages does not take the server along', async () => {
  const server = serve();
  const logged = vi.spyOn(server.log, 'error');
  await server.inject('/?later');
  await expect.poll(() => logged.mock.lastCall?.[0].err.message).toBe('A timer threw');
  expect((await server.inject('/')).body).toBe('page 1');
});

test('pages are rendered in the order in which they were asked for', async () => {
  const server = serve();
  await server.inject('/');
  const turns = [2, 3, 4, 5, 6, 7];
  const replies = await Promise.all(turns.map((turn) => server.inject(`/?turn=${turn}`)));
  expect(replies.map(({ body }) => body)).toEqual(turns.map((turn) => `page ${turn}`));
});

test.each([
  ['[::1]:3000', '[::1]:3000'],
  ['rental.test/checklist?', 'rental.test'],
])("with the host %s, the renderer's reads go to the API of %s", async (host, name) => {
  expect((await get('/?origin', { headers: { host } })).body).toBe(`http://${name}`);
});

test('while pages wait for a slow database, visitors get the shell, which may still be indexed', async () => {
  const server = serve({ PUBLIC_URL: 'https://rental.test' });
  let answer;
  const database = new Promise((resolve) => (answer = resolve));
  server.get('/api/slow', () => database);
  const urls = Array.from({ length: 60 }, (_, index) => `/?wait=${index}`);
  for (const { body, headers } of await Promise.all(urls.map((url) => server.inject(url)))) {
    expect(body).toBe(PAGE);
    expect(headers).not.toHaveProperty('x-robots-tag');
  }
  answer('At last');
  // Most of them never joined the line.
  await expect.poll(async () => (await server.inject('/')).body).toMatch(/^page 1\d$/);
});

test('a file that keeps its name across versions is checked every time', async () => {
  expect((await get('/service-worker.js')).headers['cache-control']).toBe('no-cache');
});

test("the policy lets a map style load its tiles, from the operator's list if there is one", async () => {
  const MAP_STYLE_URL = 'https://maps.rental.test/style.json?key=1';
  const allowed = async (settings) =>
    /connect-src 'self' blob: data: ([^;]+)/.exec(
      (await get('/map', settings)).headers['content-security-policy'],
    )[1];
  expect(await allowed({})).toBe('https://tiles.openfreemap.org');
  expect(await allowed({ MAP_STYLE_URL, MAP_DARK_STYLE_URL: 'http://dark.rental.test/' })).toBe(
    'https://maps.rental.test http://dark.rental.test https:',
  );
  expect(await allowed({ MAP_STYLE_URL })).toBe('https://maps.rental.test https:');
  expect(await allowed({ MAP_STYLE_URL, MAP_ORIGINS: 'https://*.tiles.test' })).toBe(
    'https://maps.rental.test https://*.tiles.test',
  );
});

test('only an HTTPS site tells browsers to insist on HTTPS', async () => {
  const hsts = async (PUBLIC_URL) =>
    (await get('/map', { PUBLIC_URL })).headers['strict-transport-security'];
  expect(await hsts('https://rental.test')).toBe('max-age=31536000');
  expect(await hsts('http://rental.test')).toBeUndefined();
});

test('the server vouches for the apps that its settings name', async () => {
  const apple = {
    APPLE_TEAM_ID: 'TEAM',
    APPLE_CLIENT_ID: 'test.rental',
    APPLE_KEY_ID: 'K',
    APPLE_PRIVATE_KEY: 'P',
  };
  const { applinks } = (await get('/.well-known/apple-app-site-association', apple)).json();
  expect(applinks.details[0].appIDs).toEqual(['TEAM.test.rental']);

  const android = { ANDROID_PACKAGE: 'test.rental', ANDROID_CERT_SHA256: 'AA:01, BB:02' };
  expect((await get('/.well-known/assetlinks.json', android)).json()).toMatchObject([
    { target: { package_name: 'test.rental', sha256_cert_fingerprints: ['AA:01', 'BB:02'] } },
  ]);
});
