import type { OwnReview } from '@rental/domain';

export function ProofStatus(_props: { review: OwnReview }) {
  return null;
}
