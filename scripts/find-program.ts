import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first program with one of these names on PATH, or else in `moreFolders`. */
export const findProgram = (names: string[], moreFolders: string[] = []): string | undefined =>
  [...(process.env.PATH ?? '').split(delimiter), ...moreFolders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
