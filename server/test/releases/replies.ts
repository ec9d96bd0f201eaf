import { hash } from 'node:crypto';
import { api, API_PREFIX } from '@rental/domain';

/** These tell of the program and what ships with it. */
const OF_THE_PROGRAM = ['/health', '/config', '/cpi'];

const QUERIES = [
  '/geocode?q=dalga sk',
  '/places?q=moda cd 12',
  '/places?city=Samsun&county=Atakum&neighbourhood=Cumhuriyet',
  '/map?bbox=26,36,45,42&zoom=5',
  '/districts/summary?city=İstanbul&county=Kadıköy',
  '/ads?locale=tr',
];

/** A link's port and signature are those of one run. */
const withPlainLinks = (json) => json.replaceAll(/http:\/\/127\.0\.0\.1:\d+([^"?]*)[^"]*/g, '$1');

/** Reading a proof or an account adds a line to the log, and an export promises no order. */
const steadyLists = (path) => (_key, value) => {
  if (!Array.isArray(value)) return value;
  const items = value.filter((item) => !item?.action?.startsWith('view_'));
  const keyOf = ({ id, reviewId, createdAt }) => String([id, reviewId, createdAt]);
  return path === '/me/export' ? items.sort((a, b) => keyOf(a).localeCompare(keyOf(b))) : items;
};

/** What a person gets at a path, or nothing if they are refused. A file is given by its hash. */
export async function read(url, path, accessToken) {
  const headers = accessToken && { authorization: `Bearer ${accessToken}` };
  const reply = await fetch(url + API_PREFIX + path, { headers });
  const body = Buffer.from(await reply.arrayBuffer());
  if (!reply.ok) return undefined;
  if (!reply.headers.get('content-type').includes('json')) return { sha256: hash('sha256', body) };
  return JSON.parse(withPlainLinks(body.toString()), steadyLists(path));
}

/** Everything that a visitor and each of some people can read, found by trying every id on every route. */
export async function readEverything(url, people, ids) {
  const routes = Object.values(api).filter(({ method }) => method === 'GET');
  const replies = new Map();
  for (const { path: pattern, access } of [...routes, ...QUERIES.map((path) => ({ path }))]) {
    if (OF_THE_PROGRAM.includes(pattern)) continue;
    const readers = { user: Object.keys(people), moderator: ['moderator'] }[access] ?? ['visitor'];
    for (const path of new Set(ids.map((id) => pattern.replace(/\{\w+\}/, id))))
      for (const reader of readers) {
        const body = await read(url, path, people[reader]?.accessToken);
        // Of a route's equal replies, one is enough.
        if (body) replies.set(pattern + JSON.stringify(body), { reader, path, body });
      }
  }
  return [...replies.values()];
}

/** Where a reply no longer says what it said, such as `items.0.rent`. It may say more. */
export function differences(was, is, field = '') {
  const isNested = was && is && typeof was === 'object';
  if (!isNested) return was === is ? [] : [{ field, was, is }];
  const keys = Array.isArray(was) ? ['length', ...was.keys()] : Object.keys(was);
  return keys.flatMap((key) => differences(was[key], is[key], field ? `${field}.${key}` : key));
}
