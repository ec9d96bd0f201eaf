import {
  invalidField,
  isSameSought,
  keysOfSought,
  MAX_SAVED_PLACES,
  Refusal,
  tidyAddress,
  withoutUnit,
  type DistrictChoice,
  type SoughtAddress,
} from '@rental/domain';
import type { Handler } from '../../http/handler';
import { lockName } from '../../infra/database/locks';
import { wholeList } from '../../infra/database/paging';
import type { Db } from '../../infra/database/tables';
import { requireDistrict } from '../places/districts';
import { indexSavedAddresses, SOUGHT_COLUMNS } from './saved-address-keys';

const COLUMNS = ['id', ...SOUGHT_COLUMNS] as const;

export const savedAddresses = (db: Db, userId: string) =>
  db
    .selectFrom('savedAddresses')
    .select(COLUMNS)
    .where('userId', '=', userId)
    .orderBy('savedAt', 'desc');

/** In the list's spelling, and without a flat: the news is of the whole building. */
function requireSought(typed: DistrictChoice & { addressText?: string | null }): SoughtAddress {
  const district = requireDistrict(typed);
  const { city, county, neighbourhood = null } = district;
  if (!city || !county) throw invalidField('county', 'unknown_district');
  if (!typed.addressText) {
    if (!neighbourhood) throw invalidField('neighbourhood', 'required');
    return { addressText: null, city, county, neighbourhood };
  }
  const { addressText } = withoutUnit(tidyAddress({ ...district, addressText: typed.addressText }));
  const sought = { addressText, city, county, neighbourhood };
  if (!addressText || keysOfSought(sought).length === 0)
    throw invalidField('addressText', 'no_street');
  return sought;
}

export const listSavedAddresses: Handler<'listSavedAddresses'> = async ({ db }, _input, { user }) =>
  wholeList(await savedAddresses(db, user.id).execute());

export const saveAddress: Handler<'saveAddress'> = async ({ db, now }, input, { user }) => {
  const sought = requireSought(input);
  return db.transaction().execute(async (trx) => {
    await lockName(trx, `shortlist ${user.id}`);
    const earlier = await savedAddresses(trx, user.id).execute();
    const same = earlier.find((each) => isSameSought(each, sought));
    if (same) return same;
    if (earlier.length >= MAX_SAVED_PLACES) throw new Refusal('too_many_saved');
    const saved = await trx
      .insertInto('savedAddresses')
      .values({ ...sought, userId: user.id, savedAt: now() })
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
    await indexSavedAddresses(trx, [saved.id]);
    return saved;
  });
};

export const unsaveAddress: Handler<'unsaveAddress'> = async ({ db }, { id }, { user }) => {
  await db
    .deleteFrom('savedAddresses')
    .where((eb) => eb.and({ id, userId: user.id }))
    .execute();
};
