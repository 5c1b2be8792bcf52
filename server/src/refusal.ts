import type { Outcome, Problem, ProblemCode } from '@employee-leave/core/problem';

/** Thrown to refuse a call. It rolls back the transaction, and its problem is the response. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    super(problem.message);
  }
}

export function refuse(code: ProblemCode, message: string, field?: string): never {
  throw new Refusal({ code, message, field });
}

export function refuseIf(problem: Problem | undefined): void {
  if (problem) throw new Refusal(problem);
}

export function valueOf<T>(outcome: Outcome<T>): T {
  if (outcome.problem) throw new Refusal(outcome.problem);
  return outcome.value;
}

/** Also the answer for a record that exists but that the caller may not read. */
export function notFound(what: string, field?: string): never {
  refuse('not_found', `This ${what} could not be found`, field);
}

export function unauthenticated(): never {
  refuse('unauthenticated', 'Your session has ended. Sign in again');
}
