import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Dimensions, Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import { degreesPerPoint } from '@rental/domain';
import type { Camera, MapCanvasProps } from './types';

/** Android crashes when a map mounts without Google's key. */
const canShowMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const MIDDLE = { x: 0.5, y: 0.5 };

const toPoint = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

function toRegion(camera: Camera, width: number): Region {
  if ('west' in camera) {
    const { west, south, east, north } = camera;
    const middle = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
    return { ...middle, latitudeDelta: north - south, longitudeDelta: east - west };
  }
  const longitudeDelta = width * degreesPerPoint(camera.zoom);
  // The map shows all of a region, so a flat one lets its width decide the zoom.
  const latitudeDelta = longitudeDelta / 8;
  return { latitude: camera.lat, longitude: camera.lon, latitudeDelta, longitudeDelta };
}

export default function MapCanvas(props: MapCanvasProps) {
  const { label, camera, markers, still, colors, onPress, onViewChange, onFail } = props;
  const map = useRef<MapView>(null);
  const [width, setWidth] = useState(Dimensions.get('window').width);
  const [ready, setReady] = useState(false);
  const available = canShowMap();
  const moveTo = useEffectEvent((to: Camera) => map.current?.animateToRegion(toRegion(to, width)));

  useEffect(() => {
    if (!available) onFail();
  }, [available, onFail]);
  useEffect(() => {
    if (ready) moveTo(camera);
  }, [ready, camera]);

  async function reportView() {
    // A map that is closing gives no answer.
    const corners = await map.current?.getMapBoundaries().catch(() => undefined);
    if (!corners) return;
    const { latitude: south, longitude: west } = corners.southWest;
    const { latitude: north, longitude: east } = corners.northEast;
    const zoom = Math.log2((width * degreesPerPoint(0)) / (east - west));
    if (east > west) onViewChange?.({ box: { west, south, east, north }, zoom });
  }

  if (!available) return null;
  return (
    <MapView
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, width)}
      liteMode={still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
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
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={MIDDLE}
          draggable={marker.onMove !== undefined}
          onDragEnd={({ nativeEvent }) => marker.onMove?.(toPoint(nativeEvent.coordinate))}
          onPress={marker.onPress}
        >
          {/* Android shows a snapshot of a marker, which it retakes when the child is replaced. */}
          <View key={[marker.label, marker.selected, colors.surface].join()} collapsable={false}>
            {marker.view}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
