import { commonDistrict, PLACES_PER_PAGE, type District, type SearchResults } from '@rental/domain';
import { toPage } from '../../infra/database/paging';
import type { Cursors } from '../../infra/database/sealed-cursors';
import type { Reader } from '../../infra/database/tables';
import type { PhotoLinks } from '../../infra/photo-links';
import { districtsChosenBy } from '../places/districts';
import { listMatches } from './list-matches';
import type { Criteria } from './list-places';
import { surroundingsOf } from './surroundings';
import { understand } from './understand';

/** The district that was typed or chosen, or a narrower one in it that holds all that was found. */
function districtMeant(typed: Partial<District>, found: Partial<District> = {}) {
  const isWithin = Object.keys(commonDistrict([typed, found])).length === Object.keys(typed).length;
  const { city, county = null, neighbourhood = null } = isWithin ? found : typed;
  return city ? { city, county, neighbourhood } : null;
}

export async function searchByAddress(
  db: Reader,
  text: string,
  criteria: Criteria,
  { cursors, cursor, links }: { cursors: Cursors; cursor?: string; links: PhotoLinks },
): Promise<SearchResults> {
  const after = cursors.read(cursor);
  const { plan, best } = await understand(db, text, districtsChosenBy(criteria));
  const matches = best && !best.relation ? await listMatches(db, best, criteria, after) : [];
  const { items, nextCursor } = toPage(matches, PLACES_PER_PAGE, cursors.write);
  const page = {
    items: items.map(links.card),
    nextCursor,
    corrected: items.length > 0 && Boolean(best?.corrected),
  };
  if (after) return page;

  const shownIds = nextCursor ? undefined : items.map(({ id }) => id);
  const { buildings = [], near = [] } = best ? await surroundingsOf(db, plan, best, shownIds) : {};
  const isWhole = best?.ids && best.relation !== 'similar';
  const district = districtMeant(plan.district, isWhole ? best.district : undefined);
  return { buildings, district, near: near.map(links.card), ...page };
}
