import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';

const IS_GOOGLE = Platform.OS === 'android';
const layout = { x: 0, y: 0, width: 750, height: 750 };

/** Without Google's services a map never becomes ready, and says nothing. */
export const mapEngine = { starts: true };

/** Apple's map ignores a camera's zoom. */
function fromCamera({ center, zoom }) {
  return { ...center, longitudeDelta: (layout.width * 360) / 256 / 2 ** (IS_GOOGLE ? zoom : 3) };
}

/** Google's map crashes like this on some phones. */
function fromRegion(region) {
  if (IS_GOOGLE) throw new Error("Map size can't be 0");
  return region;
}

/** A square map. Like Apple's, it reports no change for its first region. A test pans by `onPan`. */
export default function MapView({
  ref,
  initialCamera,
  initialRegion,
  onLayout,
  onMapReady,
  onRegionChangeComplete,
  children,
  ...props
}) {
  const [first] = useState(initialRegion ? fromRegion(initialRegion) : fromCamera(initialCamera));
  const [region, setRegion] = useState(first);
  const corner = (side) => ({
    latitude: region.latitude + (side * region.longitudeDelta * 0.75) / 2,
    longitude: region.longitude + (side * region.longitudeDelta) / 2,
  });
  useImperativeHandle(ref, () => ({
    animateCamera: (camera) => setRegion(fromCamera(camera)),
    animateToRegion: (wanted) => setRegion(fromRegion(wanted)),
    getMapBoundaries: async () => ({ southWest: corner(-1), northEast: corner(1) }),
  }));
  const report = useEffectEvent((shown) => {
    if (shown !== first) return onRegionChangeComplete(shown);
    onLayout({ nativeEvent: { layout } });
    if (mapEngine.starts) onMapReady();
  });
  useEffect(() => void report(region), [region]);
  return (
    <View {...props} region={region} onPan={setRegion}>
      {mapEngine.starts && children}
    </View>
  );
}

/** Like the real one, it passes no label on. Tests know a marker by the view inside it. */
export function Marker({ children }) {
  return <View>{children}</View>;
}

/** The props of the marker around a view. */
export const markerOf = (view) => (view.type === Marker ? view.props : markerOf(view.parent));
