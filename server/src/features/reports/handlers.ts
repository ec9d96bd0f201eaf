export { hideReview, unhideReview } from './hide-review';
export { reportReview } from './report-review';
