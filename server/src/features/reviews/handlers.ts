export { createReview } from './create-review';
export { deleteReview } from './delete-review';
export { editReview } from './edit-review';
export { getReview } from './get-review';
export { listMyReviews } from './own-reviews';
export { publishReview } from './publish-review';
