import type { Handler } from '../../http/handler';
import { deletingTransaction, noteDeletion } from '../../infra/files/deletion-notes';
import { closeAccount } from '../accounts/close-account';

export const deleteMe: Handler<'deleteMe'> = (services, _input, { user }) =>
  deletingTransaction(services, async (trx) => {
    await noteDeletion(trx, user.id);
    await closeAccount(trx, user.id, services.now());
  });
