import { remove as toPlainLetters } from 'confusables';
import { DEFAULT_DISPLAY_NAME, fold, FORMER_USER_NAME } from '@rental/domain';
import { inBatches } from '../../infra/database/in-batches';
import type { Services } from '../../infra/services';

const LOOKALIKES = { i: /[l1|!]/g, o: /0/g, e: /3/g, a: /[4@]/g, s: /[5$]/g, t: /7/g, m: /rn/g };

/** What is left of a name without its case, accents, lookalikes, spacing and doubled letters. */
const skeletonOf = (name: string) =>
  Object.entries(LOOKALIKES)
    .reduce((text, [letter, alike]) => text.replace(alike, letter), fold(toPlainLetters(name)))
    .replace(/[^a-z]/g, '')
    .replace(/(.)\1+/g, '$1');

/** These speak for the service, or pass for one of its labels, wherever they stand in a name. */
const RESERVED_PARTS = [
  ...[
    'moderator',
    'moderation',
    'moderasyon',
    'administrator',
    'Rental Review',
    'Kiracı Yorumları',
  ],
  ...['verified', 'doğrulanmış', 'doğrulandı', 'onaylı kiracı', 'onaylanmış', 'belgeli kiracı'],
  ...[FORMER_USER_NAME, 'eski kullanıcı', 'deleted user', 'silinmiş kullanıcı'],
].map(skeletonOf);

/** These mislead only alone: "Ev sahibi mağduru" is a tenant. */
const RESERVED_NAMES = [
  ...['admin', 'support', 'destek', 'official', 'yetkili'],
  ...['owner', 'the owner', 'landlord', 'ev sahibi', 'mülk sahibi', 'mal sahibi'],
  ...['building manager', 'yönetici', 'yönetim', 'bina yöneticisi', 'site yönetimi'],
].map(skeletonOf);

const LIKE_THE_BADGE = /[✓✔☑✅🗸🗹]/u;

export function isReservedName(name: string): boolean {
  // Digits and signs may stand for letters, or only be put between them.
  const readings = [name, name.replace(/[\d|!@$]/g, '')].map(skeletonOf);
  const isReserved = (skeleton: string) =>
    RESERVED_NAMES.includes(skeleton) || RESERVED_PARTS.some((part) => skeleton.includes(part));
  return LIKE_THE_BADGE.test(name) || readings.some(isReserved);
}

/** For names that were chosen before they became reserved. */
export async function resetReservedNames({ db }: Services) {
  const named = db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('displayName', '<>', DEFAULT_DISPLAY_NAME)
    .where('deletedAt', 'is', null);
  for await (const users of inBatches(db, named, 'id')) {
    for (const user of users.filter(({ displayName }) => isReservedName(displayName))) {
      await db
        .updateTable('users')
        .set({ displayName: DEFAULT_DISPLAY_NAME })
        .where((eb) => eb.and(user))
        .execute();
    }
  }
}
