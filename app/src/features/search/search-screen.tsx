import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { DistrictPickers } from '../../components/district-pickers';
import { EndlessList } from '../../components/endless-list';
import { PlaceLink } from '../../components/place-card';
import { filters } from '../../data/filters';
import { useApiPages } from '../../data/queries';
import { Row, Stack } from '../../ui/layout';
import { PageTitle, Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { FilterChips, SortChip } from './filter-chips';
import { NoPlaces } from './no-places';

export const SearchScreen = observer(function SearchScreen() {
  const { t } = useTranslation();
  const { district, type, minRating, sort } = filters;
  const places = useApiPages('searchPlaces', { ...district, type, minRating, sort });

  const header = (
    <>
      <PageTitle title={t('search.title')} lead={t('search.lead')} />
      <Stack gap="s">
        <DistrictPickers
          optional
          value={district}
          onChange={(chosen) => filters.set({ district: chosen })}
        />
        <FilterChips />
        <Row spread wrap>
          <Heading>
            {district.neighbourhood ?? district.county ?? district.city ?? t('search.everywhere')}
          </Heading>
          <SortChip />
        </Row>
      </Stack>
    </>
  );

  return (
    <Screen>
      <EndlessList
        pages={places}
        header={header}
        empty={<NoPlaces />}
        renderItem={(place) => <PlaceLink place={place} />}
      />
    </Screen>
  );
});
