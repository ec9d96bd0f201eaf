import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { PlaceResults } from '../../components/results/place-results';
import { filters } from '../../data/filters';
import { Stack } from '../../ui/layout';
import { PageTitle, Screen } from '../../ui/screen';
import { useIsWide } from '../../ui/theme';
import { DistrictSummary } from './district-summary';
import { SearchBox } from './search-box';

export const SearchScreen = observer(function SearchScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Screen>
      <PlaceResults
        typed={filters.query}
        summary={filters.query === '' && <DistrictSummary />}
        header={
          <Stack>
            <PageTitle title={t('search.title')} lead={wide ? t('search.lead') : undefined} />
            <SearchBox />
          </Stack>
        }
      />
    </Screen>
  );
});
