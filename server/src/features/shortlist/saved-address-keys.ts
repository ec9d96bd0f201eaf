import { sql } from 'kysely';
import { covers, keysAround, keysOfSought, type PinnedAddress } from '@rental/domain';
import { insertRows } from '../../infra/database/bulk';
import { prepare, type Slots } from '../../infra/database/prepare';
import type { Db } from '../../infra/database/tables';
import type { Derivation } from '../../infra/derived/derivation';
import { buildingsByCounty } from '../buildings/assign-buildings';

export const SOUGHT_COLUMNS = ['addressText', 'city', 'county', 'neighbourhood'] as const;

export async function indexSavedAddresses(trx: Db, ids: string[]) {
  const anyOfThem = sql<string>`any(${ids}::uuid[])`;
  const saved = await trx
    .selectFrom('savedAddresses')
    .select(['id', ...SOUGHT_COLUMNS])
    .where('id', '=', anyOfThem)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  await trx.deleteFrom('savedAddressKeys').where('savedId', '=', anyOfThem).execute();
  const rows = saved.flatMap((each) =>
    keysOfSought(each).map((key) => ({ key, savedId: each.id })),
  );
  await insertRows(trx, 'savedAddressKeys', rows);
}

export const savedAddressIndex: Derivation = {
  name: 'saved-addresses',
  // Their keys must be made as those of buildings are.
  version: buildingsByCounty.version,
  tables: ['savedAddressKeys'],
  allKeys: sql`select id from saved_addresses`,
  batchSize: 1000,
  recompute: indexSavedAddresses,
};

const findByKeys = prepare((db, { keys }: Slots<{ keys: string[] }>) =>
  db
    .selectFrom('savedAddresses')
    .select(['userId', ...SOUGHT_COLUMNS])
    .where(
      sql<boolean>`id = any(array(select saved_id from saved_address_keys where key = any(${keys}::text[])))`,
    ),
);

/** Those whose saved address or neighbourhood covers a place. Only those that share a key are read. */
export async function waitingFor(trx: Db, place: PinnedAddress): Promise<Set<string>> {
  const candidates = await findByKeys(trx, { keys: keysAround(place) });
  return new Set(candidates.filter((each) => covers(each, place)).map(({ userId }) => userId));
}
