import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

/** Settings that an operator's server may have, and under which every test must still pass. */
const UNUSUAL = {
  datestyle: 'SQL, DMY',
  timezone: 'Pacific/Chatham',
  intervalstyle: 'sql_standard',
  extra_float_digits: '-12',
  bytea_output: 'escape',
  standard_conforming_strings: 'off',
  array_nulls: 'off',
  transform_null_equals: 'on',
  quote_all_identifiers: 'on',
  default_transaction_isolation: 'serializable',
  client_encoding: 'LATIN5',
};

const TURKISH = '--locale=C --locale-provider=icu --icu-locale=tr-TR';

const postgres = await startPostgres({ ...UNUSUAL, fsync: 'off', max_connections: '300' }, TURKISH);
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exitCode = status ?? 1;
