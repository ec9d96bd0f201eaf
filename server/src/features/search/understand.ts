import { sql } from 'kysely';
import { oneSlipFrom, planSearch, respell, searchText, type District } from '@rental/domain';
import { prepareSql, type Slots } from '../../infra/database/prepare';
import type { Reader } from '../../infra/database/tables';
import { districtIndex } from '../places/districts';
import { findBest } from './find-best';

const knownTerms = prepareSql(
  ({ spellings }: Slots<{ spellings: string }>) => sql<{ spelling: string }>`
    select spelling from string_to_table(${spellings}, ',') as spelling
    cross join lateral (select from address_terms where term = spelling order by district limit 1) as known`,
);

/** The terms of listed places that are one slip from each of some others. */
async function correctionsOf(db: Reader, terms: string[]) {
  const slips = terms.map((term) => [term, oneSlipFrom(term)] as const);
  const spellings = slips.flatMap(([, each]) => each).join();
  const known = new Set(
    spellings && (await knownTerms(db, { spellings })).map(({ spelling }) => spelling),
  );
  return new Map(
    slips.map(([term, each]) => [term, each.filter((spelling) => known.has(spelling))]),
  );
}

async function understandAsSpelt(db: Reader, text: string, chosen?: Partial<District>[]) {
  const plan = planSearch(districtIndex(), text, chosen);
  const best =
    (await findBest(db, plan.likely, plan)) ??
    (await findBest(db, plan.unlikely(await correctionsOf(db, plan.suspects)), plan));
  return { plan, best };
}

/** What a text most likely means, given the places that there are. */
export async function understand(db: Reader, typed: string, chosen?: Partial<District>[]) {
  const text = searchText(typed);
  const asTyped = await understandAsSpelt(db, text, chosen);
  const { best, plan } = asTyped;
  // A misspelt city would otherwise pass for a stray word, and let in places anywhere.
  const respelt = !(best && !best.relation && plan.district.city) && respell(districtIndex(), text);
  if (!respelt) return asTyped;

  const other = await understandAsSpelt(db, respelt, chosen);
  const keepsName = other.plan.suspects.some((term) => term === best?.matches[0]?.term);
  if (best && !keepsName) return asTyped;
  return { plan: other.plan, best: other.best && { ...other.best, corrected: true } };
}
