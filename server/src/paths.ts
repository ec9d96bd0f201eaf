import { fileURLToPath } from 'node:url';

// The build lands in server/dist, as deep as this file, so these hold from either.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP = {
  files: fileURLToPath(new URL('../../app/dist', import.meta.url)),
  renderer: fileURLToPath(new URL('../../app/dist-renderer/renderer.mjs', import.meta.url)),
};
