import { toTerm } from '../address/names';
import { parseAddress, type ParsedAddress } from '../address/parse';
import { districtsOfAddress } from '../address/paste';
import type { DistrictIndex } from '../districts/by-name';
import { commonDistrict } from '../districts/whereabouts';
import { unitKey } from '../place';
import { foldedWords } from '../text';
import type { Candidate, Match } from './match';
import { matchesOf, nearbyOf, questionsOf, type Question } from './questions';
import { scopesOf, widestScope, within, type Scope } from './scopes';
import { nameReader } from './typed-names';

/** Candidates that are equally good. */
type Rank = Candidate[];

/** Each costs several hundred index look-ups. */
const MOST_NAMES_TO_CORRECT = 2;

/** A shorter word is one slip away from too many others, unless a label or door pins it down. */
const SHORTEST_TYPO = 4;

const toRanks = (...entries: (Candidate | Rank)[]): Rank[] =>
  entries
    .map((entry) =>
      [entry].flat().filter(({ districts, matches }) => districts.length > 0 && matches.length > 0),
    )
    .filter((rank) => rank.length > 0);

/** Basın Sitesi and Belediye Evleri are neighbourhoods. */
const districtsLikeEstate = (index: DistrictIndex, { estate, street }: ParsedAddress) =>
  estate?.labelText && !street
    ? index.named(toTerm([...estate.words, ...foldedWords(estate.labelText)]))
    : [];

/**
 * Everything that a text may mean, best first. `likely` doubts no spelling and passes over no word beside
 * a name. `unlikely` takes the known terms that are one slip from each of the `suspects`.
 */
export function planSearch(index: DistrictIndex, text: string, chosen: Scope = [{}]) {
  const address = parseAddress(text);
  const reader = nameReader(index, address);
  const { whole, isListing } = reader;
  const [bestDistricts = [], ...namesakes] = whole.firm ? whole.groups.slice(0, 1) : whole.groups;
  const hasLabel = [address.street, address.building, address.estate].some((part) => part?.label);
  const isDistrict =
    !hasLabel && !address.block && whole.strays.length === 0 && bestDistricts.length > 0;

  const questions = questionsOf(address, reader);
  const complete = questions.filter(({ name }) => name.complete);
  const asked = complete.filter(({ relation }) => !relation);
  const scopes = new Map(
    [...new Set(questions.map(({ name }) => name.where))].map((where) => [
      where,
      scopesOf(where, chosen),
    ]),
  );

  function inEachScope(question: Question, ...choices: Match[][]): Candidate[] {
    const common = { relation: question.relation, nearby: nearbyOf(question, questions) };
    return (scopes.get(question.name.where) ?? []).flatMap((districts) =>
      choices.map((matches) => ({ matches, districts, ...common })),
    );
  }

  /** Kemal Sk. means Namık Kemal Sk. only where there is no Kemal Sk., but a bare "kemal" means both. */
  function asSpelt(question: Question): Candidate[] {
    const { name, relation } = question;
    const matches = matchesOf(question);
    const wholeFirst = name.complete && !relation && (hasLabel || name.door);
    return inEachScope(
      question,
      wholeFirst ? matches.map((match) => ({ ...match, whole: true })) : [],
      matches,
    );
  }

  /** In a village, a door needs no street. */
  const door =
    isDistrict && !address.details.some(({ guessed }) => guessed) ? address.door : undefined;
  const allOf = (districts: Scope): Candidate => ({
    matches: [{ term: '', door }],
    districts: within(chosen, districts),
  });

  function likely(): Rank[] {
    const exact = toRanks(...complete.flatMap(asSpelt)).flat();
    const begun = asked
      .filter(({ name }) => name.unfinished)
      .flatMap((each) =>
        inEachScope(each, [{ term: each.name.term, begun: true, ...each.conditions }]),
      );
    // "Örnek Sk. gü" is on its way to a building.
    if (hasLabel) return toRanks(...begun, ...exact);

    const completing = [
      [allOf(whole.completed ? whole.completions : []), ...begun.slice(0, 1)],
      ...begun.slice(1),
    ];
    if (!isDistrict) return toRanks(...exact, ...completing);
    // "Ankara" is the city before it is Ankara Cd., but "Moda" is as much a street as a neighbourhood.
    const streets = exact
      .slice(0, 1)
      .filter(({ relation }) => !relation && bestDistricts[0]?.neighbourhood);
    return toRanks(
      [allOf(bestDistricts), ...streets],
      ...exact,
      ...namesakes.map(allOf),
      ...completing,
    );
  }

  function unlikely(corrections: Map<string, string[]>): Rank[] {
    const respelt = ({ name }: Question) => corrections.get(name.term) ?? [];
    const corrected = (question: Question) =>
      inEachScope(
        question,
        respelt(question).map((term) => ({ term, ...question.conditions })),
      );
    const similar = (termsOf: typeof respelt) =>
      asked.slice(0, MOST_NAMES_TO_CORRECT).flatMap((question) => {
        const { where } = question.name;
        const matches = termsOf(question).map((term) => ({ term }));
        const both = [scopes.get(where)?.[0] ?? [], widestScope(where, chosen)];
        return both.map((districts): Candidate => ({ matches, districts, relation: 'similar' }));
      });
    return toRanks(
      ...asked.flatMap(corrected).map((candidate) => ({ corrected: true, ...candidate })),
      ...questions.filter(({ name }) => !name.complete).flatMap(asSpelt),
      allOf(within(widestScope(whole, chosen), districtsLikeEstate(index, address))),
      allOf(isListing && !hasLabel ? bestDistricts : []),
      ...similar(({ name }) => [name.term]),
      ...similar(respelt),
    );
  }

  const suspects = asked
    .map(({ name }) => name)
    .filter(
      ({ term, door }) =>
        (hasLabel || door !== undefined || term.length >= SHORTEST_TYPO) && !/\d$/.test(term),
    );
  const isPlaced = hasLabel || isDistrict || isListing || whole.firm;
  const named = isPlaced ? districtsOfAddress(index, address, whole) : [];
  return {
    likely: likely(),
    suspects: [...new Set(suspects.map(({ term }) => term))].slice(0, MOST_NAMES_TO_CORRECT),
    unlikely,
    door: asked.find(({ name }) => name.door)?.name.door,
    flat: unitKey(address.unit),
    /** The text is a district's name and no more. */
    isDistrict,
    /** Those that it names, then their lesser namesakes, then those that it begins to name. */
    districts: [named, ...namesakes, isDistrict && whole.firm ? [] : whole.completions],
    /** As much as is certain. */
    district: commonDistrict(within(chosen, named.length > 0 ? named : [{}])),
  };
}

export type SearchPlan = ReturnType<typeof planSearch>;
