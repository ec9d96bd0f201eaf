import assert from 'node:assert/strict';
import { api, API_PREFIX, hasJsonBody, PATH_FIELD } from '@rental/domain';
import { signedInClient } from '../../dev/api-client';
import { seededRandom } from '../../dev/random';
import { signTestJwt } from '../../dev/test-jwt';
import { toJsonSchema } from '../../server/src/http/json-schema';
import { aPlace, aReview, BODY, seeding } from '../support/samples';
import { fromSomewhere } from './caller';

const random = seededRandom(Number(process.env.SEED ?? 1));

/** As JSON text, since some of these have no value that would stringify to them. */
const BAD_VALUES = [
  ...[
    '\0',
    `${BODY}\0`,
    '\ud800',
    `${BODY}\udfff`,
    '',
    ' ',
    'a'.repeat(5000),
    "' OR 1=1 --",
    'a & !b:*',
    '%_\\',
    '../../secret',
  ],
  ...[
    '0000-00',
    '9999-12',
    '275761-01',
    'NaN',
    '1e999,0,1e999,0',
    '-180,-90,180,90',
    '44,42,26,36',
    '9'.repeat(14),
  ],
  // Forged cursors and signatures.
  ...['0', '9'.repeat(14), '9'.repeat(30), '-1'].flatMap((rank) => [
    `${rank}_${random.uuid()}`,
    `${rank}.${'A'.repeat(43)}`,
  ]),
  ...[
    null,
    true,
    0,
    -1,
    0.5,
    5e-324,
    2 ** 31,
    2 ** 53,
    1e308,
    [],
    [null],
    ['\0'],
    {},
    { toString: 1 },
    { length: 1e9 },
  ],
]
  .map((value) => JSON.stringify(value))
  .concat('1e999', '9'.repeat(400), '{"__proto__":{"role":"moderator"}}')
  .concat(`${'['.repeat(2000)}${']'.repeat(2000)}`, `${'{"a":'.repeat(900)}1${'}'.repeat(900)}`);

const BAD_ESCAPES = ['%ED%A0%80', '%FF', '%', '1&id=2&id[]=3'];

function forge(token) {
  const [head, claims, signature] = token.split('.');
  const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  return random.pick([
    `${encoded({ alg: 'none' })}.${claims}.`,
    `${encoded({ alg: 'RS256' })}.${claims}.${signature}`,
    `${encoded({ alg: ['HS256'], crit: 1 })}.${claims}.${signature}`,
    `${head}.${encoded({ sub: '\0', role: 'moderator' })}.${signature}`,
    `${head}.${claims}.*`,
    '..',
  ]);
}

/** A likely value for a field, so that the one bad field beside it is what the route trips on. */
function soundValue(field, schema, { id, placeId }) {
  const known = {
    ...aPlace(),
    ...aReview(placeId),
    reviewId: id,
    email: 'a@rental.test',
    code: '123456',
    bbox: '28,40,30,42',
  };
  if (field in known) return known[field];
  if (schema.enum) return random.pick(schema.enum);
  if (/^(id|into)$|Id$/.test(field)) return random.pick([id, placeId]);
  return (
    { string: BODY.slice(0, schema.maxLength), boolean: true, array: [id] }[schema.type] ??
    schema.minimum ??
    1
  );
}

function inUrl(json) {
  if (BAD_ESCAPES.includes(json)) return json;
  return encodeURIComponent(json.startsWith('"') ? JSON.parse(json).toWellFormed() : json);
}

function badRequest(endpoint, review, token) {
  const { properties, required } = toJsonSchema(endpoint.input);
  const fields = {};
  for (const [field, schema] of Object.entries(properties)) {
    if (required.includes(field) || (field !== 'cursor' && random.chance(0.15)))
      fields[field] = JSON.stringify(soundValue(field, schema, review));
  }
  const forged = random.chance(0.1);
  const spoiled = random.pick(Object.keys(properties)) ?? 'constructor';
  if (!forged) fields[spoiled] = random.pick([...BAD_VALUES, ...BAD_ESCAPES]);

  const path = endpoint.path.replace(PATH_FIELD, (_match, field) => inUrl(fields[field]));
  const rest = Object.entries(fields).filter(([field]) => !endpoint.path.includes(`{${field}}`));
  const query = rest.map(([field, json]) => `${field}=${inUrl(json)}`).join('&');
  const body = `{${rest.map(([field, json]) => `"${field}":${json}`).join()}}`;
  return {
    path: API_PREFIX + path + (hasJsonBody(endpoint) ? '' : `?${query}`),
    method: endpoint.method,
    body:
      endpoint.method === 'GET' ? undefined : random.chance(0.1) ? random.pick(BAD_VALUES) : body,
    headers: {
      ...fromSomewhere(),
      'content-type': 'application/json',
      authorization: `Bearer ${forged ? forge(token) : token}`,
    },
  };
}

export const sendBadRequests = ({ instances, inspect }, _crowd, { badRequests }) =>
  inspect(async (services) => {
    const endpoints = Object.values(api);
    const each = Math.ceil(badRequests / endpoints.length);
    const member = async (who) =>
      signedInClient(instances[0].url, await signTestJwt(services, who));
    const { addPlace, addReview } = seeding(member);
    const unclear = [];
    for (const endpoint of endpoints) {
      // New each time, because a request that happens to be sound may delete them.
      const review = await addReview((await addPlace()).id);
      const tokens = [
        (await member({ role: 'moderator' })).accessToken,
        ...(endpoint.access === 'moderator' ? [] : [review.author.accessToken]),
      ];
      const requests = Array.from({ length: each }, () =>
        badRequest(endpoint, review, random.pick(tokens)),
      );
      await Promise.all(
        requests.map(async ({ path, ...request }, index) => {
          const reply = await fetch(instances[index % 2].url + path, request);
          const text = await reply.text();
          if (reply.status >= 500 || (!reply.ok && !text.includes('"code"')))
            unclear.push(`${reply.status} ${request.method} ${path} ${request.body}`.slice(0, 600));
        }),
      );
    }
    assert.deepEqual(unclear, []);
    return `${each * endpoints.length} over ${endpoints.length} routes, and no 500`;
  });
