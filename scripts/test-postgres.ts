import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const postgres = await startPostgres({ fsync: 'off', max_connections: '300' });
const { status } = spawnSync('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.stop();
process.exitCode = status ?? 1;
