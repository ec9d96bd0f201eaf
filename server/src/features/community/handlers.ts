export { appealReview } from './appeal-review';
export { hideReviewer, unhideReviewer } from './hide-reviewer';
export { getMyMarks } from './marks';
export { sendNotice } from './notices';
export { reportReview } from './report-review';
export { getMyStanding } from './standing';
export { addVote, removeVote } from './votes';
