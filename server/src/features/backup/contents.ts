import { json, text } from 'node:stream/consumers';
import { OperatorError } from '../../infra/operator-error';
import { readArchive } from './archive';
import { dataStatements, rowsIn, tableOf } from './statements';

// An archive holds these, and each photo and thumbnail under its key.
export const MIGRATIONS_FILE = 'migrations.txt';
export const MANIFEST_FILE = 'manifest.json';
export const dumpFile = (part: number) => `database/${String(part).padStart(6, '0')}.sql`;

/** Version 0.1.0 wrote one `database.sql`, and no manifest. */
const isDump = (name: string) => /^database(\/\d+)?\.sql$/.test(name);

/** By table. */
export type RowCounts = Record<string, number>;

export interface Manifest {
  rows: RowCounts;
  photoFiles: number;
  /** The ids of photos that were deleted between the dump of their row and the copy of their file. */
  deletedPhotos: string[];
  /** Where later deletions are noted: the store's id and, if it is on a disk, its DATA_DIR. */
  store: { id: string; dataDir?: string } | null;
}

export async function* readDump(file: string) {
  for await (const { name, content } of readArchive(file))
    if (isDump(name)) yield* dataStatements(content.setEncoding('utf8'));
}

export function expectRows(found: RowCounts, expected: RowCounts, tables: string[]) {
  for (const table of tables) {
    const [has, needs] = [found[table] ?? 0, expected[table] ?? 0];
    if (has !== needs) throw new OperatorError(`${table} has ${has} rows instead of ${needs}.`);
  }
}

async function readContents(file: string) {
  const rows: RowCounts = {};
  let photoFiles = 0;
  let migrations: string[] | undefined;
  let manifest: Manifest | undefined;
  let needsManifest = true;
  for await (const { name, content } of readArchive(file)) {
    if (name === MIGRATIONS_FILE) migrations = (await text(content)).split('\n');
    else if (name === MANIFEST_FILE) manifest = (await json(content)) as Manifest;
    else if (!isDump(name)) photoFiles++;
    else {
      needsManifest = name !== 'database.sql';
      for await (const statement of dataStatements(content.setEncoding('utf8'))) {
        const table = tableOf(statement);
        if (table) rows[table] = (rows[table] ?? 0) + rowsIn(statement);
      }
    }
  }
  if (!migrations) throw new Error(`it lacks ${MIGRATIONS_FILE}.`);
  if (!manifest && needsManifest) throw new Error(`it lacks ${MANIFEST_FILE}.`);
  return { rows, photoFiles, migrations, manifest };
}

export type Contents = Awaited<ReturnType<typeof readContents>>;

/** Reads the whole archive, and refuses it unless it holds all that it should. */
export async function checkArchive(file: string): Promise<Contents> {
  try {
    const contents = await readContents(file);
    const { rows, photoFiles, manifest = contents } = contents;
    expectRows(rows, manifest.rows, Object.keys({ ...rows, ...manifest.rows }));
    if (photoFiles !== manifest.photoFiles)
      throw new Error(`it has ${photoFiles} photo files instead of ${manifest.photoFiles}.`);
    if (Object.keys(rows).length === 0)
      throw new Error('it holds no row. Version 0.1.0 saved none outside the schema "public".');
    return contents;
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a backup: ${(error as Error).message}`);
  }
}
