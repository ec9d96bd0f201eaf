import { createHash } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { api, districtPagePath, MINUTE, rankingPath, sharePicturePath } from '@rental/domain';
import { seededRandom } from '../../dev/random';
import { owning } from '../../test/support/owning';
import { aPlace, aReview, CAFERAGA } from '../../test/support/samples';
import { ACTIONS } from './support/every-action';
import { attach } from './support/moderating';
import { readSitemap } from './support/sitemap';
import { testServer } from './support/test-server';

// Two servers get the same actions. On one, tenants also schedule reviews, which must change nothing.

const servers = [await testServer(), await testServer()];
const SEED = Number(process.env.SEED ?? 1);
const START = Date.parse('2026-06-15T09:00:00Z');

const LISTED = [
  { addressText: 'Lale Sk. No:7', unit: '1' },
  { addressText: 'Lale Sk. No:7', unit: '2' },
  { addressText: 'Lale Sk. No:7' },
  { addressText: 'Gül Sitesi A Blok', unit: '1' },
];
/** Each would add to what is known: a flat, a building's name, a block, a street, a neighbourhood. */
const UNLISTED = [
  { addressText: 'Lale Sk. No:7 Huzur Apt.', unit: '9' },
  { addressText: 'Gül Sitesi B Blok', unit: '1' },
  { addressText: 'Saklıbahçe Sk. No:3', neighbourhood: 'Göztepe', lat: 40.98, lon: 29.06 },
];

const HERE = { ...aPlace(UNLISTED[0]), zoom: 17, bbox: '29.02,40.98,29.03,40.99', q: 'lale' };
const QUESTIONS = [
  ['searchPlaces', {}],
  ['getMap', { bbox: '26,36,45,42', zoom: 6 }],
  ['getDistrictSummary', { city: CAFERAGA.city }],
  ...UNLISTED.flatMap((address) => [
    ['searchPlaces', { q: address.addressText }],
    ['geocode', { q: `${address.addressText} Kadıköy` }],
    ['listNearbyPlaces', aPlace(address)],
  ]),
];

/** Without what differs between any two servers: ids, seconds, signatures, and ties that ids break. */
function comparable(value) {
  if (Array.isArray(value))
    return value.map(comparable).sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  if (value && typeof value === 'object') {
    const entries = Object.entries(value).filter(([key]) => !/^(id|reference)$|url$/i.test(key));
    return Object.fromEntries(
      entries.map(([key, each]) => [key, key === 'nextCursor' ? each !== null : comparable(each)]),
    );
  }
  return typeof value === 'string' ? value.replace(/[\da-f-]{36}|(?<=T\d\d:\d\d):.*/g, '') : value;
}

async function createWorld(server) {
  const { pick } = seededRandom(SEED);
  const { member, visitor } = server;
  const users = [await member(), await member(), await member(), await member()];
  const places = [];
  for (const address of LISTED) places.push(await pick(users).call('createPlace', aPlace(address)));
  const reviews = [await server.addReview(places[0].id)];
  const moderator = await member({ role: 'moderator' });
  return {
    server,
    pick,
    member,
    visitor,
    users,
    places,
    reviews,
    moderator,
    suspensions: [],
    claims: [],
    answers: [],
  };
}

/** A page's status and head. Its body is made of the reads below. */
async function pageAt(url) {
  const reply = await fetch(`${url}?uncached=${crypto.randomUUID()}`);
  const head = (await reply.text()).match(/<title>.*?<|<meta name="description".*?>|data-view/g);
  expect(head, 'the empty shell was served').toContain('data-view');
  return { status: reply.status, robots: reply.headers.get('x-robots-tag'), head };
}

/** What search engines and chats fetch. */
async function readAsCrawler({ url }, known) {
  const pages = [
    ...['places', 'buildings'].flatMap((kind) => known[kind].map((id) => `/${kind}/${id}`)),
    districtPagePath(aPlace(UNLISTED.at(-1))),
    districtPagePath(CAFERAGA),
    rankingPath(CAFERAGA),
  ];
  const [heads, pictures] = [[], []];
  for (const page of pages) {
    heads.push(await vi.waitFor(() => pageAt(url + page), MINUTE));
    const reply = await fetch(url + sharePicturePath(page, 'tr'));
    pictures.push(
      createHash('sha1')
        .update(await reply.bytes())
        .digest('hex'),
    );
  }
  return { heads, pictures, sitemap: comparable(await readSitemap(url)) };
}

/** Every read of the endpoint table, about everything known and about the `secrets`. */
async function readEverything(
  { server, places, reviews, claims, answers, moderator, users },
  secrets,
) {
  await server.runJobs();
  const known = {
    places: [...places.map(({ id }) => id), ...secrets.places],
    reviews: [...reviews.map(({ id }) => id), ...secrets.reviews],
    buildings: places.map(({ buildingId }) => buildingId),
    claims: claims.map(({ id }) => id),
    answers: answers.map(({ id }) => id),
  };
  known.cases = known.reviews;
  const reads = Object.entries(api)
    .filter(([, { method, output }]) => method === 'GET' && output)
    .flatMap(([name, { path }]) =>
      (known[/(\w+)\/\{id\}/.exec(path)?.[1]] ?? [crypto.randomUUID()]).map((id) => [
        name,
        { ...HERE, id, into: places[0].id },
      ]),
    );
  const replies = [];
  for (const [name, input] of [...QUESTIONS, ...reads])
    for (const reader of api[name].access === 'user' ? users : [moderator]) {
      const { status, body } = await reader.send(name, input);
      replies.push({ name, status, body: comparable(body) });
    }
  const newest = (await moderator.call('searchPlaces')).items.map(comparable);
  return { replies, newest, ...(await readAsCrawler(server, known)) };
}

test('nobody but its author can tell whether a scheduled review exists', async () => {
  const worlds = [await createWorld(servers[0]), await createWorld(servers[1])];
  const secretive = worlds[1];
  const random = seededRandom(SEED);
  const secrets = { places: [], reviews: [] };

  async function schedule(target) {
    const facts = { damp: 'yes' };
    const fields = { publishMonth: '2029-01', rent: 9_000, currency: 'TRY', facts, ...target };
    // Accounts are counted, so each server gets one.
    const [twin, author] = await Promise.all(worlds.map((world) => world.member()));
    // Moderators learn things about a reporter, and this review must not be among them.
    if (target.placeId === secretive.reviews[0].placeId)
      for (const [index, reporter] of [twin, author].entries())
        await reporter.send('reportReview', { id: worlds[index].reviews[0].id, reason: 'false' });
    const { status, body } = await author.send('createReview', aReview(undefined, fields));
    // A moderator may have withdrawn the place.
    if (status === 404) return;
    await attach(author, random.pick(['Photo', 'Proof']), body);
    await author.call('editReview', { id: body.id, title: 'Call 0532 000 00 00' });
    secrets.reviews.push(body.id);
    if (target.place) secrets.places.push(body.placeId);
  }

  async function expectNoDifference() {
    const unknown = (ids) => ids.map(() => crypto.randomUUID());
    const guesses = { places: unknown(secrets.places), reviews: unknown(secrets.reviews) };
    expect(await readEverything(secretive, secrets)).toEqual(
      await readEverything(worlds[0], guesses),
    );
  }

  /** Access tokens lapse as the clock moves. */
  async function setClock(world, time) {
    world.server.setClock(new Date(time).toISOString());
    for (const client of [world.moderator, ...world.users])
      Object.assign(client, await world.member(client));
  }

  for (const address of UNLISTED) await schedule({ place: aPlace(address) });
  for (const { id } of secretive.places) await schedule({ placeId: id });
  expect(secrets.reviews).toHaveLength(UNLISTED.length + LISTED.length);
  await expectNoDifference();

  // Simultaneous requests would be served in another order on each server.
  const names = Object.keys(ACTIONS).filter((name) => !name.endsWith('Together'));
  for (let step = 1; step <= 90; step++) {
    const name = random.pick(names);
    const replies = [];
    for (const world of worlds) {
      await setClock(world, START + step * MINUTE);
      const { status, body } = await ACTIONS[name](world);
      replies.push(comparable({ status, body }));
    }
    expect(replies[1], `${step}: ${name}`).toEqual(replies[0]);
    if (step % 15 === 0) await schedule({ placeId: random.pick(secretive.places).id });
    if (step % 45 === 0) await expectNoDifference();
  }

  // A purge takes away the places that hold no review, and must seem to take these too.
  for (const world of worlds) {
    const creator = await world.member();
    const { id, buildingId } = await creator.call(
      'createPlace',
      aPlace({ addressText: 'Boş Sk. 1' }),
    );
    world.places.push({ id, buildingId });
    await world.users[0].call('savePlace', { id });
    for (const target of [{ placeId: id }, { buildingId }])
      world.claims.push(await owning(world).sentClaim(target, world.users[0]));
    await creator.call('deleteMe');
  }
  await schedule({ placeId: secretive.places.at(-1).id });
  for (const world of worlds) await setClock(world, START + 3000 * MINUTE);
  await expectNoDifference();
});
