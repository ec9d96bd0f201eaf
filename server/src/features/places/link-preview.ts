import escapeHtml from 'escape-html';
import { districtLabel, placeTitle, uuid, type District } from '@rental/domain';
import type { Reader } from '../../infra/database/tables';
import type { Services } from '../../infra/services';
import { readWithEstate } from '../buildings/building-card';
import { ADDRESS_COLUMNS, readablePlace } from './place-queries';

// The programs that fetch previews do not say who will read them, so these are in Turkish.
function describe(
  subject: District & { reviewCount: number },
  scores: Record<string, number | null>,
) {
  const rated = Object.entries(scores).flatMap(([label, score]) =>
    score === null ? [] : `${label} ${score.toFixed(1).replace('.', ',')} / 5`,
  );
  const count = rated.length > 0 ? `${subject.reviewCount} kiracı yorumu` : 'Henüz yorum yok';
  return [...rated, count, districtLabel(subject)].join(' · ');
}

/** By the first part of the page's path. */
const PREVIEWS = {
  async places(db: Reader, id: string) {
    const place = await readablePlace(db, id)
      .select([...ADDRESS_COLUMNS, 'avgOverall', 'reviewCount'])
      .executeTakeFirst();
    return (
      place && { title: placeTitle(place), description: describe(place, { '★': place.avgOverall }) }
    );
  },
  async buildings(db: Reader, id: string) {
    const building = await readWithEstate(db, id);
    if (!building) return undefined;
    const scores = { Bina: building.avgBuilding, Konum: building.avgLocation };
    return { title: building.title, description: describe(building, scores) };
  },
};

export const PREVIEWED = Object.keys(PREVIEWS) as (keyof typeof PREVIEWS)[];

/** Adds a title and scores to the web app's page, for the previews that chat apps show. */
export async function withLinkPreview(
  { db }: Services,
  page: string,
  id: string,
  kind: keyof typeof PREVIEWS = 'places',
): Promise<string> {
  const preview = uuid.isValidSync(id) && (await PREVIEWS[kind](db, id));
  if (!preview) return page;
  const tags = Object.entries({ ...preview, site_name: 'Kiracı Yorumları', type: 'website' }).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
  );
  return page.replace('</head>', () => `${tags.join('')}</head>`);
}
