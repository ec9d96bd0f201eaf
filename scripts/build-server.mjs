import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

/** Bundles our own workspaces, and gives the files used. Libraries stay the package's dependencies. */
export async function buildServer(outdir = 'server/dist') {
  rmSync(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    metafile: true,
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
  });
  return Object.keys(metafile.inputs);
}
