import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBox, TURKEY, type Viewport } from '@rental/domain';
import { BesideMap } from '../../components/map/beside-map';
import { FilterBar, FilterChips } from '../../components/results/filter-chips';
import { FiltersInUrl } from '../../components/results/filters-in-url';
import { PlaceResults } from '../../components/results/place-results';
import { RoomsFilter } from '../../components/results/rooms-filter';
import { usePlaceSearch } from '../../components/results/use-place-search';
import { useUnspokenMarkers } from '../../platform/map/use-unspoken-markers';
import type { TabProps } from '../../routes';
import { Button } from '../../ui/button';
import { Column, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, Screen } from '../../ui/screen';
import { Teal } from '../../ui/teal';
import { Heading } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

interface ListProps {
  title: string;
  bbox?: string;
  children?: ReactNode;
}

const List = observer(function List({ title, bbox, children }: ListProps) {
  return (
    <PlaceResults
      places={usePlaceSearch({ bbox })}
      header={
        <Stack gap="s">
          <PageTitle title={title} />
          {children}
          <FilterBar />
          <RoomsFilter />
        </Stack>
      }
    />
  );
});

function MapOrList() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const [viewport, setViewport] = useState<Viewport>();
  const [failed, setFailed] = useState(false);
  const [insisted, setInsisted] = useState(false);
  const listed = (useUnspokenMarkers() && !insisted) || failed;
  const title = t('common.tabs.Map');

  function showMap() {
    setFailed(false);
    setInsisted(true);
  }

  if (listed)
    return (
      <Screen>
        <List title={title}>
          <Notice tone="warning">{t(failed ? 'map.unavailable' : 'map.unspoken')}</Notice>
          <Button
            kind="secondary"
            label={t(failed ? 'map.tryAgain' : 'map.showAnyway')}
            onPress={showMap}
          />
        </List>
      </Screen>
    );
  return (
    <Screen>
      {!wide && (
        <Teal style={{ paddingVertical: SPACE.xs }}>
          <Heading level={1} unseen>
            {title}
          </Heading>
          <Column>
            <FilterChips />
            <RoomsFilter />
          </Column>
        </Teal>
      )}
      <BesideMap onViewChange={setViewport} onFail={() => setFailed(true)}>
        {wide && <List title={t('map.inView')} bbox={formatBox(viewport?.box ?? TURKEY)} />}
      </BesideMap>
    </Screen>
  );
}

export function MapScreen(props: TabProps<'Map'>) {
  return (
    <FiltersInUrl {...props}>
      <MapOrList />
    </FiltersInUrl>
  );
}
