import type { Currency } from './amount';
import { PLACE_TYPES, type PlaceType } from './place';

export interface Fact {
  /** The kinds of place whose tenants are asked. */
  types: readonly PlaceType[];
  /** What it tells of. Only a building's facts hold for the neighbours too. */
  about: 'building' | 'unit' | 'owner';
  /** The form folds it away, to stay short. */
  rare?: true;
  /** Its one-tap answers. A fact without any is an amount of money. */
  answers?: readonly string[];
  /** The answer that summaries count. Without one they give the commonest. */
  headline?: string;
  /** The headline answer is bad news. */
  problem?: true;
  /** An amount that is usually paid in the rent's currency rather than in lira. */
  likeRent?: true;
  /** An amount that dates from the tenancy's start rather than from its last year. */
  atStart?: true;
  /** An amount that not every tenant pays. */
  mayBeZero?: true;
}

export const ROOMS = ['1+0', '1+1', '2+1', '3+1', '4+'] as const;
export type Rooms = (typeof ROOMS)[number];

/** In square metres. */
const FLOOR_AREAS = ['under_50', '50_to_100', '100_to_250', 'over_250'] as const;

export const SIZES = [...ROOMS, ...FLOOR_AREAS] as const;
export type Size = (typeof SIZES)[number];

export const USUAL_SIZES: Record<PlaceType, Size> = {
  home: '2+1',
  business: '50_to_100',
  office: '50_to_100',
};

/** The fact that says how large each kind of place is. */
export const sizeFactOf = (type: PlaceType) => (type === 'home' ? 'rooms' : 'floorArea');

const HOMES = ['home'] as const;
const SHOPS = ['business'] as const;
const PREMISES = ['business', 'office'] as const;
const YES_OR_NO = { answers: ['yes', 'no'], headline: 'yes' } as const;
const PROBLEM = { ...YES_OR_NO, problem: true } as const;

/** The quick facts. This drives the form, validation, display and summaries. */
export const FACTS = {
  dues: { types: PLACE_TYPES, about: 'building', mayBeZero: true },
  firstRent: { types: PLACE_TYPES, about: 'unit', likeRent: true, atStart: true, rare: true },
  rooms: { types: HOMES, about: 'unit', answers: ROOMS },
  floorArea: { types: PREMISES, about: 'unit', answers: FLOOR_AREAS },
  deposit: {
    types: PLACE_TYPES,
    about: 'owner',
    answers: ['all', 'part', 'none'],
    headline: 'all',
  },
  repairs: { types: PLACE_TYPES, about: 'owner', ...YES_OR_NO },
  pressure: { types: PLACE_TYPES, about: 'owner', ...PROBLEM },
  riseAboveCeiling: { types: PLACE_TYPES, about: 'owner', ...PROBLEM },
  damp: { types: PLACE_TYPES, about: 'building', ...PROBLEM },
  noise: { types: ['home', 'office'], about: 'building', ...PROBLEM },
  pests: { types: ['home', 'business'], about: 'building', ...PROBLEM },
  liftTrouble: { types: ['home', 'office'], about: 'building', ...PROBLEM },
  heating: {
    types: HOMES,
    about: 'building',
    answers: ['combi', 'central', 'stove', 'electric'],
    rare: true,
  },
  withholding: { types: PREMISES, about: 'owner', answers: ['net', 'gross'] },
  keyMoney: { types: PREMISES, about: 'owner', ...PROBLEM },
  footTraffic: {
    types: SHOPS,
    about: 'building',
    answers: ['busy', 'moderate', 'quiet'],
    rare: true,
  },
  parking: { types: PREMISES, about: 'building', ...YES_OR_NO, rare: true },
  flue: { types: SHOPS, about: 'unit', ...YES_OR_NO, rare: true },
  licence: { types: SHOPS, about: 'unit', ...YES_OR_NO, rare: true },
  // As tenants report it. It has no headline, because it must not read as a verdict on safety.
  buildingAge: {
    types: PLACE_TYPES,
    about: 'building',
    answers: ['before_2000', '2000_to_2018', 'after_2018'],
    rare: true,
  },
  urbanRenewal: { types: PLACE_TYPES, about: 'building', ...PROBLEM, rare: true },
  rentAgain: { types: PLACE_TYPES, about: 'unit', ...YES_OR_NO },
} as const satisfies Record<string, Fact>;

export type FactName = keyof typeof FACTS;
export const FACT_NAMES = Object.keys(FACTS) as FactName[];

/** The facts that have a headline answer. */
export type CountedFact = {
  [Name in FactName]: (typeof FACTS)[Name] extends { headline: string } ? Name : never;
}[FactName];

export interface Money {
  amount: number;
  currency: Currency;
}

export type Facts = {
  -readonly [Name in FactName]?: (typeof FACTS)[Name] extends { answers: readonly (infer Answer)[] }
    ? Answer
    : Money;
};
export type FactAnswer = Extract<Facts[FactName], string>;

export const factOf = (name: FactName): Fact => FACTS[name];

export const factsFor = (type: PlaceType): FactName[] =>
  FACT_NAMES.filter((name) => factOf(name).types.includes(type));

export const AMOUNT_FACTS = FACT_NAMES.filter((name) => !factOf(name).answers);
