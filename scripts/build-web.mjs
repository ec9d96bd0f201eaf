import { createHash } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import sharp from 'sharp';
import { bundleApp, bundleRenderer } from './bundle-app.mjs';

const DIST = 'app/dist';

/** Files that the map and the page fetch by URL, which the bundler therefore does not see. */
const VENDOR_FILES = [
  'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
  'node_modules/maplibre-gl/dist/maplibre-gl.css',
  'node_modules/@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2',
  'node_modules/@fontsource-variable/roboto/files/roboto-latin-ext-wght-normal.woff2',
  'data/outline.json',
];

/** Large, and not needed to read or write offline, so a browser keeps them only once it has used them. */
const isKeptOnFirstUse = (path, scripts) =>
  path === scripts.moderation[0] || /\/(pdf|roboto)/.test(path);

/** Brotli's highest quality is slow, and worth it only for the scripts that every visitor waits for. */
const qualityFor = (path) => (/\/index-|\.constant-/.test(path) ? 11 : 9);

const ENCODINGS = {
  br: (bytes, path) =>
    promisify(brotliCompress)(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: qualityFor(path) },
    }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

/** The URL paths of the built files that match. */
const built = (pattern) =>
  readdirSync(DIST, { recursive: true })
    .map((path) => `/${path.replaceAll(sep, '/')}`)
    .filter((path) => pattern.test(path))
    .sort();

export function copyMapFiles() {
  for (const file of VENDOR_FILES) cpSync(file, join('app/public/vendor', basename(file)));
}

async function drawIcons() {
  const icon = (size) => sharp('app/public/icon.svg').resize(size);
  const background = '#0B6660';
  await Promise.all([
    icon(192).toFile(`${DIST}/icon-192.png`),
    icon(512).toFile(`${DIST}/icon-512.png`),
    // Home screens cut their own shape out of this one.
    icon(448)
      .flatten({ background })
      .extend({ top: 32, right: 32, bottom: 32, left: 32, background })
      .toFile(`${DIST}/icon-square.png`),
  ]);
}

/** For each chunk's name, the URL paths of its script and of all that it imports, its own first. */
function scriptsByChunk(chunks) {
  const withImports = (chunk) => {
    const names = new Set([chunk.fileName]);
    for (const name of names)
      chunks.find(({ fileName }) => fileName === name).imports.forEach((each) => names.add(each));
    return [...names].map((name) => `/${name}`);
  };
  return Object.fromEntries(
    chunks
      .filter(({ isEntry, isDynamicEntry }) => isEntry || isDynamicEntry)
      .map((chunk) => [chunk.name.split('.')[0], withImports(chunk)]),
  );
}

const withInHead = (page, tags) => page.replace('</head>', `${tags.join('')}</head>`);
const preload = (path) => `<link rel="modulepreload" href="${path}" />`;

/** Writes the shell with the likeliest language, and gives it without one for served pages to fill. */
function completeShell({ index: [entry, ...imported], tr }) {
  const file = `${DIST}/index.html`;
  const shell = withInHead(readFileSync(file, 'utf8'), [
    `<script type="module" src="${entry}"></script>`,
    ...imported.map(preload),
  ]);
  writeFileSync(file, withInHead(shell, tr.map(preload)));
  return shell;
}

/** Tells the worker this build's files. Its text so changes with each release, which makes browsers renew it. */
function completeServiceWorker(scripts) {
  const files = built(/^\/(static|vendor)\/.*\.\w+$|^\/icon\.svg$/);
  const hash = createHash('sha256');
  for (const path of ['/index.html', ...files]) hash.update(readFileSync(DIST + path));
  const build = {
    version: hash.digest('hex').slice(0, 16),
    needed: files.filter((path) => !isKeptOnFirstUse(path, scripts)),
    optional: files.filter((path) => isKeptOnFirstUse(path, scripts)),
  };
  const worker = `${DIST}/service-worker.js`;
  writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}

const precompress = () =>
  Promise.all(
    built(/\.(html|m?js|css|json|svg|webmanifest)$/).flatMap((path) =>
      Object.entries(ENCODINGS).map(async ([extension, encode]) =>
        writeFileSync(`${DIST}${path}.${extension}`, await encode(readFileSync(DIST + path), path)),
      ),
    ),
  );

/** Everything in the web app but the compressed copies, which take most of the time. */
export async function assembleWeb() {
  copyMapFiles();
  rmSync(DIST, { recursive: true, force: true });
  cpSync('app/public', DIST, { recursive: true });
  const scripts = scriptsByChunk(await bundleApp(DIST));
  const shell = completeShell(scripts);
  completeServiceWorker(scripts);
  await Promise.all([bundleRenderer('app/dist-renderer', { shell, scripts }), drawIcons()]);
}

export const buildWeb = () => assembleWeb().then(precompress);
