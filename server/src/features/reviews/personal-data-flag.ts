import type { Db } from '../../infra/database/tables';
import type { ReviewRow } from './tables';

export async function flagPersonalData(
  _trx: Db,
  _review: Pick<ReviewRow, 'id' | 'placeId' | 'title' | 'body'>,
  _at: Date,
) {}
