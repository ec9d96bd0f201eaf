import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { DAY } from '@rental/domain';
import { brokenInvariants } from '../../dev/invariants';
import { seededRandom } from '../../dev/random';
import { CAFERAGA } from '../../test/support/samples';
import { derivedRows, rebuiltFromNothing } from './support/derived';
import { ACTIONS } from './support/every-action';
import { APPEAL, attach } from './support/moderating';
import { testServer } from './support/test-server';

const server = await testServer();

/** Backdates the deletions, because moving the clock would sign everyone out. */
async function makePurgesDue() {
  const { rows } = await sql`update users set deleted_at = 'epoch'
    where deleted_at is not null returning id`.execute(server.db);
  return rows.length > 0;
}

async function expectJobsToCatchUp() {
  await makePurgesDue();
  await server.runJobs();
  const select = async (query) => (await query.execute(server.db)).rows;
  expect(await select(sql`select id from users where deleted_at is not null`)).toEqual([]);
  expect((await server.visitor.call('getDistrictSummary', CAFERAGA)).items).toMatchObject(
    await select(sql`
      select type, count(distinct places.id) as place_count, count(reviews.id) as review_count,
        round(avg(overall), 1) as avg_overall
      from places left join reviews on place_id = places.id and counted
      where listed and neighbourhood = ${CAFERAGA.neighbourhood} group by type order by type`),
  );
  for (const pooled of await select(sql`
    select whole_id as id, count(distinct places.id) as place_count, count(reviews.id) as review_count,
      round(avg(building), 1) as avg_building
    from places join buildings on buildings.id = building_id
    join unnest(array[building_id, estate_id]) as whole_id on whole_id is not null
    left join reviews on place_id = places.id and counted where listed group by whole_id`))
    expect(await server.visitor.call('getBuilding', { id: pooled.id })).toMatchObject(pooled);
  expect(await derivedRows(server.db)).toEqual(await rebuiltFromNothing(server.db));
}

let worlds = 0;

async function newWorld() {
  // Lifts the daily limits.
  server.advanceClock(DAY);
  const places = await Promise.all(
    [{}, {}, { unit: '3' }, { addressText: `Gül Sitesi A${++worlds} Blok` }].map((fields) =>
      server.addPlace(fields),
    ),
  );
  const reviews = await Promise.all([places[0], ...places].map(({ id }) => server.addReview(id)));
  const moderator = await server.member({ role: 'moderator' });
  const [{ id, author }, withFiles] = reviews;
  await moderator.call('decideReview', { id, version: 1, action: 'uphold', reason: 'spam' });
  await author.call('appealReview', { id, text: APPEAL });
  for (const kind of ['Photo', 'Proof']) await attach(withFiles.author, kind, withFiles);
  return {
    places,
    reviews,
    suspensions: [],
    claims: [],
    answers: [],
    users: reviews.map((review) => review.author),
    moderator,
    visitor: server.visitor,
    member: server.member,
  };
}

/** Takes each step's actions at once, and checks after every step. Gives those that succeeded. */
async function play(steps) {
  const world = await newWorld();
  const succeeded = [];
  async function perform({ name, seed }) {
    const { status, body } = await ACTIONS[name]({ ...world, pick: seededRandom(seed).pick });
    // Those who have left still try, and get a 401.
    if (status < 300) succeeded.push(name);
    else expect([401, 404, 409], `${name}: ${body.code}`).toContain(status);
  }
  for (const step of steps) {
    // A purge races with the step after the deletion: no request of the leaver lasts a day.
    const purging = (await makePurgesDue()) && server.runJobs();
    await Promise.all([purging, ...step.map(perform)]);
    expect(await brokenInvariants(server.db)).toEqual([]);
  }
  await expectJobsToCatchUp();
  return succeeded;
}

const NAMES = Object.keys(ACTIONS);

test('every action can succeed, so that the property below tries more than refusals', async () => {
  let left = NAMES;
  for (let seed = 0; seed < 30 && left.length > 0; seed++) {
    const names = ['accept_proof', 'uphold', ...left];
    const succeeded = await play(names.map((name) => [{ name, seed }]));
    left = left.filter((name) => !succeeded.includes(name));
  }
  expect(left).toEqual([]);
});

test('the invariants hold through any sequence of actions, simultaneous ones included', () => {
  const action = fc.noBias(fc.record({ name: fc.constantFrom(...NAMES), seed: fc.nat() }));
  const step = fc.array(action, { minLength: 1, maxLength: 3 });
  const sequence = fc.array(step, { maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(sequence, async (steps) => void (await play(steps))),
    { numRuns: 10 },
  );
}, 600_000);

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
