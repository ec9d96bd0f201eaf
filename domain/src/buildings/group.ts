import { parseUnit, spellBlock } from '../address/tidy';
import { districtLabel, type District } from '../districts/list';
import { groupBy } from '../group-by';
import type { Point } from '../geo';
import { buildingAddressOf, matchKeys, type BuildingAddress, type PinnedAddress } from './identify';
import { contradict, estateName, isSameBuilding, isSameEstate } from './same-building';

export const BUILDING_KINDS = ['building', 'estate'] as const;

export interface BuildingDescription extends District, Point {
  kind: (typeof BUILDING_KINDS)[number];
  /** Deniz Apt., or Gül Sitesi. */
  name: string | null;
  addressText: string;
  /** What tells a building from the others of its estate: 1. Etap A Blok. */
  block: string | null;
  approximate: boolean;
}

interface Cluster<Member> {
  members: Member[];
  addresses: BuildingAddress[];
}

/** The oldest of each spelling. */
const spellings = (addresses: BuildingAddress[]) =>
  [...groupBy(addresses, (each) => each.addressText + each.neighbourhood).values()].flatMap(
    ([first]) => first ?? [],
  );

/** Joins each cluster to all the earlier ones that it belongs with. */
function join<Member>(
  clusters: Cluster<Member>[],
  belong: (a: BuildingAddress[], b: BuildingAddress[]) => boolean,
): Cluster<Member>[] {
  const joined = new Set<Cluster<Member>>();
  const byKey = new Map<string, Set<Cluster<Member>>>();
  const keysOf = ({ addresses }: Cluster<Member>) => spellings(addresses).flatMap(matchKeys);
  const age = new Map(clusters.map((cluster, index) => [cluster, index]));

  for (let cluster of clusters) {
    const keys = keysOf(cluster);
    const candidates = new Set(keys.flatMap((key) => [...(byKey.get(key) ?? [])]));
    for (const other of [...candidates].sort((a, b) => (age.get(a) ?? 0) - (age.get(b) ?? 0))) {
      if (!joined.has(other) || !belong(other.addresses, cluster.addresses)) continue;
      const [older, newer] = joined.has(cluster) ? [cluster, other] : [other, cluster];
      if (joined.delete(newer)) keys.push(...keysOf(newer));
      older.members.push(...newer.members);
      older.addresses.push(...newer.addresses);
      cluster = older;
    }
    joined.add(cluster);
    for (const key of keys)
      byKey.set(key, (byKey.get(key) ?? new Set<Cluster<Member>>()).add(cluster));
  }
  return [...joined];
}

const anyPair = (test: typeof contradict) => (some: BuildingAddress[], others: BuildingAddress[]) =>
  some.some((a) => others.some((b) => test(a, b)));

const middle = (numbers: number[]) => numbers.sort((a, b) => a - b)[(numbers.length - 1) >> 1] ?? 0;

/** The fullest address, and of equally full ones the oldest, at the middle of the exact pins. */
function describe(addresses: BuildingAddress[]) {
  const fullness = ({ street, door, building, estate, block }: BuildingAddress) =>
    [street, door, door, block, building, estate].filter(Boolean).length;
  const fullest = addresses.reduce((best, each) => (fullness(each) > fullness(best) ? each : best));
  const exact = addresses.filter(({ approximate }) => !approximate);
  const pins = exact.length > 0 ? exact : [fullest];
  const { city, county, neighbourhood } = fullest;
  const [lat, lon] = [middle(pins.map((pin) => pin.lat)), middle(pins.map((pin) => pin.lon))];
  return {
    fullest,
    where: { city, county, neighbourhood, lat, lon, approximate: exact.length === 0 },
  };
}

function describeBuilding(addresses: BuildingAddress[]): BuildingDescription {
  const { fullest, where } = describe(addresses);
  const name = addresses.find(({ building }) => building)?.building?.text ?? null;
  return {
    kind: 'building',
    name,
    addressText: fullest.addressText,
    block: fullest.blockText || null,
    ...where,
  };
}

function describeEstate(addresses: BuildingAddress[]): BuildingDescription {
  const { fullest, where } = describe(addresses);
  const name = addresses.map(estateName).find(Boolean)?.text ?? null;
  const hasOneDoor = addresses.every(({ door }) => door === fullest.door);
  const addressText = hasOneDoor || !name ? fullest.estateText : name;
  return { kind: 'estate', name, addressText, block: null, ...where };
}

/** Equal for places whose addresses say the very same of their building. A unit decides how 12/3 is read. */
const spellingOf = ({ addressText, unit, ...district }: PinnedAddress) =>
  [
    addressText,
    districtLabel(district),
    addressText.includes('/') ? unit : spellBlock(parseUnit(unit)),
  ].join('|');

/** Reads one spelling once, however many flats have it. */
function clustersOf<Place extends PinnedAddress>([first, ...others]: Place[]) {
  if (!first) return [];
  const address = buildingAddressOf(first);
  const keys = matchKeys(address);
  const unpinned = { ...address, approximate: true };
  const all = [first, ...others];
  return (isSameBuilding(unpinned, unpinned) ? [all] : all.map((place) => [place])).map(
    (places) => ({
      members: places.map((place) => ({ place, keys })),
      addresses: places.map(({ lat, lon, approximate = false }) => ({
        ...address,
        lat,
        lon,
        approximate,
      })),
    }),
  );
}

/** Sorts places, given oldest first, into buildings, and those into estates. */
export function groupIntoBuildings<Place extends PinnedAddress>(places: Place[]) {
  const singles = [...groupBy(places, spellingOf).values()].flatMap(clustersOf);
  // An address without a door must not link two that have different ones.
  const buildings = join(
    singles,
    (a, b) => !anyPair(contradict)(spellings(a), spellings(b)) && anyPair(isSameBuilding)(a, b),
  ).map(({ members, addresses }) => ({
    description: describeBuilding(addresses),
    members,
    addresses,
  }));
  const blocks = buildings.map((each) => ({
    members: [each],
    addresses: spellings(each.addresses),
  }));
  const estates = join(blocks, anyPair(isSameEstate))
    .filter(({ addresses }) => addresses.some(({ estate, blockText }) => estate ?? blockText))
    .map(({ members, addresses }) => ({ description: describeEstate(addresses), members }));
  return { buildings, estates };
}
