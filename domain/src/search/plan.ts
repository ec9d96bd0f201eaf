import { blockKey, entranceKey, initialsOf, toTerm, type NameKind } from '../address/names';
import { parseAddress, type AddressPart, type ParsedAddress } from '../address/parse';
import { districtsOfAddress } from '../address/paste';
import type { NameLabel } from '../address/words';
import type { DistrictIndex } from '../districts/by-name';
import { commonDistrict } from '../districts/whereabouts';
import { unitKey } from '../place';
import { foldedWords } from '../text';
import type { Candidate, Match, Relation } from './match';
import { scopesOf, widestScope, within, type Scope } from './scopes';
import { nameReader, type TypedName } from './typed-names';

const STREETS: NameKind[] = ['sokak', 'cadde', 'bulvar', 'cikmaz', 'road'];
const ALL_KINDS: NameKind[] = [...STREETS, 'building', 'estate', 'other'];

/** The stored names that a typed label may mean. Signs and maps disagree on cadde and bulvar. */
const KINDS: Partial<Record<NameLabel, NameKind[]>> = {
  sokak: ['sokak', 'cikmaz', 'road'],
  cikmaz: ['cikmaz', 'road'],
  cadde: ['cadde', 'bulvar', 'road'],
  bulvar: ['cadde', 'bulvar', 'road'],
  street: STREETS,
  road: STREETS,
  building: ['building', 'other'],
  estate: ['estate', 'other'],
};

/** A typed name, and what else a place must have for it to be an item, or to be near. */
interface Question {
  name: TypedName;
  conditions: Omit<Match, 'term'>;
  relation?: Relation;
}

type Reader = ReturnType<typeof nameReader>;

/** From the most exact that the address allows down to its street. */
function questionsOf(address: ParsedAddress, reader: Reader): Question[] {
  const { door, phase: likelyPhase } = address;
  const [street, building, estate] = [address.street, address.building, address.estate].map(
    (part) => (part?.label ? part : undefined),
  );
  const block = blockKey(address) || undefined;
  const atDoor = {
    likelyPhase,
    likelyBlock: block,
    likelyEntrance: entranceKey(address) || undefined,
  };
  const named = building ?? estate;
  const names = new Map(
    [street, building, estate].map((part) => [part, part ? reader.labelledNames(part) : []]),
  );
  const ask = (
    part: AddressPart | undefined,
    conditions: Question['conditions'],
    relation?: Relation,
  ) =>
    (names.get(part) ?? []).map((name) => ({
      name,
      relation,
      conditions: { kinds: part?.label && KINDS[part.label], ...conditions },
    }));

  const word = (street ?? (building && estate))?.words.at(-1);
  // Within a county, a building that was stored without its street is still the one meant.
  const beside = reader.whole.groups[0]?.[0]?.county ? { likelyBeside: word } : { beside: word };
  const loose = named || (street && door) ? [] : reader.looseNames();
  const askLoose = (name: TypedName): Question => ({
    name,
    conditions: name.door ? { door: name.door, ...atDoor } : { block, likelyPhase, beside: word },
  });

  return [
    ...(door ? ask(street, { door, ...atDoor }) : []),
    ...ask(named, { block, likelyPhase, likelyDoor: door, ...beside }),
    ...loose.map(askLoose),
    ...(door || named ? [] : ask(street, { block })),
    ...(door && (block ?? likelyPhase) ? ask(street, { door }, 'estate') : []),
    ...ask(estate ?? (block ? building : undefined), {}, 'estate'),
    ...((door ?? named ?? block) ? ask(street, {}, 'street') : []),
    ...loose.flatMap((name): Question[] => {
      if (name.door) return [{ name, conditions: { kinds: STREETS }, relation: 'street' }];
      return block
        ? [{ name, conditions: { kinds: ['estate', 'building'] }, relation: 'estate' }]
        : [];
    }),
  ];
}

/** A name with unexplained words beside it must be all of a stored one: Namık Kemal is not Mustafa Kemal. */
function matchesOf({ name, conditions }: Question): Match[] {
  const initials = initialsOf(name.words);
  const match = { term: name.term, whole: !name.complete, ...conditions };
  return initials && name.complete ? [match, { ...match, term: initials, whole: true }] : [match];
}

/** Each costs several hundred index look-ups. */
const MOST_NAMES_TO_CORRECT = 2;

/**
 * Everything that a text may mean, best first. `likely` needs no spelling to be doubted; `unlikely`
 * takes the known terms that are one slip from each of the `suspects`.
 */
export function planSearch(index: DistrictIndex, text: string, chosen: Scope = [{}]) {
  const address = parseAddress(text);
  const reader = nameReader(index, address);
  const { whole, isListing } = reader;
  const questions = questionsOf(address, reader);
  const scopes = new Map(questions.map(({ name }) => [name, scopesOf(name.where, chosen)]));
  const complete = questions.filter(({ name }) => name.complete);
  const asked = complete.filter(({ relation }) => !relation);
  const labelled = [address.street, address.building, address.estate].find((part) => part?.label);

  function nearbyOf({
    name,
    conditions: { kinds = ALL_KINDS },
    relation,
  }: Question): Candidate['nearby'] {
    const streets =
      relation === 'street' ? [] : questions.filter((each) => each.relation === 'street');
    const otherKinds = ALL_KINDS.filter((kind) => !kinds.includes(kind));
    return [
      ...streets.map((each) => ({ matches: matchesOf(each), relation: each.relation })),
      ...(otherKinds.length > 0
        ? [{ matches: [{ term: name.term, kinds: otherKinds }], relation: 'similar' as const }]
        : []),
    ];
  }

  function candidatesOf(
    question: Question,
    matches = matchesOf(question),
    corrected = false,
  ): Candidate[] {
    const common = { matches, corrected, relation: question.relation, nearby: nearbyOf(question) };
    return matches.length > 0
      ? (scopes.get(question.name) ?? []).map((districts) => ({ districts, ...common }))
      : [];
  }

  const allOf = (districts: Scope = []): Candidate => ({
    matches: [
      {
        term: '',
        door:
          whole.strays.length === 0 && !address.details.some(({ guessed }) => guessed)
            ? address.door
            : undefined,
      },
    ],
    districts: within(chosen, districts),
  });
  const exact = complete.flatMap((each) => candidatesOf(each));
  const begun = asked
    .filter(({ name }) => name.unfinished)
    .flatMap((each) =>
      candidatesOf(each, [{ term: each.name.term, begun: true, ...each.conditions }]),
    );
  const isDistrict =
    !labelled && !address.block && whole.strays.length === 0 && whole.groups.length > 0;
  const district = isDistrict ? [allOf(whole.groups[0])] : [];
  // "Ankara" is the city before it is Ankara Cd., but "Moda" is as much a street as a neighbourhood.
  const namesakes =
    isDistrict && whole.groups[0]?.[0]?.neighbourhood
      ? exact.slice(0, 1).filter(({ relation }) => !relation)
      : [];
  const completing = !labelled && whole.completed ? [allOf(whole.completions)] : [];
  const alone = (candidates: Candidate[]) => candidates.map((each) => [each]);
  const usable = (ranks: Candidate[][]) =>
    ranks
      .map((rank) => rank.filter(({ districts }) => districts.length > 0))
      .filter((rank) => rank.length > 0);

  const suspects = [
    ...new Set(
      asked
        .filter(({ name }) => labelled ?? name.door ?? name.term.length > 3)
        .map(({ name }) => name.term),
    ),
  ]
    .filter((term) => !/[a-z]\d+$/.test(term))
    .slice(0, MOST_NAMES_TO_CORRECT);

  function unlikely(corrections: Map<string, string[]>): Candidate[][] {
    const termsFor = ({ name }: Question) => corrections.get(name.term) ?? [];
    const similar = (question: Question, terms: string[]): Candidate[] =>
      [scopes.get(question.name)?.[0] ?? [], widestScope(question.name.where, chosen)].map(
        (districts) => ({
          districts: terms.length > 0 ? districts : [],
          matches: terms.map((term) => ({ term })),
          relation: 'similar',
        }),
      );
    const likeliest = asked.slice(0, MOST_NAMES_TO_CORRECT);
    // Basın Sitesi and Belediye Evleri are neighbourhoods.
    const asDistrict =
      address.estate?.label &&
      !address.street &&
      index.named(
        toTerm([...address.estate.words, ...foldedWords(address.estate.labelText ?? '')]),
      );
    return usable(
      alone([
        ...asked.flatMap((each) =>
          candidatesOf(
            each,
            termsFor(each).map((term) => ({ term, ...each.conditions })),
            true,
          ),
        ),
        ...questions.filter(({ name }) => !name.complete).flatMap((each) => candidatesOf(each)),
        allOf(asDistrict ? within(widestScope(whole, chosen), asDistrict) : []),
        allOf(isListing && !labelled ? whole.groups[0] : []),
        ...likeliest.flatMap((each) => similar(each, [each.name.term])),
        ...likeliest.flatMap((each) => similar(each, termsFor(each))),
      ]),
    );
  }

  const isSure = isDistrict || isListing || whole.firm;
  const named = labelled || isSure ? districtsOfAddress(index, address, whole) : [];
  return {
    /** The candidates of one rank are equally good. */
    likely: usable([
      [...district, ...namesakes],
      ...alone(labelled ? begun : []),
      ...alone(exact),
      ...alone(isDistrict && !whole.firm ? whole.groups.slice(1).map(allOf) : []),
      ...(labelled ? [] : [[...completing, ...begun.slice(0, 1)], ...alone(begun.slice(1))]),
    ]),
    suspects,
    unlikely,
    flat: unitKey(address.unit),
    door: asked[0]?.name.door ?? address.door,
    /** The districts that the text names, then their lesser namesakes, then those that it begins to name. */
    districts: [
      named,
      ...(whole.firm ? [] : whole.groups.slice(1)),
      isDistrict && whole.firm ? [] : whole.completions,
    ],
    isDistrict,
    district: commonDistrict(within(chosen, named.length > 0 ? named : [{}])),
  };
}

export type SearchPlan = ReturnType<typeof planSearch>;
