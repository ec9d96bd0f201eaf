import { randomUUID } from 'node:crypto';
import type { PlaceToGroup } from './related-places';

/**
 * Gives each group an id that its places had before, so that links last. An id goes to the group with
 * the most places that had it. Ids that are left over now lead to the group that their places are in.
 */
export function keepIds<Group>(
  groups: Group[],
  placesOf: (group: Group) => PlaceToGroup[],
  column: 'matchedId' | 'matchedEstateId',
  changedId?: string,
) {
  const candidates = groups.flatMap((group) => {
    const counts = new Map<string, number>();
    // A place whose address was corrected must not take the id away from its old neighbours.
    for (const { [column]: id, id: placeId } of placesOf(group))
      if (id) counts.set(id, (counts.get(id) ?? 0) + Number(placeId !== changedId));
    return [...counts].map(([id, count]) => ({ group, id, count }));
  });
  candidates.sort((a, b) => b.count - a.count);

  const ids = new Map<Group, string>();
  const taken = new Set<string>();
  for (const { group, id } of candidates) {
    if (ids.has(group) || taken.has(id)) continue;
    ids.set(group, id);
    taken.add(id);
  }
  function idOf(group: Group): string {
    const id = ids.get(group) ?? randomUUID();
    ids.set(group, id);
    return id;
  }
  const leftOver = candidates.filter(({ id }) => !taken.has(id));
  return { idOf, redirects: new Map(leftOver.map(({ id, group }) => [id, idOf(group)])) };
}
