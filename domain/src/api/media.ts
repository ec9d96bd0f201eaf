import { array } from 'yup';
import { LENGTHS } from '../limits';
import { PHOTO } from '../media';
import { changesPerDay, requestsPerDay, type Endpoints } from './endpoint';
import { choice, fields, idempotencyKey, line, uuid } from './fields';
import { photo, proofState } from './media-views';
import { pageOf, reply } from './replies';

const signature = line(LENGTHS.token).required();

const uploadRequest = {
  method: 'POST',
  access: 'writer',
  /** Room for every file of a day's reviews, and as many replacements. */
  limit: changesPerDay(300),
  input: fields({ id: uuid, idempotencyKey }),
  /** `id` becomes the photo's or proof's. `uploaded` tells a retry that the bytes already arrived. */
  output: reply.object({ id: reply.id, uploadUrl: reply.text, uploaded: reply.flag }),
  creates: true,
} as const;

const upload = {
  method: 'PUT',
  access: 'public',
  /** Attempts at one upload URL. */
  limit: changesPerDay(50),
  input: fields({ id: uuid, signature }),
} as const;
const UPLOAD_ERRORS = [
  'not_found',
  'link_invalid',
  'link_expired',
  'file_empty',
  'account_suspended',
  'unavailable',
] as const;

export const mediaEndpoints = {
  requestPhotoUpload: {
    ...uploadRequest,
    path: '/reviews/{id}/photos',
    summary: 'Get the URL to which one photo of my review can be PUT',
    errors: ['not_found', 'too_many_photos'],
  },
  requestProofUpload: {
    ...uploadRequest,
    path: '/reviews/{id}/proof',
    summary: 'Get the URL to which my tenancy proof can be PUT',
    errors: ['not_found', 'proof_locked'],
  },
  uploadPhoto: {
    ...upload,
    path: '/uploads/photos/{id}',
    summary: 'Send a JPEG, PNG or WebP to an upload URL. It goes after the photos already there',
    consumes: 'image/*',
    output: photo,
    errors: [
      ...UPLOAD_ERRORS,
      'too_many_photos',
      'photo_too_large',
      'too_many_pixels',
      'not_a_photo',
      'photo_damaged',
    ],
  },
  uploadProof: {
    ...upload,
    path: '/uploads/proofs/{id}',
    summary: 'Send a PDF to an upload URL',
    consumes: 'application/pdf',
    output: proofState,
    errors: [...UPLOAD_ERRORS, 'proof_locked', 'proof_too_large', 'not_a_pdf'],
  },
  orderPhotos: {
    method: 'PATCH',
    path: '/reviews/{id}/photos',
    summary: "Reorder my review's photos. Those not named follow the others",
    access: 'writer',
    limit: requestsPerDay(300),
    input: fields({ id: uuid, order: array(uuid).max(PHOTO.perReview).required() }),
    output: pageOf(photo, PHOTO.perReview),
    errors: ['not_found'],
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/reviews/{id}/photos/{photoId}',
    summary: 'Remove a photo from my review. One that is already gone counts as removed',
    access: 'user',
    limit: requestsPerDay(1000),
    input: fields({ id: uuid, photoId: uuid }),
    errors: ['not_found'],
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/{id}/{size}',
    summary: "Fetch a photo by the signed URL in a review's or place's reply",
    access: 'public',
    input: fields({ id: uuid, size: choice(['full', 'thumbnail']).required(), signature }),
    produces: 'image/jpeg',
    errors: ['not_found', 'link_invalid', 'link_expired'],
  },
} as const satisfies Endpoints;
