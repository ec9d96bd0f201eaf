import {
  districtLabel,
  districtPagePath,
  INFO_PAGES,
  levelBelow,
  PUBLIC_PATHS,
  rankingPath,
  type PublicScreen,
  type RatingName,
} from '@rental/domain';
import { coverageText } from '../components/buildings/building-texts';
import { searchInput } from '../components/results/use-place-search';
import { prefetchCpi } from '../data/cpi';
import { Failure } from '../data/failure';
import { filters, type FilterParams } from '../data/filters';
import { districtQuery } from '../data/linked-district';
import { readApi, readApiPages } from '../data/queries';
import { queryClient } from '../data/query-client';
import { tabbedBlocks } from '../features/building/units';
import { rankingChoice } from '../features/ranking/choice';
import { currentLocale, i18n } from '../i18n';
import { formatScore } from '../i18n/format';
import * as infoPages from '../i18n/pages';
import { descriptions } from '../i18n/pages/descriptions';
import { RIGHTS_TOPICS, type StackParams, type TabParams } from '../routes';
import { dotted } from '../ui/text';
import { buildingData, districtData, placeData, siteData, trailTo } from './structured-data';

export interface AboutPage {
  /** Where it lives. Any other way to it is redirected there. */
  path: string;
  /** The page of which it is only a rearrangement. */
  sameAs?: string;
  /** Never a tenant's words, because chats keep a preview for good. */
  description: string;
  /** Without a review, an address has nothing to offer a search engine. */
  unreviewed?: boolean;
  structured?: object[];
}

const words = () => descriptions[currentLocale()];

const scoreTexts = (scores: Partial<Record<RatingName, number | null>>) =>
  Object.entries(scores).map(
    ([name, score]) =>
      score !== null && `${i18n.t(`ratings.${name as RatingName}.name`)} ${formatScore(score)}/5`,
  );

async function linkedDistrict(params: FilterParams) {
  const district = await queryClient.fetchQuery(districtQuery(params));
  if (!district) throw new Failure('not_found');
  return district;
}

/**
 * Each reads what its screen shows first, so that one render is enough, and describes the page.
 * Whatever it leaves out, the screen asks for in the browser as usual.
 */
export const PUBLIC_PAGES: {
  [Name in PublicScreen]: (
    params: (StackParams & TabParams)[Name],
  ) => AboutPage | Promise<AboutPage>;
} = {
  async Search(params = {}) {
    const district = await linkedDistrict(params);
    const { city } = district;
    filters.follow({ ...params, ...district });
    const [summaries] = await Promise.all([
      city ? readApi('getDistrictSummary', { ...district, city }) : undefined,
      readApiPages('searchPlaces', searchInput()),
      levelBelow(district) && readApi('countDistrictReviews', district),
      prefetchCpi(),
    ]);
    if (!summaries)
      return { path: PUBLIC_PATHS.Search, description: words().home, structured: [siteData()] };

    const name = districtLabel(district);
    const summary = summaries.items.find(({ reviewCount }) => reviewCount > 0);
    return {
      path: districtPagePath(district),
      description: words().district(name),
      unreviewed: !summary,
      structured: [districtData(name, summary), trailTo(district)],
    };
  },

  async Place({ id }) {
    const [place] = await Promise.all([
      readApi('getPlace', { id }),
      readApi('getPlaceSummary', { id }),
      prefetchCpi(),
    ]);
    return {
      path: PUBLIC_PATHS.Place.replace(':id', place.id),
      description: dotted(
        i18n.t('common.reviewCount', { count: place.reviewCount }),
        ...scoreTexts({
          overall: place.avgOverall,
          owner: place.avgOwner,
          building: place.avgBuilding,
        }),
        i18n.t(`common.types.${place.type}`),
        districtLabel(place),
      ),
      unreviewed: place.reviewCount === 0,
      structured: [placeData(place), trailTo(place)],
    };
  },

  async Building({ id }) {
    const [building] = await Promise.all([
      readApi('getBuilding', { id }),
      readApiPages('listBuildingReviews', { id, sort: 'newest' }),
      prefetchCpi(),
    ]);
    await readApiPages('listBuildingPlaces', { id: (tabbedBlocks(building)[0] ?? building).id });
    return {
      path: PUBLIC_PATHS.Building.replace(':id', building.id),
      description: dotted(
        coverageText(building),
        ...scoreTexts({ building: building.avgBuilding, location: building.avgLocation }),
        districtLabel(building),
      ),
      unreviewed: building.reviewCount === 0,
      structured: [buildingData(building), trailTo(building)],
    };
  },

  async Ranking(params) {
    const { city = '', county = '' } = await linkedDistrict(params);
    const { items } = await readApi('rankNeighbourhoods', {
      city,
      county,
      ...rankingChoice(params),
    });
    await prefetchCpi();
    return {
      path: rankingPath({ city, county }),
      description: words().ranking(districtLabel({ city, county })),
      unreviewed: items.length === 0,
      structured: [trailTo({ city, county })],
    };
  },

  RiseCheck: () => ({ path: PUBLIC_PATHS.RiseCheck, description: i18n.t('rise.form.lead') }),

  Checklist: () => ({ path: PUBLIC_PATHS.Checklist, description: words().checklist }),

  Rights({ topic } = {}) {
    if (topic && !RIGHTS_TOPICS.includes(topic)) throw new Failure('not_found');
    return {
      path: topic ? `/rights/${topic}` : '/rights',
      sameAs: '/rights',
      description: words().rights,
    };
  },

  async Info({ page }) {
    if (!INFO_PAGES.includes(page)) throw new Failure('not_found');
    await readApi('getConfig', {});
    return {
      path: PUBLIC_PATHS.Info.replace(':page', page),
      description: infoPages[page][currentLocale()].lead,
    };
  },
};
