// In schema.org's vocabulary.
import {
  districtIn,
  districtPagePath,
  placeTitle,
  PUBLIC_PATHS,
  type BuildingCard,
  type District,
  type DistrictChoice,
  type DistrictSummary,
  type PlaceCard,
} from '@rental/domain';
import { i18n } from '../i18n';
import { serverUrl } from '../platform/server-url';

const ratingOf = (
  score: 'overall' | 'building',
  ratingValue: number | null,
  reviewCount: number,
) =>
  ratingValue === null
    ? undefined
    : {
        '@type': 'AggregateRating',
        reviewAspect: i18n.t(`ratings.${score}.name`),
        ratingValue,
        reviewCount,
        worstRating: 1,
        bestRating: 5,
      };

const addressOf = ({
  addressText,
  neighbourhood,
  county,
  city,
}: District & { addressText: string }) => ({
  '@type': 'PostalAddress',
  streetAddress: `${addressText}, ${neighbourhood}`,
  addressLocality: county,
  addressRegion: city,
  addressCountry: 'TR',
});

export const siteData = () => ({
  '@type': 'WebSite',
  name: i18n.t('common.appName'),
  url: serverUrl() + PUBLIC_PATHS.Search,
});

export const placeData = (place: PlaceCard) => ({
  '@type': place.type === 'home' ? 'Accommodation' : 'Place',
  name: placeTitle(place),
  address: addressOf(place),
  aggregateRating: ratingOf('overall', place.avgOverall, place.reviewCount),
});

export const buildingData = (building: BuildingCard) => ({
  '@type': building.types.includes('home') ? 'ApartmentComplex' : 'Place',
  name: building.title,
  address: addressOf(building),
  aggregateRating: ratingOf('building', building.avgBuilding, building.reviewCount),
});

export const districtData = (name: string, summary?: DistrictSummary) => ({
  '@type': 'AdministrativeArea',
  name,
  aggregateRating: summary && ratingOf('overall', summary.avgOverall, summary.reviewCount),
});

/** From the country down, since Google wants two steps at least. */
export function trailTo(district: DistrictChoice) {
  const levels = Object.entries(districtIn(district));
  const names = [i18n.t('search.everywhere'), ...levels.map(([, name]) => name)];
  return {
    '@type': 'BreadcrumbList',
    itemListElement: names.map((name, index) => ({
      '@type': 'ListItem',
      position: index + 1,
      name,
      item: serverUrl() + districtPagePath(Object.fromEntries(levels.slice(0, index))),
    })),
  };
}
