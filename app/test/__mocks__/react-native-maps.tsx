import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** A square map. Like Apple's, it reports no change for its first region. A test pans by `onPan`. */
export default function MapView({
  ref,
  initialRegion,
  onMapReady,
  onRegionChangeComplete,
  ...props
}) {
  const [first] = useState(initialRegion);
  const [region, setRegion] = useState(first);
  const corner = (side) => ({
    latitude: region.latitude + (side * region.longitudeDelta * 0.75) / 2,
    longitude: region.longitude + (side * region.longitudeDelta) / 2,
  });
  useImperativeHandle(ref, () => ({
    animateToRegion: setRegion,
    getMapBoundaries: async () => ({ southWest: corner(-1), northEast: corner(1) }),
  }));
  const report = useEffectEvent((shown) =>
    shown === first ? onMapReady() : onRegionChangeComplete(shown),
  );
  useEffect(() => void report(region), [region]);
  return <View {...props} region={region} onPan={setRegion} />;
}

export function Marker(props) {
  return <View accessible role="button" {...props} />;
}
