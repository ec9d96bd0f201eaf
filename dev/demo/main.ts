import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { runServer } from '../../server/src/cli/run-server';
import { openServices } from '../../server/src/infra/services';
import { readSettings } from '../../server/src/infra/settings';
import { addFirstYear } from './first-year';
import { serveMap } from './map/serve-map';
import { openStage } from './stage';

// No setting that names a store is passed on, so samples can never reach real data.
const { PORT, HOST, MAP_STYLE_URL } = process.env;
const settings = readSettings({
  PORT,
  HOST,
  MAP_STYLE_URL,
  DATA_DIR: '.demo-data',
  LOG_LEVEL: 'warn',
  NO_INDEX: 'true',
});

if (!existsSync(settings.DATA_DIR)) {
  console.log('Writing sample content…');
  const unfinished = `${settings.DATA_DIR}.new`;
  await rm(unfinished, { recursive: true, force: true });
  const stage = await openStage({ ...settings, DATA_DIR: unfinished });
  await addFirstYear(stage);
  await stage.stop();
  await rename(unfinished, settings.DATA_DIR);
}

await runServer(await openServices({ ...settings, ...(!MAP_STYLE_URL && serveMap()) }));
console.log('This is the demo: every street, tenant and review in it is invented.');
console.log(
  'Sign in as renter@rental.test for a shortlist and a scheduled review, or as owner@rental.test.',
);
