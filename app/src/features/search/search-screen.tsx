import { observer } from 'mobx-react-lite';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { districtLabel } from '@rental/domain';
import type { ListHandle } from '../../components/loading/endless-list';
import { BesideMap } from '../../components/map/beside-map';
import { RiseCheckBanner, RiseCheckChip } from '../../components/rents/invites';
import { FilterBar, FilterChips, PlaceSortMenu } from '../../components/results/filter-chips';
import { RoomsFilter } from '../../components/results/rooms-filter';
import { FiltersInUrl } from '../../components/results/filters-in-url';
import { usePlaceSearch } from '../../components/results/use-place-search';
import { filters } from '../../data/filters';
import type { TabProps } from '../../routes';
import { Cell, Row, Stack } from '../../ui/layout';
import { PageTitle, Screen } from '../../ui/screen';
import { SearchFieldShortcut } from '../../ui/search-field';
import { Heading } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { SPACE, TOUCH_SIZE } from '../../ui/tokens';
import { useTitle } from '../../ui/use-title';
import { DistrictSuggestions } from './district-suggestions';
import { DistrictSummary } from './district-summary';
import { SearchBox } from './search-box';
import { SearchHero } from './search-hero';
import { SearchResults } from './search-results';

/** How far the list scrolls before the search box has gone. */
const BOX_ENDS_AT = 190;

const styles = StyleSheet.create({
  controls: { paddingTop: SPACE.s },
  heading: { marginTop: -SPACE.xs, marginBottom: -SPACE.m, rowGap: 0 },
  title: { minHeight: TOUCH_SIZE, rowGap: SPACE.s },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0 },
});

function chosenArea() {
  const { city, county, neighbourhood } = filters.district;
  return neighbourhood ?? county ?? city;
}

const PhoneSearch = observer(function PhoneSearch() {
  const { t } = useTranslation();
  const { query } = filters;
  const searching = query !== '';
  const places = usePlaceSearch({ typed: query });
  const found = places.data?.length !== 0;
  const list = useRef<ListHandle>(null);
  const box = useRef<TextInput>(null);
  const [boxGone, setBoxGone] = useState(false);

  function returnToBox() {
    list.current?.scrollToTop();
    box.current?.focus();
  }

  return (
    <>
      <SearchResults
        ref={list}
        places={places}
        onScroll={(offset) => setBoxGone(offset > (searching ? 0 : BOX_ENDS_AT))}
        hero={
          <SearchHero searching={searching} area={chosenArea()}>
            <SearchBox ref={box} />
          </SearchHero>
        }
        header={
          <Stack gap="s" style={styles.controls}>
            {searching && (
              <Heading level={1} unseen>
                {t('common.tabs.Search')}
              </Heading>
            )}
            <FilterChips />
            <RoomsFilter />
            {!searching && !filters.narrowed && <RiseCheckBanner />}
            {!searching && found && <DistrictSummary />}
            {found && (
              <Row wrap style={styles.heading}>
                <Cell min={180}>
                  <DistrictSuggestions typed={query}>
                    <Heading>{t(searching ? 'search.results' : 'search.tenantsTell')}</Heading>
                  </DistrictSuggestions>
                </Cell>
                <PlaceSortMenu />
              </Row>
            )}
          </Stack>
        }
      />
      {boxGone && (
        <View style={styles.pinned}>
          <SearchHero searching>
            <SearchFieldShortcut text={query || t('search.boxHint')} onPress={returnToBox} />
          </SearchHero>
        </View>
      )}
    </>
  );
});

/** The search box and the location control are in the top bar. */
const WideSearch = observer(function WideSearch() {
  const { t } = useTranslation();
  const { query, district } = filters;
  const places = usePlaceSearch({ typed: query });
  const [mapFailed, setMapFailed] = useState(false);
  const found = places.data?.length !== 0;
  const list = (
    <SearchResults
      places={places}
      header={
        <Stack gap="s">
          <Row wrap spread gap="l" style={styles.title}>
            <PageTitle title={chosenArea() ?? t(query ? 'search.results' : 'search.title')} />
            {query && found ? (
              <Cell min={180}>
                <DistrictSuggestions typed={query} />
              </Cell>
            ) : (
              <RiseCheckChip />
            )}
          </Row>
          {!query && found && <DistrictSummary />}
          <FilterBar />
          <RoomsFilter />
        </Stack>
      }
    />
  );
  if (mapFailed) return list;
  return (
    <BesideMap
      found={query || district.neighbourhood ? (found ? places.data : places.near) : undefined}
      onFail={() => setMapFailed(true)}
    >
      {list}
    </BesideMap>
  );
});

export const SearchScreen = observer(function SearchScreen(props: TabProps<'Search'>) {
  const { t } = useTranslation();
  useTitle(districtLabel(filters.district) || t('search.title'));
  return (
    <FiltersInUrl {...props}>
      <Screen>{useIsWide() ? <WideSearch /> : <PhoneSearch />}</Screen>
    </FiltersInUrl>
  );
});
