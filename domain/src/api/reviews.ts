import type { Schema } from 'yup';
import type { Facts } from '../facts';
import { REVIEWS_PER_PAGE } from '../limits';
import { REVIEW_SORTS } from '../review';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { facts } from './fact-fields';
import { byId, changesTo, choice, cursor, fields, idempotencyKey, uuid } from './fields';
import { newPlace } from './places';
import { placeAddress } from './place-views';
import { pageOf } from './replies';
import { publishMonth, reviewContentFields } from './review-content';
import { ownReview, publicReview } from './review-views';

export const reviewEndpoints = {
  listPlaceReviews: {
    method: 'GET',
    path: '/places/{id}/reviews',
    summary: "List a place's published reviews, newest or most helpful first",
    access: 'public',
    input: fields({ id: uuid, sort: choice(REVIEW_SORTS), verified: choice(['true']), cursor }),
    output: pageOf(publicReview, REVIEWS_PER_PAGE),
    errors: ['not_found'],
  },
  getReview: {
    method: 'GET',
    path: '/reviews/{id}',
    summary: 'Read one published review, with the address of its place',
    access: 'public',
    input: byId,
    output: publicReview.shape({ place: placeAddress }),
    errors: ['not_found'],
  },
  listMyReviews: {
    method: 'GET',
    path: '/me/reviews',
    summary: 'List my reviews in every status, or only the one that counts for a place',
    access: 'user',
    input: fields({ placeId: uuid.optional(), cursor }),
    output: pageOf(ownReview, REVIEWS_PER_PAGE),
  },
  createReview: {
    method: 'POST',
    path: '/reviews',
    summary:
      'Publish a review, now or in `publishMonth`. A retry with the same key gives the same review',
    access: 'writer',
    limit: changesPerDay(20),
    input: fields({
      idempotencyKey,
      placeId: uuid.optional(),
      /** Instead of `placeId`. If its building, type and unit are listed already, that place is used. */
      place: newPlace,
      ...reviewContentFields,
      facts: facts.optional() as Schema<Facts | undefined>,
      publishMonth,
    }),
    output: ownReview,
    creates: true,
    errors: [
      'not_found',
      'already_reviewed',
      'reviewed_from_another_account',
      'key_reused',
      'review_blocked',
      'address_withdrawn',
      'own_property',
      'review_deleted',
    ],
  },
  editReview: {
    method: 'PATCH',
    path: '/reviews/{id}',
    summary: 'Edit my review. A field left out stays as it is, and null clears an optional one',
    access: 'writer',
    limit: changesPerDay(50),
    input: fields({ id: uuid, ...changesTo(reviewContentFields), publishMonth }),
    output: ownReview,
    errors: ['not_found', 'wrong_status', 'own_property'],
  },
  publishReview: {
    method: 'POST',
    path: '/reviews/{id}/publish',
    summary: 'Publish my pending review before its month',
    access: 'writer',
    limit: requestsPerDay(100),
    input: byId,
    output: ownReview,
    errors: ['not_found', 'wrong_status'],
  },
  deleteReview: {
    method: 'DELETE',
    path: '/reviews/{id}',
    summary: 'Erase my review',
    access: 'user',
    limit: requestsPerDay(300),
    input: byId,
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
