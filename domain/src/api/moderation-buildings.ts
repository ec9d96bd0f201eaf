import type { InferType } from 'yup';
import { LENGTHS, LONGEST_LIST, NEARBY_BUILDINGS } from '../limits';
import { buildingCard, buildingDetail, namedBuilding } from './building-views';
import type { Endpoints } from './endpoint';
import { byId, fields, line, uuid } from './fields';
import { MODERATOR_LIMIT, note, version } from './moderation-fields';
import { historyEntry, placeCase } from './moderation-views';
import { reply } from './replies';

const buildingCase = buildingDetail.shape({
  /** Null while its title is the one that its places' addresses give. */
  givenName: reply.text.nullable(),
  /** Goes up with every correction. */
  version: reply.count,
  history: reply.list(historyEntry, LONGEST_LIST),
  /** Those that moderators joined to it, each of which can be separated again. */
  joined: reply.list(namedBuilding, LONGEST_LIST),
  /** Others of its kind, nearest first. */
  nearby: reply.list(buildingCard.shape({ distanceMetres: reply.count }), NEARBY_BUILDINGS),
});
export type BuildingCase = InferType<typeof buildingCase>;

const correction = { access: 'moderator', limit: MODERATOR_LIMIT } as const;

export const buildingModerationEndpoints = {
  getBuildingCase: {
    method: 'GET',
    path: '/moderation/buildings/{id}',
    summary: 'Read a building or an estate with its version, its history and those near it',
    access: 'moderator',
    input: byId,
    output: buildingCase,
    errors: ['not_found'],
  },
  renameBuilding: {
    ...correction,
    method: 'PATCH',
    path: '/moderation/buildings/{id}',
    summary: 'Name a building or an estate. Null goes back to the title that its addresses give',
    input: fields({ id: uuid, name: line(LENGTHS.address).nullable().defined(), version, note }),
    output: buildingCase,
    errors: ['not_found', 'stale_version'],
  },
  joinBuildings: {
    ...correction,
    method: 'POST',
    path: '/moderation/buildings/{id}/join',
    summary: 'Join a building to another, or an estate to another, and get what remains',
    input: fields({ id: uuid, into: uuid, version, note }),
    output: buildingCase,
    errors: ['not_found', 'stale_version', 'cannot_merge'],
  },
  separateBuildings: {
    ...correction,
    method: 'POST',
    path: '/moderation/buildings/{id}/separate',
    summary:
      'Undo the join of a building or an estate to this one, and get the one that comes back',
    input: fields({ id: uuid, joinedId: uuid, version, note }),
    output: buildingCase,
    errors: ['not_found', 'stale_version'],
  },
  movePlace: {
    ...correction,
    method: 'POST',
    path: '/moderation/places/{id}/move',
    summary:
      'Move a listed place to another building. Null goes back to the one that its address gives',
    input: fields({ id: uuid, buildingId: uuid.nullable(), version, note }),
    output: placeCase,
    errors: ['not_found', 'stale_version', 'cannot_merge'],
  },
} as const satisfies Endpoints;
