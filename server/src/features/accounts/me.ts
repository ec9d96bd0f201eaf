import type { Handler } from '../../http/handler';
import { USER_COLUMNS } from './users';

export const getMe: Handler<'getMe'> = (_services, _input, { user }) => user;

export const updateMe: Handler<'updateMe'> = ({ db }, changes, { user }) =>
  Object.keys(changes).length === 0
    ? user
    : db
        .updateTable('users')
        .set(changes)
        .where('id', '=', user.id)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
