import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { useApi } from '../../data/queries';
import type { MapCanvasProps, MapMarker } from '../../platform/map/types';
import { useColors, useIsDark } from '../../ui/theme';
import { DARK, LIGHT, TOUCH_SIZE } from '../../ui/tokens';

const MapCanvas = lazy(() => import('../../platform/map/map-canvas'));

interface Props extends Omit<MapCanvasProps, 'styleUrl' | 'colors' | 'onFail'> {
  style: StyleProp<ViewStyle>;
  /** Shows only the frame for now, so that the map's large engine delays nothing more urgent. */
  waits?: boolean;
  onFail?: () => void;
}

/** A map, loaded when first shown. One that cannot load takes no room. */
export function Map({ style, waits, onFail, ...props }: Props) {
  const colors = useIsDark() ? DARK : LIGHT;
  const { sunken } = useColors();
  const config = useApi('getConfig', {}, { staleTime: 'static' });
  const [failed, setFailed] = useState(false);

  function fail() {
    setFailed(true);
    onFail?.();
  }

  if (failed) return null;
  return (
    <View style={[{ overflow: 'hidden', backgroundColor: sunken }, style]}>
      <ErrorBoundary fallback={null} onError={fail}>
        <Suspense>
          {!waits && (
            <MapCanvas
              {...props}
              styleUrl={config.isPending ? undefined : (config.data?.mapStyleUrl ?? null)}
              colors={colors}
              onFail={fail}
            />
          )}
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

/** Twice as tall as it looks, so that its tip is the middle that a marker is placed by. */
function Pin() {
  const { accent, surface } = useColors();
  return (
    <Svg width={TOUCH_SIZE} height={84} viewBox="0 0 48 84">
      <Path
        d="M24 42C15 32 9 25 9 17a15 15 0 0 1 30 0c0 8-6 15-15 25z"
        fill={accent}
        stroke={surface}
        strokeWidth={2}
      />
      <Circle cx={24} cy={17} r={5} fill={surface} />
    </Svg>
  );
}

export const PIN = { key: 'pin', view: <Pin />, standing: true } satisfies Partial<MapMarker>;
