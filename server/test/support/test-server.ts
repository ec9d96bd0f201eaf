import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { apiClient, signedInClient } from '../../../dev/api-client';
import { signTestJwt } from '../../../dev/test-jwt';
import { scratchDatabase } from '../../../scripts/postgres';
import { migratedDataDir } from '../../../test/support/data-dir';
import { CAFERAGA, seeding } from '../../../test/support/samples';
import { buildingsByCounty } from '../../src/features/buildings/assign-buildings';
import { addressIndex } from '../../src/features/places/index-place';
import { placeTotals } from '../../src/features/places/recalc-place';
import { insertRows } from '../../src/infra/database/bulk';
import { vacuumEmbedded } from '../../src/infra/database/vacuum';
import { recomputeMarked } from '../../src/infra/derived/derivation';
import { createLog } from '../../src/infra/log';
import { openServices } from '../../src/infra/services';
import { readSettings } from '../../src/infra/settings';
import { JOBS } from '../../src/jobs';
import { startServer } from '../../src/start';

/**
 * A server for one test file, over real HTTP: on the embedded database, or under
 * `npm run test:postgres` on a real one. Its jobs run only when the test says.
 */
export async function testServer(settings = {}) {
  const { TEST_DATABASE_URL } = process.env;
  const database = TEST_DATABASE_URL ? await scratchDatabase(TEST_DATABASE_URL) : undefined;
  const DATA_DIR = database ? mkdtempSync(join(tmpdir(), 'rental-test-')) : migratedDataDir();

  // Every reading is a millisecond on, so that no two things happen at the same moment.
  let time = Date.parse('2026-06-15T09:00:00Z');
  const logLines = [];
  const services = await openServices(
    readSettings({ PORT: '0', DATA_DIR, DATABASE_URL: database?.url, ...settings }),
    {
      now: () => new Date(time++),
      log: createLog('info', { write: (line) => logLines.push(line) }),
    },
  );
  const { url, stop } = await startServer(services, []);
  afterAll(async () => {
    await stop();
    await database?.drop();
    rmSync(DATA_DIR, { recursive: true });
  });

  /** A signed-in client: a new user, unless `email` names an earlier one. */
  async function member({ email = `${crypto.randomUUID()}@rental.test`, role } = {}) {
    return { ...signedInClient(url, await signTestJwt(services, { email, role })), email, role };
  }

  return {
    url,
    services,
    db: services.db,
    logLines,
    visitor: apiClient(url),
    member,
    ...seeding(member),
    /** Far quicker than `addPlace`, for rows of `places` by the thousand. Gives their ids. */
    async insertPlaces(places) {
      const common = {
        ...CAFERAGA,
        type: 'home',
        addressText: 'Örnek Sk.',
        card: '',
        createdAt: services.now(),
      };
      const rows = places.map((place) => ({ id: crypto.randomUUID(), ...common, ...place }));
      const ids = rows.map(({ id }) => id);
      await services.db.transaction().execute(async (trx) => {
        await insertRows(trx, 'places', rows);
        for (const key of new Set(rows.map(({ city, county }) => `${city}|${county}`)))
          await buildingsByCounty.recompute(trx, [key]);
        await addressIndex.recompute(trx, ids);
      });
      await recomputeMarked(services.db, placeTotals);
      await vacuumEmbedded.run(services);
      return ids;
    },
    /** Access tokens lapse as the clock moves: `member(client)` signs the same person in again. */
    advanceClock: (milliseconds) => void (time += milliseconds),
    setClock: (moment) => void (time = Date.parse(moment)),
    /** All but the vacuum, which changes no reply and takes longer than the others together. */
    async runJobs() {
      for (const job of JOBS) if (job !== vacuumEmbedded) await job.run(services);
    },
  };
}

/** For `toMatchObject` on a reply. */
export const refused = (status, code) => ({ status, body: { code } });
export const invalid = (field, code) => ({ status: 422, body: { errors: [{ field, code }] } });
