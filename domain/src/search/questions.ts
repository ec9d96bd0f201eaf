import { blockKey, entranceKey, initialsOf, type NameKind } from '../address/names';
import type { AddressPart, ParsedAddress } from '../address/parse';
import type { NameLabel } from '../address/words';
import type { Candidate, Match, Relation } from './match';
import type { NameReader, TypedName } from './typed-names';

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
export interface Question {
  name: TypedName;
  conditions: Omit<Match, 'term'>;
  relation?: Relation;
}

/** From the most exact that the address allows down to its street. */
export function questionsOf(address: ParsedAddress, reader: NameReader): Question[] {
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
export function matchesOf({ name, conditions }: Question): Match[] {
  const initials = initialsOf(name.words);
  const match = { term: name.term, whole: !name.complete, ...conditions };
  return initials && name.complete ? [match, { ...match, term: initials, whole: true }] : [match];
}

/** What to offer beside a question's answer: the rest of its street, or else the same name of another kind. */
export function nearbyOf(
  { name, conditions, relation }: Question,
  all: Question[],
): Candidate['nearby'] {
  const streets = all.filter((each) => each.relation === 'street' && relation !== 'street');
  const nearby = streets.map((each) => ({ matches: matchesOf(each), relation: each.relation }));
  const kinds = ALL_KINDS.filter((kind) => conditions.kinds?.includes(kind) === false);
  if (kinds.length > 0) nearby.push({ matches: [{ term: name.term, kinds }], relation: 'similar' });
  return nearby;
}
