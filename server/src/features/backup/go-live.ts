import { adoptStore, ownsStore, type Stores } from '../../infra/files/ownership';
import { isMailHeld, releaseMail } from '../outbox/hold';

// Nothing tells a recovery from a rehearsal but the operator's word, so until then it is a rehearsal.

export async function goLive(stores: Stores) {
  await adoptStore(stores);
  await releaseMail(stores.db);
}

/** What this database leaves undone because it may be a copy, or nothing for the live one. */
export async function warningForCopy(stores: Stores) {
  const undone = [
    (await isMailHeld(stores.db)) && 'mails nothing but sign-in codes',
    !(await ownsStore(stores)) && `deletes nothing from ${stores.files.name}`,
  ].filter(Boolean);
  if (undone.length === 0) return undefined;
  return `This database may be a copy, so it ${undone.join(' and ')}. If it is now the real one, run: rental-reviews go-live`;
}
