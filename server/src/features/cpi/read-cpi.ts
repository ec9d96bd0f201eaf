import shipped from '@rental/data/cpi.json';
import { mergeCpi } from '@rental/domain';
import type { Handler } from '../../http/handler';
import { wholeList } from '../../infra/database/paging';
import type { Reader } from '../../infra/database/tables';

/** The months that ship with the product, and those imported since. */
export const readCpi = async (db: Reader) =>
  mergeCpi(shipped, await db.selectFrom('cpiMonths').selectAll().execute());

export const listCpi: Handler<'listCpi'> = async ({ db }, { from = '' }) =>
  wholeList((await readCpi(db)).filter(({ month }) => month >= from));
