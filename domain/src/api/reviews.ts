import type { Endpoints } from './endpoint';
import { byId, changesTo, cursor, fields, idempotencyKey, uuid } from './fields';
import { pageOf } from './replies';
import { reviewContentFields } from './review-content';
import { ownReview, publicReview } from './review-views';

export const reviewEndpoints = {
  listPlaceReviews: {
    method: 'GET',
    path: '/places/{id}/reviews',
    summary: "List a place's published reviews, newest first",
    access: 'public',
    input: fields({ id: uuid, cursor }),
    output: pageOf(publicReview),
    errors: ['not_found'],
  },
  listMyReviews: {
    method: 'GET',
    path: '/me/reviews',
    summary: 'List my reviews in every status, or only the one that counts for a place',
    access: 'user',
    input: fields({ placeId: uuid.optional(), cursor }),
    output: pageOf(ownReview),
  },
  createReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Publish a review. A retry with the same key gives the same review',
    access: 'writer',
    input: fields({ idempotencyKey, placeId: uuid, ...reviewContentFields }),
    output: ownReview,
    creates: true,
    errors: ['not_found', 'already_reviewed', 'key_reused', 'review_blocked', 'review_deleted'],
  },
  editReview: {
    method: 'PATCH',
    path: '/reviews/{id}',
    summary: 'Edit my review. A field left out stays as it is, and null clears an optional one',
    access: 'writer',
    input: fields({ id: uuid, ...changesTo(reviewContentFields) }),
    output: ownReview,
    errors: ['not_found'],
  },
  deleteReview: {
    method: 'DELETE',
    path: '/reviews/{id}',
    summary: 'Erase my review',
    access: 'user',
    input: byId,
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
