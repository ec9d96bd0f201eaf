import escapeHtml from 'escape-html';
import { districtLabel, placeTitle, uuid } from '@rental/domain';
import type { Services } from '../../infra/services';
import { ADDRESS_COLUMNS, readablePlace } from './place-queries';

/** Adds a place's title and score to the web app's page, for the previews that chat apps show. */
export async function withLinkPreview(
  { db }: Services,
  page: string,
  placeId: string,
): Promise<string> {
  if (!uuid.isValidSync(placeId)) return page;
  const place = await readablePlace(db, placeId)
    .select([...ADDRESS_COLUMNS, 'avgOverall', 'reviewCount'])
    .executeTakeFirst();
  if (!place) return page;

  // The programs that fetch previews do not say who will read them, so these are in Turkish.
  const score =
    place.avgOverall === null
      ? 'Henüz yorum yok'
      : `★ ${place.avgOverall.toFixed(1).replace('.', ',')} / 5 · ${place.reviewCount} kiracı yorumu`;
  const properties = {
    title: placeTitle(place),
    description: `${score} · ${districtLabel(place)}`,
    site_name: 'Kiracı Yorumları',
    type: 'website',
  };
  const tags = Object.entries(properties).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
  );
  return page.replace('</head>', () => `${tags.join('')}</head>`);
}
