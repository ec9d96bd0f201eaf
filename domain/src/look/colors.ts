import type { Stars } from '../rating';

export const LIGHT = {
  canvas: '#F7F5F1',
  surface: '#FFFFFF',
  sunken: '#ECE8E0',
  /** What floats above the page, and the edge that stands in for its shadow in the dark. */
  raised: '#FFFFFF',
  raisedEdge: '#FFFFFF',
  text: '#1C1B19',
  muted: '#5F5B54',
  divider: '#E2DED6',
  border: '#857F75',
  accent: '#0B6660',
  onAccent: '#FFFFFF',
  softAccent: '#DFF0ED',
  header: '#0A4F4B',
  onHeader: '#F7F5F1',
  onHeaderMuted: '#BFE0DA',
  farFacade: '#14665F',
  nearFacade: '#237B73',
  lamp: '#F2B84B',
  lampEdge: '#B87400',
  onLamp: '#1C1B19',
  problem: '#9C2F12',
  softProblem: '#FBE9E1',
  praise: '#1B5A9E',
  softPraise: '#E4EFF9',
  danger: '#B3261E',
  warning: '#7A4E00',
  softWarning: '#FCEFD0',
  water: '#C0DCE2',
  scrim: '#1C1B1999',
};

/** Rust to blue, so that nobody has to tell red from green. */
export const RATING_COLORS: Record<Stars, { fill: string; edge: string; numeral: string }> = {
  1: { fill: '#9C2F12', edge: '#C4573A', numeral: LIGHT.surface },
  2: { fill: '#E8833A', edge: '#B85F1E', numeral: LIGHT.text },
  3: { fill: '#F3DC8C', edge: '#A88A24', numeral: LIGHT.text },
  4: { fill: '#7DB9E0', edge: '#3F88B8', numeral: LIGHT.text },
  5: { fill: '#1B5A9E', edge: '#4A86C8', numeral: LIGHT.surface },
};
