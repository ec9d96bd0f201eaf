import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

/** Bundles our own workspaces. Libraries stay outside, as the package's dependencies. */
export async function buildServer() {
  rmSync('server/dist', { recursive: true, force: true });
  await build({
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'server/dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
  });
}
