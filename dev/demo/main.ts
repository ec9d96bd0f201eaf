import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { runServer } from '../../server/src/cli/run-server';
import { discardUnsentMail } from '../../server/src/features/notifications/mail-news';
import { openServices } from '../../server/src/infra/services';
import { readSettings } from '../../server/src/infra/settings';
import { addAds } from './ads';
import { addBuildings } from './buildings';
import { addPhotos, addRenter, addUnreviewedFlat, busiestHomes, DEMO_RENTER } from './extras';
import { serveMap } from './map/serve-map';
import { addBadgesAndVotes, fillQueue } from './moderation';
import { addOwnersAnswer } from './owner';
import { addPlacesAndReviews, type Sample } from './places';
import { addRing } from './ring';
import { openStage } from './stage';
import { addStreets } from './streets';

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
  const samples = await addPlacesAndReviews(stage);
  const featured = busiestHomes(samples);
  const others = samples.filter((sample) => !featured.includes(sample));
  await addPhotos(stage, featured, 0.3);
  await addPhotos(stage, others, 0.1);
  await addRenter(stage, featured);
  await addUnreviewedFlat(stage, featured.at(-1) as Sample);
  const neighbours = await addBuildings(stage);
  await addBadgesAndVotes(stage, [...featured, ...neighbours.slice(0, 8)]);
  await addStreets(stage);
  await fillQueue(stage, others);
  await addOwnersAnswer(stage, featured);
  await addAds(stage);
  await addRing(stage);
  // Mail is printed, and that about the samples would push the demo's address off the screen.
  await discardUnsentMail(stage.services.db);
  await stage.stop();
  await rename(unfinished, settings.DATA_DIR);
  console.log(`${samples.length + neighbours.length} sample reviews written.`);
}

await runServer(await openServices({ ...settings, ...(!MAP_STYLE_URL && serveMap()) }));
console.log('This is the demo: every street, tenant and review in it is invented.');
console.log(`Sign in as ${DEMO_RENTER} to see a shortlist and a review that waits for its month.`);
