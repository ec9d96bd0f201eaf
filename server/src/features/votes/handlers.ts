export { getMyReactions } from './my-reactions';
export { addVote, removeVote } from './votes';
