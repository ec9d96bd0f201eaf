import { DEFAULT_DISPLAY_NAME, invalidField, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { isReservedName } from './reserved-names';
import { USER_COLUMNS } from './users';

export const getMe: Handler<'getMe'> = (_services, _input, { user }) => user;

export const updateMe: Handler<'updateMe'> = ({ db }, changes, { user }) => {
  if (Object.keys(changes).length === 0) return user;
  const { displayName = user.displayName } = changes;
  if (![user.displayName, DEFAULT_DISPLAY_NAME].includes(displayName)) {
    // A name stands on all of its owner's reviews, so choosing one is writing.
    if (user.suspended) throw new Refusal('account_suspended');
    if (isReservedName(displayName)) throw invalidField('displayName', 'reserved_name');
  }
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .where('deletedAt', 'is', null)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_required'));
};
