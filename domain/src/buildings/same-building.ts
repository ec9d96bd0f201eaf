import { distanceMetres } from '../geo';
import { oneSlipFrom } from '../search/typos';
import { fold } from '../text';
import { KEY_LETTERS, type BuildingAddress, type Name } from './identify';

/** Names repeat within a county, so in different neighbourhoods they must be pinned this close. */
const NEIGHBOURING_METRES = 300;
const SAME_SPOT_METRES = 15;

const pinnedWithin = (metres: number, a: BuildingAddress, b: BuildingAddress) =>
  !a.approximate && !b.approximate && distanceMetres(a, b) <= metres;

const areClose = (a: BuildingAddress, b: BuildingAddress) =>
  a.neighbourhood === b.neighbourhood || pinnedWithin(NEIGHBOURING_METRES, a, b);

const shortens = (a: Name, b: Name) => a.keys.some((key) => key === b.initials);

const sameName = (a?: Name, b?: Name) =>
  Boolean(
    a && b && (a.keys.some((key) => b.keys.includes(key)) || shortens(a, b) || shortens(b, a)),
  );

/** Shorter names that differ by one letter are often both real: Lale and Kale. */
const SHORTEST_MISSPELT = 2 * KEY_LETTERS;

/** One is the other misspelt, or with more words before it. */
const resemble = (a: Name, b: Name) =>
  a.keys.some((one) =>
    b.keys.some((other) => {
      const [short, long] = one.length < other.length ? [one, other] : [other, one];
      return (
        (short.length >= KEY_LETTERS && /^[a-z]/.test(short) && long.endsWith(short)) ||
        (long.length >= SHORTEST_MISSPELT && oneSlipFrom(long).includes(short))
      );
    }),
  );

function sameStreet(a: BuildingAddress, b: BuildingAddress) {
  const [one, other] = [a.street, b.street];
  if (!one || !other) return false;
  const onOneSpot = pinnedWithin(SAME_SPOT_METRES, a, b);
  if (one.kind === other.kind || one.kind === 'road' || other.kind === 'road')
    return sameName(one, other) || (onOneSpot && resemble(one, other));
  // A numbered sokak keeps its number when it is made a cadde.
  return onOneSpot && /^\d{3}/.test(one.text) && sameName(one, other);
}

const onOtherStreets = (a: BuildingAddress, b: BuildingAddress) =>
  Boolean(a.street && b.street) && !sameStreet(a, b) && !pinnedWithin(SAME_SPOT_METRES, a, b);

const sameDoor = (a: BuildingAddress, b: BuildingAddress) =>
  a.door !== '' &&
  a.door === b.door &&
  // Only in a village is a number alone an address.
  (a.street || b.street
    ? sameStreet(a, b)
    : a.neighbourhood.endsWith('Köyü') || pinnedWithin(SAME_SPOT_METRES, a, b));

/** A block may be written as its door's letter. On one spot, either may also be left out, except in an estate. */
function sameEntrance(a: BuildingAddress, b: BuildingAddress) {
  const marks = [a, b].map(({ entrance, block }) =>
    a.block === b.block ? entrance : fold(block) || entrance,
  );
  const [one, other] = marks.map((mark) => /^[a-z]|^\d+/.exec(mark)?.[0] ?? '');
  if (marks[0] === marks[1]) return true;
  if (a.block !== b.block && (a.estate ?? b.estate)) return false;
  return (one === other || !one || !other) && pinnedWithin(SAME_SPOT_METRES, a, b);
}

/** An estate's blocks go by its name. Only an estate may stand on several streets. */
function sameEstateName(a: BuildingAddress, b: BuildingAddress) {
  if (a.estate && b.estate) return sameName(a.estate, b.estate);
  return (
    a.block !== '' &&
    b.block !== '' &&
    sameName(estateName(a), estateName(b)) &&
    !onOtherStreets(a, b)
  );
}

function sameBuildingName(a: BuildingAddress, b: BuildingAddress) {
  if (a.block !== b.block || a.phase !== b.phase) return false;
  if (a.estate && b.estate && !sameName(a.estate, b.estate)) return false;
  if (a.building && b.building) return sameName(a.building, b.building) && !onOtherStreets(a, b);
  // With no block, 12/A and 12/B of one estate are two of its buildings.
  const isToldApart =
    Boolean(a.building ?? b.building) ||
    Boolean(a.entrance && b.entrance && a.entrance !== b.entrance);
  return sameEstateName(a, b) && (a.block !== '' || !isToldApart);
}

export const estateName = ({ estate, building, blockText }: BuildingAddress): Name | undefined =>
  estate ?? (blockText ? building : undefined);

/** What no name or pin can overrule. */
export const contradict = (a: BuildingAddress, b: BuildingAddress): boolean =>
  (['door', 'block', 'phase'] as const).some((key) => a[key] && b[key] && a[key] !== b[key]);

export const isSameBuilding = (a: BuildingAddress, b: BuildingAddress): boolean =>
  !contradict(a, b) &&
  areClose(a, b) &&
  ((sameDoor(a, b) && sameEntrance(a, b)) || sameBuildingName(a, b));

export const isSameEstate = (a: BuildingAddress, b: BuildingAddress): boolean =>
  areClose(a, b) && (sameEstateName(a, b) || (a.blockText !== b.blockText && sameDoor(a, b)));
