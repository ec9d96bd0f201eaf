import type { Camera as GoogleCamera, Region } from 'react-native-maps';
import { degreesPerPoint } from '@rental/domain';
import type { Camera } from './types';

interface Size {
  width: number;
  height: number;
}

/** The zoom at which so many degrees of longitude fill so many points. */
export const zoomShowing = (degrees: number, points: number): number =>
  Math.log2((points * degreesPerPoint(0)) / degrees);

/** For Apple's map, which knows no zoom levels. */
export function toRegion(camera: Camera, { width }: Size): Region {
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

/** For Google's map, which crashes if it is given a region before it has measured itself. */
export function toGoogleCamera(camera: Camera, size: Size): GoogleCamera {
  const { latitudeDelta, longitudeDelta, ...center } = toRegion(camera, size);
  const stretched = latitudeDelta / Math.cos((center.latitude * Math.PI) / 180);
  const zoom =
    'zoom' in camera
      ? camera.zoom
      : Math.min(zoomShowing(longitudeDelta, size.width), zoomShowing(stretched, size.height));
  return { center, zoom, heading: 0, pitch: 0 };
}
