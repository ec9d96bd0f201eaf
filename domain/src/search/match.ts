import type { NameKind } from '../address/names';
import type { District } from '../districts/list';

/** How a place is close to what was asked for. */
export const RELATIONS = ['building', 'estate', 'street', 'similar'] as const;
export type Relation = (typeof RELATIONS)[number];

/** A condition on `AddressTerm`s. What it leaves out may be anything. */
export interface Match {
  term: string;
  /** The term is only the start of one. */
  begun?: boolean;
  whole?: boolean;
  kinds?: NameKind[];
  door?: string;
  block?: string;
  /** A word of the street or estate that the name must stand beside. */
  beside?: string;
  /** These also match an address that does not give them. */
  likelyDoor?: string;
  likelyEntrance?: string;
  likelyPhase?: string;
  likelyBlock?: string;
  likelyBeside?: string;
}

/** One thing that a text may mean: the places in any of the districts that pass any of the matches. */
export interface Candidate {
  matches: Match[];
  districts: Partial<District>[];
  /** Set when such places are only close to what was asked for. */
  relation?: Relation;
  corrected?: boolean;
  /** What else to offer beside them, best first. */
  nearby?: Pick<Candidate, 'matches' | 'relation'>[];
}

const step = (name?: string) => (name ? `${name}|` : '');

/** Starts with the path of every district that holds it. The country's is empty. */
export const districtPath = ({ city, county, neighbourhood }: Partial<District>): string =>
  step(city) + step(county) + step(neighbourhood);

export function districtOfPath(path: string): Partial<District> {
  const [city, county, neighbourhood] = path.split('|');
  return { city, county, neighbourhood };
}
