import { prepareInsert } from '../../infra/database/many-rows';

export const logEvent = prepareInsert('events', [
  'action',
  'actorId',
  'reviewId',
  'placeId',
  'reason',
  'note',
  'createdAt',
]);
