import { LIGHT, RATING_COLORS } from '@rental/domain';

export { LIGHT, RATING_COLORS };

export type Color = keyof typeof LIGHT;
export type Colors = Record<Color, string>;

export const DARK: Colors = {
  ...LIGHT,
  canvas: '#121415',
  surface: '#1C1F21',
  sunken: '#272B2E',
  raised: '#272B2E',
  raisedEdge: '#7D8286',
  text: '#F1EFEA',
  muted: '#ABA89F',
  divider: '#33383B',
  border: '#7D8286',
  accent: '#5FCFC4',
  onAccent: '#06211F',
  softAccent: '#153634',
  header: '#0D2F2D',
  farFacade: '#15423F',
  nearFacade: '#1D5551',
  lampEdge: '#F2B84B',
  problem: '#FFB199',
  softProblem: '#3B2119',
  praise: '#9CCBEE',
  softPraise: '#182C3F',
  danger: '#FF9C92',
  warning: '#F2C66B',
  softWarning: '#2B261B',
  water: '#10282E',
  scrim: '#000000A6',
};

export const TYPE = {
  score: { fontSize: 40, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  quote: { fontSize: 18, lineHeight: 24, fontWeight: '500', letterSpacing: -0.2 },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  fact: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const SPACE = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const RADIUS = { fact: 8, field: 14, card: 20, sheet: 24, pill: 999 } as const;
export const SHADOW = {
  card: '0 1px 2px rgba(28, 27, 25, 0.07)',
  raised: '0 3px 12px rgba(28, 27, 25, 0.16)',
} as const;
export const TOUCH_SIZE = 48;
/** With their margins: a page of one column, and a page of two. */
export const COLUMN_WIDTH = 720;
export const PAGE_WIDTH = 1152 + 2 * SPACE.l;
