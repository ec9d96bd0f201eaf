export { deleteAnswer, listMyAnswers, reportAnswer, saveAnswer } from './answers';
export { listMyClaims } from './claim-queries';
export { createClaim, uploadClaimProof } from './create-claim';
export { deleteClaim } from './erase-claims';
