import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { DARK, LIGHT, WIDE_FROM, type Colors } from './tokens';

// One listener for the whole app: every piece of text asks for the colours.
const listeners = new Set<() => void>();
let dark = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({ colorScheme }) => {
  dark = colorScheme === 'dark';
  for (const listener of listeners) listener();
});

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useIsDark = (): boolean => useSyncExternalStore(subscribe, () => dark);

export const useColors = (): Colors => (useIsDark() ? DARK : LIGHT);

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

const NARROWEST_PHONE = 280;

/** A browser tells no text size: its zoom makes the window narrower instead. */
export function useHasLargeText(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return fontScale >= 1.5 || width < NARROWEST_PHONE;
}

/** Builds a style sheet for each theme, and gives the hook that picks the current one. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets = { light: StyleSheet.create(build(LIGHT)), dark: StyleSheet.create(build(DARK)) };
  return function useStyles(): Styles {
    return useIsDark() ? sheets.dark : sheets.light;
  };
}
