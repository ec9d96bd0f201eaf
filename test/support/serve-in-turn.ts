// The program behind server-host.ts. Each line of input stops the server, and may start another.
import { createInterface } from 'node:readline';
import { setUpLocalModerator } from '../../server/src/features/accounts/users';
import { openServices } from '../../server/src/infra/services';
import { readSettings } from '../../server/src/infra/settings';
import { startServer } from '../../server/src/start';

async function start(settings) {
  const services = await openServices(readSettings({ PORT: '0', LOG_LEVEL: 'warn', ...settings }));
  await setUpLocalModerator(services);
  return startServer(services);
}

let running;
for await (const line of createInterface({ input: process.stdin })) {
  const { turn, settings } = JSON.parse(line);
  await running?.stop();
  running = settings && (await start(settings));
  console.log(turn, running?.url);
}
await running?.stop();
