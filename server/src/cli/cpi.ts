import { Command } from 'commander';
import { missingMonths, type Cpi, type CpiMonth } from '@rental/domain';
import { importCpi, type CpiChange } from '../features/cpi/import-cpi';
import { readCpi } from '../features/cpi/read-cpi';
import { withServices } from './with-services';

const DOWNLOAD =
  'https://veriportali.tuik.gov.tr/api/tr/dataflows/DF_TUFE_SDMX_TT01%2BV1.0/file/csv';

/** What to do about an index that is behind, or null if it is not. */
export function adviceOn(cpi: Cpi, now: Date): string | null {
  const { length } = missingMonths(cpi, now);
  if (length === 0) return null;
  return (
    `the price index is ${length} ${length === 1 ? 'month' : 'months'} behind, so the rise check gives estimates. ` +
    `It ends with ${cpi.at(-1)?.month}. Download ${DOWNLOAD} and run "rental-reviews cpi import FILE".`
  );
}

function printEnd(cpi: Cpi, now: Date) {
  const advice = adviceOn(cpi, now);
  console.log(
    advice ? `\nNote: ${advice}` : `\nThe price index is up to date, to ${cpi.at(-1)?.month}.`,
  );
}

const figuresOf = ({ index, twelveMonthAverage }: CpiMonth) =>
  `index ${index}, twelve-month average ${twelveMonthAverage.toFixed(2)}%`;

const describe = ({ was, is }: CpiChange) =>
  was
    ? `Changed ${is.month}: ${figuresOf(is)} (was ${figuresOf(was)})`
    : `Added ${is.month}: ${figuresOf(is)}`;

export const cpiCommand = new Command('cpi').description("manage TÜİK's consumer price index");

cpiCommand
  .command('import')
  .description('load new months, and show what changed')
  .argument('<file>', `the CSV from ${DOWNLOAD}`)
  .action((file: string) =>
    withServices(async ({ db, now }) => {
      const changes = await importCpi(db, file);
      console.log(changes.map(describe).join('\n') || 'The file holds nothing new.');
      printEnd(await readCpi(db), now());
    }),
  );

cpiCommand
  .command('list')
  .description("show every month's figures")
  .action(() =>
    withServices(async ({ db, now }) => {
      const cpi = await readCpi(db);
      console.log('Month     Index  12-month average');
      for (const { month, index, twelveMonthAverage } of cpi) {
        const figures = `${index.toFixed(2).padStart(7)} ${twelveMonthAverage.toFixed(2).padStart(16)}%`;
        console.log(`${month} ${figures}`);
      }
      printEnd(cpi, now());
    }),
  );
