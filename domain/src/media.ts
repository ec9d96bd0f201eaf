import { MB } from './limits';

export const PHOTO = {
  perReview: 6,
  longEdge: 1600,
  quality: 0.8,
  maxBytes: 5 * MB,
  maxPixels: 25_000_000,
} as const;

export const PROOF = { maxBytes: 10 * MB } as const;

/** `expired`: the file was deleted before anyone decided on it. */
export const PROOF_STATUSES = ['submitted', 'accepted', 'rejected', 'expired'] as const;
export type ProofStatus = (typeof PROOF_STATUSES)[number];

/** A proof cannot be swapped while it waits, or while its badge stands. */
export const canSendProof = (review: {
  verified: boolean;
  proof: { status: ProofStatus } | null;
}): boolean => !review.verified && review.proof?.status !== 'submitted';

/** How much of a file's start `startsLikePdf` needs: readers allow some junk before the header. */
export const PDF_HEAD_BYTES = 1024;

export function startsLikePdf(head: Uint8Array): boolean {
  const text = String.fromCharCode(...head.subarray(0, PDF_HEAD_BYTES));
  // An archive, which a .docx is, may hold a PDF uncompressed.
  return !text.startsWith('PK') && /%PDF-\d/.test(text);
}
