import { distanceMetres } from '../geo';
import type { BuildingAddress, Name } from './identify';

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

function sameStreet(a: BuildingAddress, b: BuildingAddress) {
  const [one, other] = [a.street?.kind, b.street?.kind];
  return sameName(a.street, b.street) && (one === other || one === 'road' || other === 'road');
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

function sameEntrance(a: BuildingAddress, b: BuildingAddress) {
  const oneGoesOn = a.entrance.startsWith(b.entrance) || b.entrance.startsWith(a.entrance);
  return a.entrance === b.entrance || (oneGoesOn && pinnedWithin(SAME_SPOT_METRES, a, b));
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
  if (a.phase !== b.phase || (a.estate && b.estate && !sameName(a.estate, b.estate))) return false;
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
  a.block !== b.block ||
  (['door', 'phase'] as const).some((key) => a[key] && b[key] && a[key] !== b[key]);

export const isSameBuilding = (a: BuildingAddress, b: BuildingAddress): boolean =>
  !contradict(a, b) &&
  areClose(a, b) &&
  ((sameDoor(a, b) && sameEntrance(a, b)) || sameBuildingName(a, b));

export const isSameEstate = (a: BuildingAddress, b: BuildingAddress): boolean =>
  areClose(a, b) && (sameEstateName(a, b) || (a.blockText !== b.blockText && sameDoor(a, b)));
