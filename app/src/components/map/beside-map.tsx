import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { themed } from '../../ui/theme';
import { useIsHydrated } from '../../platform/use-is-hydrated';
import type { PlacesMapProps } from './places-map';

const PlacesMap = lazy(async () => ({ default: (await import('./places-map')).PlacesMap }));

const useStyles = themed((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: 600 },
  map: { flex: 1, backgroundColor: colors.sunken },
}));

/** The map of places, with a list beside it if there is one. */
export function BesideMap({ children, ...map }: PlacesMapProps & { children: ReactNode }) {
  const styles = useStyles();
  const hydrated = useIsHydrated();
  return (
    <View style={styles.split}>
      {children ? <View style={styles.list}>{children}</View> : null}
      <View style={styles.map}>
        <ErrorBoundary fallback={null} onError={map.onFail}>
          {hydrated && (
            <Suspense>
              <PlacesMap {...map} />
            </Suspense>
          )}
        </ErrorBoundary>
      </View>
    </View>
  );
}
