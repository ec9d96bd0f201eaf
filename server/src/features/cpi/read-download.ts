import { parse } from 'csv-parse/sync';
import type { CpiMonth, Month } from '@rental/domain';
import { OperatorError } from '../../infra/operator-error';
import { readFigure, readMonth } from './cells';

/** A heading ends in a bracket whose content changes from one download to the next. */
const COLUMNS = ['Sınıflama Düzeyi', 'Endeks-Değişim', 'Zaman', 'Gözlem Değeri'];
/** The level of the whole index, as opposed to its groups, such as food. */
const WHOLE_INDEX = 'TÜFE';
const SERIES = { index: 'Endeks', twelveMonthAverage: 'Oniki aylık ortalamalara göre değişim' };
type Series = keyof typeof SERIES;

/** Lets any character stand for a Turkish letter, which a Windows code page saves as other bytes. */
const like = (name: string) =>
  new RegExp(`^${name.replace(/[^ -~]|i/g, '.')}(?: ?\\(.*\\))?$`, 'i');

interface Row {
  line: number;
  cells: string[];
}

function rowsOf(file: Buffer, delimiter: string): Row[] {
  const rows: Row[] = [];
  parse(file, {
    delimiter,
    bom: true,
    relax_column_count: true,
    relax_quotes: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    on_record(cells: string[], { lines }) {
      rows.push({
        line: lines,
        cells: cells.map((cell) => cell.normalize().replace(/\s+/g, ' ').trim()),
      });
      return null;
    },
  });
  return rows;
}

/** The cells of `COLUMNS` below their headings. The right delimiter is the one that shows those. */
function readTable(file: Buffer): Row[] {
  const headings = COLUMNS.map(like);
  const positionsIn = ({ cells }: Row) =>
    headings.map((heading) => cells.findIndex((cell) => heading.test(cell)));
  for (const delimiter of [';', ',', '\t']) {
    const rows = rowsOf(file, delimiter);
    const header = rows.find((row) => !positionsIn(row).includes(-1));
    if (!header) continue;
    const positions = positionsIn(header);
    return rows.map(({ line, cells }) => ({ line, cells: positions.map((at) => cells[at] ?? '') }));
  }
  throw new OperatorError(
    `It is not TÜİK's Turkish CSV download: no row has the headings ${COLUMNS.join(', ')}.`,
  );
}

/** Reads TÜİK's file as it is downloaded, or as a spreadsheet has saved it again. */
export function readDownload(file: Buffer): CpiMonth[] {
  const wholeIndex = like(WHOLE_INDEX);
  const allSeries = (Object.keys(SERIES) as Series[]).map((key) => ({
    key,
    name: like(SERIES[key]),
  }));
  const months = new Map<Month, Partial<Record<Series, number>>>();

  for (const { line, cells } of readTable(file)) {
    const [level = '', kind = '', time = '', value = ''] = cells;
    const series = allSeries.find(({ name }) => name.test(kind))?.key;
    if (!series || !wholeIndex.test(level)) continue;
    const [month, figure] = [readMonth(time), readFigure(value)];
    if (!month) throw new OperatorError(`Line ${line}: "${time}" is not a month such as 2026-11.`);
    if (figure === null)
      throw new OperatorError(`Line ${line}: "${value}" is not a number such as 142,33.`);
    const figures = months.get(month);
    if ((figures?.[series] ?? figure) !== figure)
      throw new OperatorError(
        `Line ${line}: ${month} has a second, different "${SERIES[series]}".`,
      );
    months.set(month, { ...figures, [series]: figure });
  }

  if (months.size === 0)
    throw new OperatorError(
      `It has no "${SERIES.index}" row whose "${COLUMNS[0]}" is ${WHOLE_INDEX}.`,
    );
  return [...months].map(([month, { index, twelveMonthAverage }]) => {
    if (index !== undefined && twelveMonthAverage !== undefined)
      return { month, index, twelveMonthAverage };
    const lacking = SERIES[index === undefined ? 'index' : 'twelveMonthAverage'];
    throw new OperatorError(
      `${month} has no "${lacking}" row. Was the file edited, filtered or cut short?`,
    );
  });
}
