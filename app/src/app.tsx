import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { WithOfflineBanner } from './components/loading/offline-banner';
import { sweepDeviceCache } from './data/device-cache';
import { PortsContext } from './data/ports-context';
import { queryClient } from './data/query-client';
import './i18n';
import { Navigation } from './navigation/navigation';
import { PaletteValues } from './platform/palettes';
import type { Ports } from './ports';
import { useIsWide } from './ui/theme';
import { DARK, LIGHT } from './ui/tokens';

/** The web has no metrics to start from, and without any the provider would render no page. */
const NO_NOTCH = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

export function App({ ports }: { ports: Ports }) {
  useEffect(() => void sweepDeviceCache().catch(() => undefined), []);
  return (
    <PortsContext value={ports}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_NOTCH}>
          <PaletteValues light={LIGHT} dark={DARK} />
          <StatusBar style={useIsWide() ? 'light' : 'auto'} />
          <WithOfflineBanner>
            <Navigation />
          </WithOfflineBanner>
        </SafeAreaProvider>
      </QueryClientProvider>
    </PortsContext>
  );
}
