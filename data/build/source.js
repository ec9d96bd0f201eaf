import { readFileSync } from 'node:fs';

export const sourcePath = (path) => new URL(`node_modules/${path}`, import.meta.url);

export const readSource = (path) => JSON.parse(readFileSync(sourcePath(path), 'utf8'));
