import { factOf, type FactName, type PlaceType } from '@rental/domain';

export const USUAL_QUESTIONS = {
  home: ['mould', 'water', 'sound', 'dues', 'age', 'gas', 'deed', 'depositWritten'],
  premises: ['use', 'permit', 'tax', 'dues', 'power', 'sign', 'deed', 'depositWritten'],
} as const;

/** Each of these facts has a question for when it went badly. */
const PROBLEMS = [
  'damp',
  'noise',
  'pests',
  'liftTrouble',
  'urbanRenewal',
  'deposit',
  'repairs',
  'pressure',
  'riseAboveCeiling',
  'keyMoney',
  'parking',
  'flue',
  'licence',
] as const satisfies FactName[];

const MOST_PROBLEMS = 4;

export type ChecklistKind = keyof typeof USUAL_QUESTIONS;
export type Question = (typeof USUAL_QUESTIONS)[ChecklistKind][number] | (typeof PROBLEMS)[number];

export const kindOf = (type: PlaceType): ChecklistKind => (type === 'home' ? 'home' : 'premises');

/** For the first few of some problems that this type of place can have. */
export const questionsAbout = (problems: FactName[], type: PlaceType) =>
  [...new Set(problems)]
    .flatMap((fact) => PROBLEMS.filter((each) => each === fact))
    .filter((fact) => factOf(fact).types.includes(type))
    .slice(0, MOST_PROBLEMS);
