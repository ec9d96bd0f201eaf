import type { MapItem } from './map-items';

const HEADINGS: Record<MapItem['is'], string> = {
  county: 'Counties',
  neighbourhood: 'Neighbourhoods',
  road: 'Roads',
  'house number': 'House numbers',
};

const REASONS = {
  unlisted: 'not on the District list under that name',
  elsewhere: 'with a name that the District list has only somewhere else',
  uncertain:
    'with a listed name, but in no certain county (add the county boundaries, admin_level 6, to the file)',
  incomplete: 'without a usable street name or number',
  outside: 'outside the loaded boundaries',
};

export type Reason = keyof typeof REASONS;

export const MOST_EXAMPLES = 20;

interface LeftOut {
  why: Reason;
  count: number;
  /** The first few names. */
  examples: string[];
}

export interface Outcome {
  what: MapItem['is'];
  total: number;
  leftOut: LeftOut[];
}

function linesOf({ what, total, leftOut }: Outcome) {
  const loaded = leftOut.reduce((rest, { count }) => rest - count, total);
  const reasons = leftOut.map(({ why, count, examples }) => {
    const names = examples.length > 0 ? `, such as: ${examples.join('; ')}` : '';
    return `  ${count} ${REASONS[why]}${names}`;
  });
  return [`${HEADINGS[what]}: ${loaded} of ${total} loaded`, ...reasons];
}

export const describeOutcomes = (outcomes: Outcome[]) => outcomes.flatMap(linesOf).join('\n');
