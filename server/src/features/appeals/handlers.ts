export { appealReview } from './appeal-review';
