import { array } from 'yup';
import { LONGEST_LIST, REVIEWS_PER_PAGE } from '../limits';
import { PLACE_DECISIONS } from '../moderation';
import type { Endpoints } from './endpoint';
import { byId, changesTo, choice, cursor, fields, uuid } from './fields';
import { MODERATOR_LIMIT, note, reasonForAction, version } from './moderation-fields';
import { mergePreview, moderatorReview, placeCase } from './moderation-views';
import { placeFields } from './places';
import { pageOf } from './replies';

/** Reviews that count instead of those proposed. In a query, commas separate them. */
const keep = array(uuid)
  .transform((given: unknown) =>
    typeof given === 'string' ? (given.match(/[\w-]+/g) ?? []) : given,
  )
  .max(LONGEST_LIST);

export const placeModerationEndpoints = {
  getPlaceCase: {
    method: 'GET',
    path: '/moderation/places/{id}',
    summary: 'Read a place, withdrawn or not, with its notices, history and likely duplicates',
    access: 'moderator',
    input: byId,
    output: placeCase,
    errors: ['not_found'],
  },
  listReviewsToModerate: {
    method: 'GET',
    path: '/moderation/places/{id}/reviews',
    summary: "List a place's published, hidden, removed and appealed reviews, newest first",
    access: 'moderator',
    input: fields({ id: uuid, cursor }),
    output: pageOf(moderatorReview, REVIEWS_PER_PAGE),
  },
  correctPlace: {
    method: 'PATCH',
    path: '/moderation/places/{id}',
    summary: "Correct a place's address or pin. A place without a unit cannot be given one",
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({ id: uuid, ...changesTo(placeFields), version: version.optional(), note }),
    output: placeCase,
    errors: ['not_found', 'stale_version', 'merge_reveals_unit'],
  },
  decidePlace: {
    method: 'POST',
    path: '/moderation/places/{id}/decisions',
    summary: 'Withdraw a place, bring it back, or close the notices about it',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({
      id: uuid,
      action: choice(PLACE_DECISIONS).required(),
      version: version.optional(),
      reason: reasonForAction,
      note,
    }),
    output: placeCase,
    errors: ['not_found', 'stale_version'],
  },
  previewMerge: {
    method: 'GET',
    path: '/moderation/places/{id}/merge',
    summary: 'See what merging a place into another would do',
    access: 'moderator',
    input: fields({ id: uuid, into: uuid, keep }),
    output: mergePreview,
    errors: ['not_found'],
  },
  mergePlace: {
    method: 'POST',
    path: '/moderation/places/{id}/merge',
    summary: 'Merge a place into another for good, and get the place that remains',
    access: 'moderator',
    limit: MODERATOR_LIMIT,
    input: fields({ id: uuid, into: uuid, keep, note }),
    output: placeCase,
    errors: ['not_found', 'cannot_merge', 'merge_reveals_unit', 'own_review'],
  },
} as const satisfies Endpoints;
