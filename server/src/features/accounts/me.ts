import { DEFAULT_DISPLAY_NAME, Refusal } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { USER_COLUMNS } from './users';

export const getMe: Handler<'getMe'> = (_services, _input, { user }) => user;

export const updateMe: Handler<'updateMe'> = ({ db }, changes, { user }) => {
  if (Object.keys(changes).length === 0) return user;
  // A name stands on all of its owner's reviews, so choosing one is writing.
  const { displayName = user.displayName } = changes;
  if (user.suspended && ![user.displayName, DEFAULT_DISPLAY_NAME].includes(displayName))
    throw new Refusal('account_suspended');
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .where('deletedAt', 'is', null)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(() => new Refusal('sign_in_required'));
};
