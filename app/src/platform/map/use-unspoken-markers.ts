import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Whether a screen reader is on that cannot name the markers: Android draws them as bitmaps. */
export function useUnspokenMarkers(): boolean {
  const [unspoken, setUnspoken] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setUnspoken);
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setUnspoken);
    return () => changes.remove();
  }, []);
  return unspoken;
}
