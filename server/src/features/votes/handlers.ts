export { getMyMarks } from './my-reactions';
export { addVote, removeVote } from './votes';
