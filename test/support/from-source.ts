import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** Node's arguments for running TypeScript, in whichever folder it starts. */
export const FROM_SOURCE = [
  '--import',
  pathToFileURL(createRequire(resolve('package.json')).resolve('tsx')).href,
];
