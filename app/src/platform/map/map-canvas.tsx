import Constants from 'expo-constants';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';
import type { Camera, MapCanvasProps } from './types';

/** Android crashes when a map mounts without Google's key. */
const canShowMap = () =>
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;
const MIDDLE = { x: 0.5, y: 0.5 };

const toPoint = ({ latitude, longitude }: LatLng) => ({ lat: latitude, lon: longitude });

function toRegion({ lat, lon, zoom }: Camera, width: number): Region {
  const longitudeDelta = (width * DEGREES_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  // The map shows all of a region, so a flat one lets its width decide the zoom.
  return { latitude: lat, longitude: lon, longitudeDelta, latitudeDelta: longitudeDelta / 4 };
}

const toView = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, width: number) => ({
  zoom: Math.log2((width * DEGREES_PER_POINT_AT_ZOOM_0) / longitudeDelta),
  box: {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  },
});

export default function MapCanvas({
  label,
  camera,
  markers,
  still,
  onPress,
  onViewChange,
  onFail,
}: MapCanvasProps) {
  const map = useRef<MapView>(null);
  const { width } = useWindowDimensions();
  const available = canShowMap();

  useEffect(() => {
    if (!available) onFail();
  }, [available, onFail]);
  useEffect(() => {
    map.current?.animateToRegion(toRegion(camera, width));
  }, [camera, width]);

  if (!available) return null;
  return (
    <MapView
      ref={map}
      aria-label={label}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, width)}
      liteMode={still}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(toPoint(nativeEvent.coordinate));
      }}
      onRegionChangeComplete={(region) => onViewChange?.(toView(region, width))}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          aria-label={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lon }}
          anchor={MIDDLE}
          draggable={marker.onMove !== undefined}
          onDragEnd={({ nativeEvent }) => marker.onMove?.(toPoint(nativeEvent.coordinate))}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
