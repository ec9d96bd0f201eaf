import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { forStyles } from '../platform/palettes';
import { DARK, LIGHT, WIDE_FROM, type Color, type Colors } from './tokens';

const PALETTES = forStyles({ light: LIGHT, dark: DARK });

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

const isDark = () => dark;

export const useIsDark = (): boolean => useSyncExternalStore(subscribe, isDark, isDark);

/** For styles and drawings. On the web these are CSS variables, which a canvas cannot read. */
export const useColors = (): Colors => (useIsDark() ? PALETTES.dark : PALETTES.light);

/** Within it, text and icons take the colours that show on the teal header. */
export const OnTeal = createContext(false);

const ON_TEAL: Partial<Record<Color, Color>> = {
  text: 'onHeader',
  accent: 'onHeader',
  muted: 'onHeaderMuted',
  warning: 'lamp',
};

export const useInk = (color: Color): string =>
  useColors()[(use(OnTeal) && ON_TEAL[color]) || color];

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

const ROOMY_PHONE = 380;

export const useIsNarrow = (): boolean => useWindowDimensions().width < ROOMY_PHONE;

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
  const lightSheet = StyleSheet.create(build(PALETTES.light));
  const darkSheet = StyleSheet.create(build(PALETTES.dark));
  return function useStyles(): Styles {
    return useIsDark() ? darkSheet : lightSheet;
  };
}
