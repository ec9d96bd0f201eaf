import type { Currency } from './amount';
import { PLACE_TYPES, type PlaceType } from './place';

export interface Fact {
  /** The kinds of place whose tenants are asked. */
  types: readonly PlaceType[];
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
}

const HOMES = ['home'] as const;
const PREMISES = ['business', 'office'] as const;
const YES_OR_NO = { answers: ['yes', 'no'], headline: 'yes' } as const;

/** The quick facts. This drives the form, validation, display and summaries. */
export const FACTS = {
  dues: { types: PLACE_TYPES },
  firstRent: { types: PLACE_TYPES, likeRent: true, atStart: true },
  deposit: { types: PLACE_TYPES, answers: ['all', 'part', 'none'], headline: 'all' },
  repairs: { types: PLACE_TYPES, ...YES_OR_NO },
  pressure: { types: PLACE_TYPES, ...YES_OR_NO, problem: true },
  damp: { types: PLACE_TYPES, ...YES_OR_NO, problem: true },
  noise: { types: ['home', 'office'], ...YES_OR_NO, problem: true },
  pests: { types: ['home', 'business'], ...YES_OR_NO, problem: true },
  heating: { types: HOMES, answers: ['combi', 'central', 'stove', 'electric'] },
  withholding: { types: PREMISES, answers: ['net', 'gross'] },
  keyMoney: { types: PREMISES, ...YES_OR_NO, problem: true },
  footTraffic: { types: ['business'], answers: ['busy', 'moderate', 'quiet'] },
  parking: { types: PREMISES, ...YES_OR_NO },
  rentAgain: { types: PLACE_TYPES, ...YES_OR_NO },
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
