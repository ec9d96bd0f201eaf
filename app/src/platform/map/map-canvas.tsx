import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';
import { SECOND } from '@rental/domain';
import { toGoogleCamera, toRegion, zoomShowing } from './native-camera';
import type { Camera, MapCanvasProps } from './types';

const IS_GOOGLE = Platform.OS === 'android';

/** Android crashes when a map mounts without Google's key. */
const canShowMap = () => !IS_GOOGLE || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

/** A map that cannot start, as on a phone without Google's services, reports no error. */
const PATIENCE = 10 * SECOND;

const MIDDLE = { x: 0.5, y: 0.5 };

const toPoint = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

export default function MapCanvas(props: MapCanvasProps) {
  const { label, camera, markers, still, colors, onPress, onViewChange, onFail } = props;
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const [ready, setReady] = useState(false);
  const available = canShowMap();
  // Behind another screen, a map does not even try to start.
  const awaited = useIsFocused() && !ready;
  const giveUp = useEffectEvent(onFail);
  const moveTo = useEffectEvent((to: Camera) => {
    if (IS_GOOGLE) map.current?.animateCamera(toGoogleCamera(to, size));
    else map.current?.animateToRegion(toRegion(to, size));
  });

  useEffect(() => {
    if (!awaited) return;
    const timer = setTimeout(() => giveUp(), available ? PATIENCE : 0);
    return () => clearTimeout(timer);
  }, [awaited, available]);
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  async function reportView() {
    // A map that is closing gives no answer.
    const corners = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!corners) return;
    const { latitude: south, longitude: west } = corners.southWest;
    const { latitude: north, longitude: east } = corners.northEast;
    const zoom = zoomShowing(east - west, size.width);
    if (east > west) onViewChange?.({ box: { west, south, east, north }, zoom });
  }

  if (!available) return null;
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={IS_GOOGLE ? toGoogleCamera(camera, size) : undefined}
      initialRegion={IS_GOOGLE ? undefined : toRegion(camera, size)}
      liteMode={still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize(layout)
      }
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
      // On Google's map, a tap on a shop's name is not a press.
      onPoiClick={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
      onMapReady={() => {
        setReady(true);
        // Apple's map reports no change for the region that it starts with.
        void reportView();
      }}
      onRegionChangeComplete={() => void reportView()}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={MIDDLE}
          draggable={marker.onMove !== undefined}
          onDragEnd={({ nativeEvent }) => marker.onMove?.(toPoint(nativeEvent.coordinate))}
          onPress={marker.onPress}
        >
          {/* Android shows a snapshot of a marker, which it retakes when the child is replaced. */}
          <View
            key={[marker.label, marker.selected, colors.surface].join()}
            collapsable={false}
            // A label on the marker itself never reaches the screen.
            accessible
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            aria-selected={marker.selected}
            onAccessibilityTap={marker.onPress}
          >
            {marker.view}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
