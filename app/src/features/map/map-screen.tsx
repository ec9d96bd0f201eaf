import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBox, roundViewport, TURKEY, type Viewport } from '@rental/domain';
import { BarFrame, DistrictBar } from '../../components/results/district-bar';
import { FilterChips } from '../../components/results/filter-chips';
import { PlaceResults } from '../../components/results/place-results';
import { useUnspokenMarkers } from '../../platform/map/use-unspoken-markers';
import { Button } from '../../ui/button';
import { Column, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { PageTitle, Screen } from '../../ui/screen';
import { Heading } from '../../ui/text';
import { themed, useHasLargeText, useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { PlacesMap } from './places-map';

const useStyles = themed((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: 420, borderRightWidth: 1, borderColor: colors.divider },
  floating: { position: 'absolute', top: SPACE.m, left: 0, right: 0, zIndex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
}));

export function MapScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const [viewport, setViewport] = useState<Viewport>();
  const [failed, setFailed] = useState(false);
  const [insisted, setInsisted] = useState(false);
  const listed = (useUnspokenMarkers() && !insisted) || failed;
  const title = t('common.tabs.Map');

  function showMap() {
    setFailed(false);
    setInsisted(true);
  }

  const pickers = (
    <BarFrame>
      <DistrictBar />
    </BarFrame>
  );
  const header = (
    <Stack>
      <PageTitle title={title} />
      {listed && (
        <Stack gap="none">
          <Notice tone="warning">{t(failed ? 'map.unavailable' : 'map.unspoken')}</Notice>
          <Button
            kind="plain"
            label={t(failed ? 'map.tryAgain' : 'map.showAnyway')}
            onPress={showMap}
          />
        </Stack>
      )}
      {pickers}
    </Stack>
  );

  if (listed)
    return (
      <Screen>
        <PlaceResults header={header} />
      </Screen>
    );
  return (
    <Screen>
      <View style={styles.split}>
        {wide ? (
          <View style={styles.list}>
            <PlaceResults bbox={formatBox(viewport?.box ?? TURKEY)} header={header} />
          </View>
        ) : (
          <View style={[styles.floating, styles.passThrough]}>
            <Heading level={1} style={styles.spokenOnly}>
              {title}
            </Heading>
            <Column gap="none" style={styles.passThrough}>
              {/* Large, they would cover the map. Search has the same ones. */}
              {!largeText && pickers}
              <FilterChips />
            </Column>
          </View>
        )}
        <PlacesMap
          viewport={viewport}
          onViewChange={(shown) => setViewport(roundViewport(shown))}
          onFail={() => setFailed(true)}
        />
      </View>
    </Screen>
  );
}
