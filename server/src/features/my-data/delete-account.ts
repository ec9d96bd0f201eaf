import type { Handler } from '../../http/handler';
import { closeAccount } from '../accounts/close-account';

export const deleteMe: Handler<'deleteMe'> = ({ db, now }, _input, { user }) =>
  db.transaction().execute((trx) => closeAccount(trx, user.id, now()));
