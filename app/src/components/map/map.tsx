import { lazy, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapCanvasProps } from '../../platform/map/types';
import { useColors, useIsDark } from '../../ui/theme';
import { DARK, LIGHT } from '../../ui/tokens';
import { StreetControls } from './street-controls';
import { useStreets } from './use-streets';

const MapCanvas = lazy(() => import('../../platform/map/map-canvas'));

interface Props extends Omit<MapCanvasProps, 'styleUrl' | 'onStreetsFail' | 'colors' | 'onFail'> {
  style: StyleProp<ViewStyle>;
  onFail?: () => void;
}

/** A map, loaded when first shown. One that cannot load takes no room. */
export function Map({ style, onFail, ...props }: Props) {
  const colors = useIsDark() ? DARK : LIGHT;
  const { sunken } = useColors();
  const streets = useStreets();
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
          <MapCanvas
            {...props}
            styleUrl={streets.styleUrl}
            onStreetsFail={streets.fail}
            colors={colors}
            onFail={fail}
          />
          <StreetControls {...streets} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}
