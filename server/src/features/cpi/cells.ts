import { DAY, MONTH_PATTERN, toMonth, type Month } from '@rental/domain';

// A dot stands for a Turkish letter, which a spreadsheet may have saved in a Windows code page.
const MONTH_NAMES =
  'oca|jan .ub|feb mar nis|apr may haz|jun tem|jul a.u|aug eyl|sep eki|oct kas|nov ara|dec'
    .split(' ')
    .map((names) => new RegExp(`^(?:${names})`, 'i'));

const YEAR_FIRST = /^(\d{4})[-/.]M?(\d\d?)(?:[-/.]0?1(?:[ T].*)?)?$/;
/** The day is the first, so it does not matter on which side of the month it stands. */
const YEAR_LAST = /^(?:0?1[-/.](\d\d?)|(\d\d?)[-/.]0?1)[-/.](\d{4}|\d\d)(?: .*)?$/;
const WITHOUT_DAY = /^(\d\d?)[-/.](\d{4})$/;
const NAMED = /^(?:0?1[-/. ])?(\D{3,9})[-/. ](\d{4}|\d\d)$/;
const SERIAL = { pattern: /^\d{5}$/, dayZero: Date.UTC(1899, 11, 30) };

function yearAndMonth(cell: string): [year?: string, month?: string | number] {
  let found;
  if ((found = YEAR_FIRST.exec(cell))) return [found[1], found[2]];
  if ((found = YEAR_LAST.exec(cell))) return [found[3], found[1] ?? found[2]];
  if ((found = WITHOUT_DAY.exec(cell))) return [found[2], found[1]];
  if (SERIAL.pattern.test(cell))
    return yearAndMonth(new Date(SERIAL.dayZero + Number(cell) * DAY).toISOString());
  const [, name = '', year] = NAMED.exec(cell) ?? [];
  return [year, MONTH_NAMES.findIndex((names) => names.test(name)) + 1];
}

/** TÜİK writes 2026-11. A spreadsheet takes that for a date, and saves Kas.26 or 1.11.2026. */
export function readMonth(cell: string): Month | null {
  const [year = '', monthOfYear] = yearAndMonth(cell);
  const month = toMonth(Number(year.length === 2 ? `20${year}` : year), Number(monthOfYear));
  return MONTH_PATTERN.test(month) ? month : null;
}

/** No figure reaches a thousand, so a comma or a point is always the decimal mark. */
export function readFigure(cell: string): number | null {
  const bare = cell.replace(/^% ?| ?%$/, '').replace(',', '.');
  return /^-?\d+(?:\.\d+)?$/.test(bare) ? Number(bare) : null;
}
