import { compareStructural } from 'mobx';
import {
  placeAddress,
  withoutUnit,
  type OwnReview,
  type Photo,
  type PlaceAddress,
  type Point,
} from '@rental/domain';
import { randomId } from '../../platform/random-id';
import { BLANK_FORM, formOf, type ReviewForm } from './review-form';

/** A photo or proof that is kept on the device. */
export interface DraftFile {
  /** Also its upload's idempotency key. */
  key: string;
  /** Its name among the device's `files`. */
  name: string;
  size: number;
  /** The server's id for it. Stored before any byte goes, so that it can be deleted after a lost reply. */
  id?: string;
  sent?: boolean;
}

export type DraftPhoto = DraftFile | Photo;

export type Pin = Point & { approximate: boolean };

/** A review on its way to the server. Later releases must still open what this one stores. */
export interface Draft {
  /** Also the review's idempotency key. */
  localId: string;
  accountId: string;
  place: PlaceAddress;
  /** Set for a new address, which the server first hears of with the review. Its id is the device's own. */
  pin?: Pin;
  /** The address was corrected, perhaps after a send whose reply was lost. */
  corrected?: boolean;
  /** What a current tenant chose to publish under. */
  shows?: 'unit' | 'building';
  /** What the draft started from, to tell its own changes from those made elsewhere. */
  base?: { form: ReviewForm; photoIds: string[] };
  /** Set when the draft changes a review that the server already has. */
  reviewId: string | null;
  payload: ReviewForm;
  photos: DraftPhoto[];
  removedPhotoIds: string[];
  proof: DraftFile | null;
  updatedAt: string;
}

export const isOnDevice = (photo: DraftPhoto): photo is DraftFile => 'key' in photo;

export const photoKey = (photo: DraftPhoto): string => (isOnDevice(photo) ? photo.key : photo.id);

export const filesOf = ({ photos, proof }: Draft): DraftFile[] =>
  photos.filter(isOnDevice).concat(proof ?? []);

export const baseOf = (review?: OwnReview) => ({
  form: review ? formOf(review) : BLANK_FORM,
  photoIds: review?.photos.map(({ id }) => id) ?? [],
});

export const hasChanges = ({ pin, base, payload, photos, proof }: Draft): boolean =>
  pin !== undefined ||
  proof !== null ||
  !compareStructural({ form: payload, photoIds: photos.map(photoKey) }, base);

/** The server is told an address, and finds or adds its place. */
export const goesByAddress = ({ pin, shows }: Draft): boolean =>
  pin !== undefined || shows === 'building';

export const shownPlace = ({ place, shows }: Pick<Draft, 'place' | 'shows'>): PlaceAddress =>
  shows === 'building' ? withoutUnit(place) : place;

export const newDraft = (accountId: string, place: PlaceAddress, review?: OwnReview): Draft => ({
  localId: randomId(),
  accountId,
  place: placeAddress.cast(place, { stripUnknown: true }),
  reviewId: review?.id ?? null,
  base: baseOf(review),
  payload: baseOf(review).form,
  photos: review?.photos ?? [],
  removedPhotoIds: [],
  proof: null,
  updatedAt: new Date().toISOString(),
});

/** Ties a draft to its review, whose photos a moderator or another device may have changed. */
export function forReview(draft: Draft, review: OwnReview): Draft {
  const known = [...draft.photos.map(({ id }) => id), ...draft.removedPhotoIds];
  const added = review.photos.filter(({ id }) => !known.includes(id));
  const kept = draft.photos.flatMap((photo): DraftPhoto[] => {
    const stored = review.photos.filter(({ id }) => id === photo.id);
    if (!isOnDevice(photo)) return stored;
    const sent = stored.length > 0;
    return photo.sent && !sent ? [] : [{ ...photo, sent }];
  });
  return { ...draft, reviewId: review.id, photos: [...added, ...kept] };
}

/** What is left of a draft whose review was deleted: its text, and the files on the device. */
export function asNewReview({ accountId, place, payload, photos, proof }: Draft): Draft {
  const unsent = ({ key, name, size }: DraftFile) => ({ key, name, size });
  return {
    ...newDraft(accountId, place),
    payload,
    photos: photos.filter(isOnDevice).map(unsent),
    proof: proof && unsent(proof),
  };
}

export function withFileChange(draft: Draft, key: string, change: Partial<DraftFile>): Draft {
  const changed = (file: DraftFile) => (file.key === key ? { ...file, ...change } : file);
  return {
    ...draft,
    photos: draft.photos.map((photo) => (isOnDevice(photo) ? changed(photo) : photo)),
    proof: draft.proof && changed(draft.proof),
  };
}

export const withoutPhoto = (draft: Draft, photo: DraftPhoto): Draft => ({
  ...draft,
  photos: draft.photos.filter((each) => photoKey(each) !== photoKey(photo)),
  removedPhotoIds: draft.removedPhotoIds.concat(photo.id ?? []),
});

export function withPhotoMoved(draft: Draft, from: number, to: number): Draft {
  const photos = [...draft.photos];
  photos.splice(to, 0, ...photos.splice(from, 1));
  return { ...draft, photos };
}
