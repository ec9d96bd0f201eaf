import { notFound, Refusal, subjectOf } from '@rental/domain';
import type { Db } from '../../infra/database/tables';
import { readBuilding } from '../building-pages/get-building';
import * as corrections from '../buildings/corrections';
import { recordChange, type CaseEvent } from '../cases/events';
import { discountClaimants } from '../owners/discount-claimants';
import { coversBuilding } from '../places/claims-on';
import { recalcFreePlaces, recalcPlace } from '../places/recalc-place';
import { readBuildingCase } from './building-case';
import type { Viewer } from './case-parts';
import { discountClaimantsOf, lockPlaceAsSeen } from './decide-place';
import { decision, madeBy } from './decision';
import { readPlaceCase } from './place-case';

async function recordOn(trx: Db, buildingIds: string[], event: CaseEvent) {
  for (const id of new Set(buildingIds)) await recordChange(trx, subjectOf('building', id), event);
}

/** Call it under the building's lock. */
async function readAsSeen(
  trx: Db,
  { id, version }: { id: string; version: number },
  viewer: Viewer,
) {
  const building = await readBuildingCase(trx, id, viewer);
  // After a join the id leads to another building, which the moderator has not seen.
  if (building.id !== id || building.version !== version) throw new Refusal('stale_version');
  return building;
}

export const renameBuilding = decision<'renameBuilding'>({
  async apply(trx, { id, version, name, note }, viewer) {
    await corrections.lockBuildings(trx, [id]);
    await readAsSeen(trx, { id, version }, viewer);
    await corrections.renameBuilding(trx, id, name);
    await recordOn(trx, [id], { action: 'rename_building', reason: name, note, ...madeBy(viewer) });
  },
  answer: (db, { id }, viewer) => readBuildingCase(db, id, viewer),
});

export const joinBuildings = decision<'joinBuildings'>({
  async apply(trx, { id, version, into: intoId, note }, viewer) {
    await corrections.lockBuildings(trx, [id, intoId]);
    const from = await readAsSeen(trx, { id, version }, viewer);
    const into = await readBuilding(trx, intoId);
    if (into.id !== intoId) throw new Refusal('stale_version');
    if (intoId === id || into.kind !== from.kind) throw new Refusal('cannot_merge');

    await recalcFreePlaces(trx, await corrections.joinBuildings(trx, id, intoId));
    await recordOn(trx, [id, intoId], { action: 'join_buildings', note, ...madeBy(viewer) });
  },
  follow: (services, { into }) => discountClaimants(services, coversBuilding(into)),
  answer: (db, { into }, viewer) => readBuildingCase(db, into, viewer),
});

export const separateBuildings = decision<'separateBuildings'>({
  async apply(trx, { id, version, joinedId, note }, viewer) {
    await corrections.lockBuildings(trx, [id, joinedId]);
    const { joined } = await readAsSeen(trx, { id, version }, viewer);
    if (!joined.some((each) => each.id === joinedId)) throw notFound();

    await recalcFreePlaces(trx, await corrections.separateBuilding(trx, joinedId, id));
    await recordOn(trx, [id, joinedId], { action: 'separate_buildings', note, ...madeBy(viewer) });
  },
  answer: (db, { joinedId }, viewer) => readBuildingCase(db, joinedId, viewer),
});

export const movePlace = decision<'movePlace'>({
  async apply(trx, { id, version, buildingId: to, note }, viewer) {
    const { buildingId: from } = await lockPlaceAsSeen(trx, { id, version }, viewer);
    if (!from) throw notFound();
    await corrections.lockBuildings(trx, [from, to ?? from]);
    // A place belongs to one of an estate's blocks, never to the estate itself.
    if (to && (await readBuilding(trx, to)).kind === 'estate') throw new Refusal('cannot_merge');

    await corrections.movePlace(trx, id, to);
    await recalcPlace(trx, id);
    const event = { action: 'move_place', note, ...madeBy(viewer) } as const;
    await recordChange(trx, subjectOf('place', id), event);
    const { buildingId } = await readPlaceCase(trx, id, viewer);
    await recordOn(trx, [from, buildingId ?? from], event);
  },
  follow: (services, { id }) => discountClaimantsOf(services, id),
  answer: (db, { id }, viewer) => readPlaceCase(db, id, viewer),
});
