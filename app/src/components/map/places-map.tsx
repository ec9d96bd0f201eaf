import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roundViewport, ZOOM_FOR, type Marker, type Point, type Viewport } from '@rental/domain';
import { Map } from './map';
import { useAction } from '../actions/use-action';
import { filters } from '../../data/filters';
import type { MapMarker } from '../../platform/map/types';
import { Row, Stack } from '../../ui/layout';
import { SPACE } from '../../ui/tokens';
import { isPointedAt } from '../places/pointed-place';
import { MapButton, MapFailure, MapNote } from './map-controls';
import { describeMarker, MarkerView, YouAreHere } from './marker-view';
import { Preview, SpotSheet } from './preview';
import { useCamera } from './use-camera';
import { useLocateMe } from './use-locate-me';
import { cameraInto, useMarkers } from './use-markers';

export interface PlacesMapProps {
  /** Places that a search found. The map moves to show them. */
  found?: Point[];
  onViewChange?: (viewport: Viewport) => void;
  onFail: () => void;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // High enough to leave the map maker's credit in view.
  corner: {
    position: 'absolute',
    right: 0,
    bottom: SPACE.xxl,
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: SPACE.s,
    pointerEvents: 'box-none',
  },
  buttons: { alignSelf: 'flex-end' },
});

export const PlacesMap = observer(function PlacesMap({
  found,
  onViewChange,
  onFail,
}: PlacesMapProps) {
  const { t } = useTranslation();
  const { district, type, rooms, minRating, narrowed } = filters;
  const { camera, moveTo, showDistrict } = useCamera(district, found);
  const [viewport, setViewport] = useState<Viewport>();
  const me = useLocateMe({
    onFound: (position) => moveTo({ ...position, zoom: ZOOM_FOR.neighbourhood }),
    onDenied: showDistrict,
  });
  const inView = useMarkers(viewport, { type, rooms, minRating });
  const [chosen, setChosen] = useState<Marker>();
  const close = () => setChosen(undefined);
  // A preview goes when its pin does.
  const previewed = inView.markers.find((each) => 'id' in each && each.key === chosen?.key)?.key;

  function follow(shown: Viewport) {
    const rounded = roundViewport(shown);
    setViewport(rounded);
    onViewChange?.(rounded);
  }

  const press = useAction(async (marker: Marker) => {
    const closer = 'bbox' in marker ? await cameraInto(marker, { type, rooms, minRating }) : null;
    setChosen(closer ? undefined : marker);
    if (closer) moveTo(closer);
  });

  const markers = inView.markers.map((marker): MapMarker => {
    const { key, lat, lon } = marker;
    const selected = key === previewed || isPointedAt(key);
    const view = <MarkerView marker={marker} selected={selected} />;
    return {
      key,
      lat,
      lon,
      selected,
      view,
      label: describeMarker(marker),
      onPress: () => press.run(marker),
    };
  });
  if (me.position)
    markers.unshift({ ...me.position, key: 'me', label: t('map.you'), view: <YouAreHere /> });

  return (
    <Stack fill gap="none">
      {camera && (
        <Map
          label={t('map.label')}
          camera={camera}
          markers={markers}
          onPress={close}
          onViewChange={follow}
          onFail={onFail}
          style={styles.map}
        />
      )}
      <Stack gap="s" style={styles.corner}>
        <Row style={styles.buttons}>
          {previewed && <MapButton label={t('map.closePreview')} icon={X} onPress={close} />}
          {me.offered && (
            <MapButton label={t('map.locate')} icon={LocateFixed} busy={me.busy} onPress={me.run} />
          )}
        </Row>
        {inView.error && <MapFailure error={inView.error} refetch={inView.refetch} />}
        {inView.none && <MapNote>{t(narrowed ? 'map.emptyFiltered' : 'map.empty')}</MapNote>}
        {previewed && <Preview id={previewed} />}
      </Stack>
      {chosen && 'bbox' in chosen && <SpotSheet cluster={chosen} onClose={close} />}
    </Stack>
  );
});
