import { createContext, use, useSyncExternalStore } from 'react';
import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { LAYOUTS } from '@rental/domain';
import { forStyles } from '../platform/palettes';
import { DARK, LIGHT, type Color, type Colors } from './tokens';

const PALETTES = forStyles({ light: LIGHT, dark: DARK });

// One store for the whole app: every piece of text asks for the colours, and every column for the
// width. Only a changed answer renders anything again, which a phone's keyboard does not cause.
const listeners = new Set<() => void>();
const notify = () => listeners.forEach((listener) => listener());
let dark = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({ colorScheme }) => {
  dark = colorScheme === 'dark';
  notify();
});
Dimensions.addEventListener('change', notify);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const useDevice = (ask: () => boolean) => useSyncExternalStore(subscribe, ask, ask);

const isDark = () => dark;
export const useIsDark = () => useDevice(isDark);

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

export const useInkName = (color: Color): Color => (use(OnTeal) && ON_TEAL[color]) || color;

export const useInk = (color: Color): string => useColors()[useInkName(color)];

const isWide = () => Dimensions.get('window').width >= LAYOUTS.wide;
export const useIsWide = () => useDevice(isWide);

/** A browser tells no text size: its zoom makes the window narrower instead. */
function hasLargeText() {
  const { fontScale, width } = Dimensions.get('window');
  return fontScale >= 1.5 || width < LAYOUTS.phone;
}
export const useHasLargeText = () => useDevice(hasLargeText);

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
