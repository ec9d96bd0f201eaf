import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY } from '@rental/domain';
import { brokenInvariants } from '../../dev/invariants';
import { seededRandom } from '../../dev/random';
import { CAFERAGA } from '../../test/support/samples';
import { ACTIONS } from './support/every-action';
import { attach } from './support/moderating';
import { testServer } from './support/test-server';

const server = await testServer();

/** Backdates the deletions, because moving the clock would sign everyone out. */
async function purge() {
  await sql`update users set deleted_at = 'epoch' where deleted_at > 'epoch'`.execute(server.db);
  await server.runJobs();
}

async function expectJobsToCatchUp() {
  await purge();
  const select = async (query) => (await query.execute(server.db)).rows;
  expect(await select(sql`select id from users where deleted_at is not null`)).toEqual([]);
  expect((await server.visitor.call('getDistrictSummary', CAFERAGA)).items).toMatchObject(
    await select(sql`
      select type, count(distinct places.id) as place_count, count(reviews.id) as review_count,
        round(avg(overall), 1) as avg_overall
      from places left join reviews on place_id = places.id and counted
      where listed and neighbourhood = ${CAFERAGA.neighbourhood} group by type order by type`),
  );
}

async function newWorld() {
  // Lifts the daily limits.
  server.advanceClock(DAY);
  const places = await Promise.all([null, null, '3'].map((unit) => server.addPlace({ unit })));
  const reviews = await Promise.all(places.map(({ id }) => server.addReview(id)));
  await attach(reviews[0].author, 'Proof', reviews[0]);
  return {
    places,
    reviews,
    suspensions: [],
    users: [...reviews.map(({ author }) => author), await server.member()],
    moderator: await server.member({ role: 'moderator' }),
    visitor: server.visitor,
    member: server.member,
    purge,
  };
}

const action = fc.record({
  name: fc.noBias(fc.constantFrom(...Object.keys(ACTIONS))),
  seed: fc.noBias(fc.nat()),
});
const simultaneous = fc.array(action, { minLength: 1, maxLength: 3 });

test('the invariants hold through any sequence of actions, simultaneous ones included', async () => {
  const succeeded = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(simultaneous, { maxLength: 60, size: 'max' }), async (steps) => {
      const world = await newWorld();
      async function perform({ name, seed }) {
        const { status, body } = await ACTIONS[name]({ ...world, pick: seededRandom(seed).pick });
        // Those who have left still try, and get a 401.
        if (status < 300) succeeded.add(name);
        else expect([401, 404, 409], `${name}: ${body.code}`).toContain(status);
      }
      for (const step of steps) {
        await Promise.all(step.map(perform));
        expect(await brokenInvariants(server.db)).toEqual([]);
      }
      await expectJobsToCatchUp();
    }),
    { numRuns: 20 },
  );
  expect(Object.keys(ACTIONS).filter((name) => !succeeded.has(name))).toEqual([]);
}, 300_000);

test('the check notices a broken invariant', async () => {
  const { id, placeId } = await server.addReview((await server.addPlace()).id);
  await server.db
    .updateTable('reviews')
    .set({ status: 'appealed', removalReason: 'spam' })
    .where('id', '=', id)
    .execute();
  expect(await brokenInvariants(server.db)).toEqual([
    `a place's count and averages are those of its published reviews: ${placeId}`,
    `a review is appealed exactly when it has an open appeal: ${id}`,
    `Appeals holds exactly the appealed reviews: ${id}`,
  ]);
});
