import type { Db } from '../../infra/database/tables';

/** How many files travel to or from the store at once. */
export const FEW_AT_ONCE = { concurrency: 8 };

/** The key of every photo and thumbnail, with the photo's id. No other file goes into a backup. */
export async function photoKeys(db: Db): Promise<Map<string, string>> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'storageKey', 'thumbnailKey'])
    .execute();
  const keys = new Map<string, string>();
  for (const { id, storageKey, thumbnailKey } of photos)
    keys.set(storageKey, id).set(thumbnailKey, id);
  return keys;
}
