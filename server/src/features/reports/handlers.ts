export { hideReviewer, unhideReviewer } from './hide-reviewer';
export { reportReview } from './report-review';
