import type { RiseAnswer, RiseQuestion } from '@rental/domain';

/** What each part of the result is given. */
export interface Answered {
  question: RiseQuestion;
  answer: RiseAnswer;
}
