import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { reaction } from 'mobx';
import { DAY, type EndpointName } from '@rental/domain';
import { version } from '../../package.json';
import { files } from '../platform/files';
import { clearPictureCache } from '../platform/picture';
import { store } from '../platform/store';
import { failedWith, isUnreachable } from './failure';
import { PUBLIC } from './query-client';
import { session } from './session';

const LIFETIME = 7 * DAY;
const MAX_REPLIES = 500;
const PICTURES_SINCE = 'pictures-since';

/** What can be read offline. Positions and moderators' views never reach the device's database. */
export const KEPT_ON_DEVICE: EndpointName[] = [
  'searchPlaces',
  'getPlace',
  'listPlaceReviews',
  'getPlaceSummary',
  'getBuilding',
  'listBuildingPlaces',
  'listBuildingReviews',
  'getDistrictSummary',
  'listSavedPlaces',
  'listSavedBuildings',
  'listSavedAddresses',
  'listMyReviews',
  'getMyReactions',
  'getConfig',
  'listCpi',
];

/** Kept apart from the replies, so that a sweep need not read them. */
interface Stamp {
  path: string;
  savedAt: number;
}

const isExpired = (savedAt: number) => Math.abs(Date.now() - savedAt) > LIFETIME;

/** A full or broken store costs the offline copy, and never the read itself. */
const ignore = () => undefined;

async function forget(prefix: string) {
  await store.remove(`replies/${prefix}`);
  await store.remove(`reply-stamps/${prefix}`);
}

function keep(path: string, data: unknown) {
  const savedAt = Date.now();
  return store.set({
    [`replies/${path}`]: { data, savedAt, version },
    [`reply-stamps/${path}`]: { path, savedAt },
  });
}

function pathsOf(queryKey: QueryKey) {
  const [owner, , { id = '' }] = queryKey as [string, string, { id?: string }];
  const subject = `${owner}/${id}/`;
  return { owner, id, subject, path: subject + hashKey(queryKey) };
}

export async function deviceCopyOf<Data>(queryKey: QueryKey) {
  const kept = await store
    .get<{ data: Data; savedAt: number; version?: string }>(`replies/${pathsOf(queryKey).path}`)
    .catch(ignore);
  // Another release's replies may lack fields that the screens need.
  return kept?.version === version && !isExpired(kept.savedAt) ? kept : undefined;
}

async function restore(query: Query) {
  const kept = await deviceCopyOf(query.queryKey);
  if (kept && query.state.data === undefined)
    query.setState({ data: kept.data, dataUpdatedAt: kept.savedAt });
}

/**
 * Wraps a query's fetch. Without a server the query still fails, but holds the device's copy as its
 * data. That pair is what shows the offline banner.
 */
export async function withDeviceCopy<Data, Context>(
  fetch: (context: Context) => Data | Promise<Data>,
  context: unknown,
  query: Query,
): Promise<Data> {
  const { owner, id, subject, path } = pathsOf(query.queryKey);
  try {
    const data = await fetch(context as Context);
    if (owner === PUBLIC || owner === session.user?.id) keep(path, data).catch(ignore);
    return data;
  } catch (error) {
    if (isUnreachable(error)) await restore(query);
    if (failedWith(error, 'not_found')) {
      query.setState({ data: undefined });
      await forget(id ? subject : path).catch(ignore);
    }
    throw error;
  }
}

async function forgetPictures() {
  await clearPictureCache();
  await store.set({ [PICTURES_SINCE]: Date.now() });
}

/** Deletes what the last run left behind, what is too old, and the oldest of too many. */
export async function sweepDeviceCache() {
  files.releaseAll();
  // Release 0.1.0 noted here each address that was added.
  await store.remove('added-places/');
  const stamps = await store.list<Stamp>('reply-stamps/');
  stamps.sort((a, b) => b.savedAt - a.savedAt);
  for (const [rank, { path, savedAt }] of stamps.entries())
    if (rank >= MAX_REPLIES || isExpired(savedAt)) await forget(path);

  // Android's picture cache knows no ages, so it starts afresh each week.
  const since = await store.get<number>(PICTURES_SINCE);
  if (since === undefined) await store.set({ [PICTURES_SINCE]: Date.now() });
  else if (isExpired(since)) await forgetPictures();
}

/** Pictures go too: authors and moderators see some that are not published. */
async function forgetAccount(id: string) {
  await Promise.allSettled([forget(`${id}/`), forgetPictures()]);
  files.releaseAll();
}

reaction(
  () => session.user?.id,
  (_id, previousId) => {
    if (previousId) forgetAccount(previousId).catch(ignore);
  },
);
