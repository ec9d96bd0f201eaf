import { notFound, Refusal, subjectOf, type LoggedAction } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { readBuilding } from '../building-pages/get-building';
import * as corrections from '../buildings/corrections';
import { recordChange } from '../cases/events';
import { recalcFreePlaces, recalcPlace } from '../places/recalc-place';
import { readBuildingCase } from './building-case';
import type { Viewer } from './case-parts';
import { lockAsSeen } from './decide-place';
import { readPlaceCase } from './place-case';

const eventOf = (action: LoggedAction, note: string | null, { user, now }: Viewer) => ({
  action,
  note,
  actorId: user.id,
  createdAt: now,
});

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

export const renameBuilding: Handler<'renameBuilding'> = ({ db, now }, input, caller) =>
  db.transaction().execute(async (trx) => {
    const { id, name, note } = input;
    const viewer = { ...caller, now: now() };
    await corrections.lockBuildings(trx, [id]);
    await readAsSeen(trx, input, viewer);
    await corrections.renameBuilding(trx, id, name);
    await recordChange(trx, subjectOf('building', id), {
      ...eventOf('rename_building', note, viewer),
      reason: name,
    });
    return readBuildingCase(trx, id, viewer);
  });

export const joinBuildings: Handler<'joinBuildings'> = ({ db, now }, input, caller) =>
  db.transaction().execute(async (trx) => {
    const viewer = { ...caller, now: now() };
    await corrections.lockBuildings(trx, [input.id, input.into]);
    const from = await readAsSeen(trx, input, viewer);
    const into = await readBuilding(trx, input.into);
    if (into.id !== input.into) throw new Refusal('stale_version');
    if (into.id === from.id || into.kind !== from.kind) throw new Refusal('cannot_merge');

    await recalcFreePlaces(trx, await corrections.joinBuildings(trx, from.id, into.id));
    const event = eventOf('join_buildings', input.note, viewer);
    for (const { id } of [from, into]) await recordChange(trx, subjectOf('building', id), event);
    return readBuildingCase(trx, into.id, viewer);
  });

export const movePlace: Handler<'movePlace'> = ({ db, now }, input, caller) =>
  db.transaction().execute(async (trx) => {
    const { id, buildingId: to, note } = input;
    const viewer = { ...caller, now: now() };
    const { buildingId: from } = await lockAsSeen(trx, input, viewer);
    if (!from) throw notFound();
    await corrections.lockBuildings(trx, [from, to ?? from]);
    // A place belongs to one of an estate's blocks, never to the estate itself.
    if (to && (await readBuilding(trx, to)).kind === 'estate') throw new Refusal('cannot_merge');

    await corrections.movePlace(trx, id, to);
    await recalcPlace(trx, id);
    const event = eventOf('move_place', note, viewer);
    await recordChange(trx, subjectOf('place', id), event);
    const moved = await readPlaceCase(trx, id, viewer);
    for (const buildingId of new Set([from, moved.buildingId ?? from]))
      await recordChange(trx, subjectOf('building', buildingId), event);
    return moved;
  });
