import { invalidField, PLACES_PER_PAGE, type Page } from '@rental/domain';
import { wholeList } from '../../infra/database/paging';
import type { Cursors } from '../../infra/database/sealed-cursors';
import type { Reader } from '../../infra/database/tables';
import { parseCard } from '../../infra/photo-links';
import { attemptsAt } from './attempts';
import type { Criteria, ListedPlace } from './list-places';
import { runScan, type ScanPosition } from './run-scan';
import { finds, type Scan } from './scans';

/** Where a page starts among an attempt's scans. */
interface Progress extends ScanPosition {
  step: number;
}

const CURSOR = /^(\d)\.(\d{1,3})\.(\d{1,4})(?:\.(.+))?$/;

const writeCursor = (cursors: Cursors, attempt: number, { step, block, after }: Progress) =>
  `${attempt}.${step}.${block}${after ? `.${cursors.write(after)}` : ''}`;

/** A page ends early rather than pass over more places that earlier scans have shown. */
const MOST_REPEATS = 500;

async function collect(
  db: Reader,
  scans: Scan[],
  criteria: Criteria,
  from: Progress,
  count: number,
) {
  const items: ListedPlace[] = [];
  let at = from;
  let repeats = 0;
  for (let scan; (scan = scans[at.step]) && items.length < count && repeats < MOST_REPEATS;) {
    const earlier = scans.slice(0, at.step);
    const { places, next } = await runScan(db, scan, criteria, at, count - items.length);
    const unseen = places.filter((place) => !earlier.some((each) => finds(each, parseCard(place))));
    items.push(...unseen);
    repeats += places.length - unseen.length;
    at = next ? { ...next, step: at.step } : { step: at.step + 1, block: 0 };
  }
  return { items, next: at.step < scans.length ? at : undefined };
}

/** Best matches first, and equally good ones in the order of `criteria.sort`. */
export async function searchByAddress(
  db: Reader,
  text: string,
  criteria: Criteria,
  cursors: Cursors,
  cursor?: string,
): Promise<Page<ListedPlace>> {
  const attempts = attemptsAt(db, text, criteria);

  async function pageOf(attempt: number, from: Progress) {
    const scans = (await attempts[attempt]?.()) ?? [];
    const { items, next } = await collect(db, scans, criteria, from, PLACES_PER_PAGE);
    return { items, nextCursor: next ? writeCursor(cursors, attempt, next) : null };
  }

  if (cursor !== undefined) {
    const [, attempt, step, block, after] = CURSOR.exec(cursor) ?? [];
    if (!attempt) throw invalidField('cursor');
    const from = { step: Number(step), block: Number(block), after: cursors.read(after) };
    return pageOf(Number(attempt), from);
  }
  for (const attempt of attempts.keys()) {
    const page = await pageOf(attempt, { step: 0, block: 0 });
    if (page.items.length > 0) return page;
  }
  return wholeList([]);
}
