import type { Stars } from '@rental/domain';

export const LIGHT = {
  canvas: '#F7F5F1',
  surface: '#FFFFFF',
  sunken: '#EEEBE5',
  text: '#1C1B19',
  muted: '#5F5B54',
  divider: '#E2DED6',
  border: '#857F75',
  accent: '#0B6660',
  onAccent: '#FFFFFF',
  softAccent: '#DFF0ED',
  danger: '#B3261E',
  warning: '#7A4E00',
  softWarning: '#FCEFD0',
  star: '#B87400',
  water: '#C9E0E3',
  scrim: '#1C1B1980',
};

export type Color = keyof typeof LIGHT;
export type Colors = Record<Color, string>;

export const DARK: Colors = {
  canvas: '#121415',
  surface: '#1C1F21',
  sunken: '#272B2E',
  text: '#F1EFEA',
  muted: '#ABA89F',
  divider: '#33383B',
  border: '#7D8286',
  accent: '#5FCFC4',
  onAccent: '#06211F',
  softAccent: '#153634',
  danger: '#FF9C92',
  warning: '#F2C66B',
  softWarning: '#3A2D10',
  star: '#F2B84B',
  water: '#10282E',
  scrim: '#000000A6',
};

/** Rust to blue, so that nobody has to tell red from green. */
export const RATING_COLORS: Record<Stars, { fill: string; numeral: string }> = {
  1: { fill: '#9C2F12', numeral: LIGHT.surface },
  2: { fill: '#E8833A', numeral: LIGHT.text },
  3: { fill: '#F3DC8C', numeral: LIGHT.text },
  4: { fill: '#7DB9E0', numeral: LIGHT.text },
  5: { fill: '#1B5A9E', numeral: LIGHT.surface },
};

export const TYPE = {
  score: { fontSize: 40, lineHeight: 44, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const SPACE = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const RADIUS = { field: 10, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_SIZE = 48;
export const COLUMN_WIDTH = 720;
export const WIDE_FROM = 1024;
