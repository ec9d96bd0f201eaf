export { AnswerScreen } from '../../features/owner/answer-screen';
export { OwnerScreen } from '../../features/owner/owner-screen';
