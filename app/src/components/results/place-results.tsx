import { keepPreviousData } from '@tanstack/react-query';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { adAfter } from '@rental/domain';
import { filters } from '../../data/filters';
import { useApiPages } from '../../data/queries';
import { Row, Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { EndlessList } from '../loading/endless-list';
import { PlaceLink } from '../places/place-card';
import { useSettled } from '../forms/use-settled';
import { AdCard } from './ad-card';
import { FilterChips, SortMenu } from './filter-chips';
import { NoPlaces } from './no-places';
import { useAds } from './use-ads';

interface Props {
  /** An address to look for, as it is being typed. */
  typed?: string;
  /** A part of the map, which takes the chosen district's place. */
  bbox?: string;
  /** Goes above the filter chips. */
  header: ReactNode;
  /** Goes below the area's name. */
  summary?: ReactNode;
}

/** The places that pass the filters, with the ads among them. */
export const PlaceResults = observer(function PlaceResults({
  typed = '',
  bbox,
  header,
  summary,
}: Props) {
  const { t } = useTranslation();
  const { district, type, minRating, sort } = filters;
  const q = useSettled(typed) || undefined;
  const ads = useAds(district.city);
  const places = useApiPages(
    'searchPlaces',
    { ...(bbox ? { bbox } : district), q, type, minRating, sort },
    // Typing and panning would otherwise flash the skeleton at every step.
    { placeholderData: q || bbox ? keepPreviousData : undefined },
  );
  const area = bbox
    ? t('map.inView')
    : (district.neighbourhood ?? district.county ?? district.city ?? t('search.everywhere'));

  return (
    <EndlessList
      pages={places}
      header={
        <Stack gap="xs" style={{ marginBottom: -SPACE.m }}>
          {header}
          <FilterChips />
          <Row spread>
            <Heading variant="cardTitle">{area}</Heading>
            <SortMenu />
          </Row>
          {summary}
        </Stack>
      }
      empty={<NoPlaces typed={typed.trim()} />}
      renderItem={(place, index) => {
        const ad = adAfter(index, ads);
        return (
          <>
            <PlaceLink place={place} />
            {ad && <AdCard key={ad.id} ad={ad} />}
          </>
        );
      }}
    />
  );
});
