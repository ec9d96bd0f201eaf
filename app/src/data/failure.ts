import type { ErrorCode, ProblemDetails } from '@rental/domain';

/** `offline` also stands for a request that timed out. */
type FailureCode = ErrorCode | 'offline';

/** Why a call gave no answer: the server's refusal, or no server. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: ProblemDetails = {},
  ) {
    super(code);
  }
}

export const failedWith = (error: unknown, ...codes: FailureCode[]): error is Failure =>
  error instanceof Failure && codes.includes(error.code);

/** The server gave no verdict, so the same request may well work later. */
export const isUnreachable = (error: unknown): boolean =>
  failedWith(error, 'offline', 'unavailable');
