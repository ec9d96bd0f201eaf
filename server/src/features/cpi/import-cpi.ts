import { readFile, stat } from 'node:fs/promises';
import { addMonths, MB, mergeCpi, type Cpi, type CpiMonth } from '@rental/domain';
import { lockName } from '../../infra/database/locks';
import type { Db } from '../../infra/database/tables';
import { OperatorError } from '../../infra/operator-error';
import { readCpi } from './read-cpi';
import { readDownload } from './read-download';

/** The download is under 1 MB. */
const LARGEST_FILE_MB = 20;
/** In percent. Since 2005 the index has moved by -1.4 to 13.6 in a month. */
const MONTHLY_CHANGE = { least: -5, most: 25 };
/** In points, between an announced average and the one that the index gives. */
const LARGEST_DISAGREEMENT = 2;
/** A spreadsheet may save only the two decimals that it shows. */
const ROUNDING = 0.00501;

const sumOf = (months: Cpi) => months.reduce((sum, { index }) => sum + index, 0);

function* doubtsAbout(cpi: Cpi) {
  for (const [position, { month, index, twelveMonthAverage }] of cpi.entries()) {
    const before = cpi[position - 1];
    if (!before) continue;
    if (month !== addMonths(before.month, 1))
      yield `${addMonths(before.month, 1)} is missing, between ${before.month} and ${month}.`;
    const change = (index / before.index - 1) * 100;
    if (!(change >= MONTHLY_CHANGE.least && change <= MONTHLY_CHANGE.most))
      yield `The index would jump from ${before.index} in ${before.month} to ${index} in ${month}, which is implausible. Look for a lost decimal comma, or another base year.`;
    if (position < 23) continue;
    const twoYears = cpi.slice(position - 23, position + 1);
    const average = (sumOf(twoYears.slice(12)) / sumOf(twoYears.slice(0, 12)) - 1) * 100;
    if (Math.abs(average - twelveMonthAverage) > LARGEST_DISAGREEMENT)
      yield `A twelve-month average of ${twelveMonthAverage}% in ${month} is implausible: the index gives ${average.toFixed(2)}%.`;
  }
}

export interface CpiChange {
  was?: CpiMonth;
  is: CpiMonth;
}

const isChange = ({ was, is }: CpiChange) =>
  was?.twelveMonthAverage !== is.twelveMonthAverage || Math.abs(was.index - is.index) > ROUNDING;

const store = (db: Db, months: Cpi) =>
  db.transaction().execute(async (trx): Promise<CpiChange[]> => {
    await lockName(trx, 'cpi');
    const held = await readCpi(trx);
    const changes = mergeCpi([], months)
      .map((is) => ({ was: held.find(({ month }) => month === is.month), is }))
      .filter(isChange);
    const rows = changes.map(({ is }) => is);
    const [doubt] = doubtsAbout(mergeCpi(held, rows));
    if (doubt) throw new OperatorError(doubt);
    for (const row of rows) {
      await trx
        .insertInto('cpiMonths')
        .values(row)
        .onConflict((conflict) => conflict.column('month').doUpdateSet(row))
        .execute();
    }
    return changes;
  });

async function readMonths(path: string) {
  try {
    if ((await stat(path)).size > LARGEST_FILE_MB * MB)
      throw new OperatorError(`It is over ${LARGEST_FILE_MB} MB, so it is not TÜİK's download.`);
    return readDownload(await readFile(path));
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`It cannot be read as CSV. ${(error as Error).message}`);
  }
}

/** Loads all of a file or nothing of it, and gives the months that are new or different. */
export async function importCpi(db: Db, path: string): Promise<CpiChange[]> {
  try {
    return await store(db, await readMonths(path));
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(`${path} was refused, and nothing was changed.\n${error.message}`);
  }
}
