import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from './support/test-server';

const { db } = await testServer();
const names = async (query) => (await query.execute(db)).rows.map(({ name }) => name).sort();

test('docs/database.md has one line for each table, and for nothing else', async () => {
  const described = readFileSync('docs/database.md', 'utf8').match(/(?<=^\| `)\w+/gm);
  expect(described.sort()).toEqual(
    await names(sql`select tablename as name from pg_tables where schemaname = 'public'`),
  );
});

test('the database holds no functions, and so no triggers', async () => {
  const functions = sql`select proname as name from pg_proc where pronamespace = 'public'::regnamespace`;
  expect(await names(functions)).toEqual([]);
});
