import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { vouchForApps } from '../src/http/app-links';
import { sendProblem } from '../src/http/problems';
import { serveWebApp } from '../src/http/web-app';
import { readSettings } from '../src/infra/settings';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const SCRIPT = 'static/index-B4io7kt4.js';
const PAGE = '<head></head>';
const root = scratchFolder();
mkdirSync(join(root, 'static'));
for (const name of ['index.html', 'service-worker.js', SCRIPT, `${SCRIPT}.br`, `${SCRIPT}.gz`])
  writeFileSync(join(root, name), name === 'index.html' ? PAGE : name);
const { db, addPlace } = await testServer();

function get(url, { headers, ...given } = {}) {
  const settings = readSettings(given);
  const server = Fastify().setErrorHandler(sendProblem);
  vouchForApps(server, settings);
  serveWebApp(server, { settings, db }, root);
  return server.inject({ url, headers });
}

test.each(['/', '/profile', '/places/unknown', '/search?q=No.5'])(
  '%s is the app, under a strict policy',
  async (url) => {
    const { body, headers } = await get(url);
    expect(body).toBe(PAGE);
    expect(headers).toMatchObject({
      'cache-control': 'no-cache',
      'x-content-type-options': 'nosniff',
    });
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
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

test("a place's page carries its preview", async () => {
  const { id } = await addPlace();
  expect((await get(`/places/${id}`)).body).toContain('property="og:title" content="Örnek Sk.');
});

test('a file that keeps its name across versions is checked every time', async () => {
  expect((await get('/service-worker.js')).headers['cache-control']).toBe('no-cache');
});

test("the policy lets a map style load its tiles, from the operator's list if there is one", async () => {
  const MAP_STYLE_URL = 'https://maps.rental.test/style.json?key=1';
  const allowed = async (settings) =>
    /connect-src 'self' blob: data: ([^;]+)/.exec(
      (await get('/', settings)).headers['content-security-policy'],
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
    (await get('/', { PUBLIC_URL })).headers['strict-transport-security'];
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
