import { problemStatus, type Problem, type ProblemCode } from '@employee-leave/core/problem';
import { isAxiosError, type AxiosRequestConfig } from 'axios';

type FailureCode = ProblemCode | 'timeout' | 'unreachable' | 'cancelled';

/** A failed call, with a message that is fit to show. */
export class ApiError extends Error {
  /** The read that failed, so that it can be tried again. */
  request?: Pick<AxiosRequestConfig, 'url' | 'params'>;

  constructor(
    readonly code: FailureCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  /** The server gave no verdict, so the same call may work later. */
  get isConnectionFailure(): boolean {
    return this.code === 'timeout' || this.code === 'unreachable' || this.code === 'unavailable';
  }

  /** After such a failure, a write may or may not have been saved. */
  get leavesOutcomeOpen(): boolean {
    return this.isConnectionFailure || this.code === 'cancelled' || this.code === 'internal';
  }
}

// Some proxies report a stopped server as JSON with a code of their own.
function isProblem(body: unknown, status = 0): body is Problem {
  if (typeof body !== 'object' || !body || !('code' in body && 'message' in body)) return false;
  return status < 500 || String(body.code) in problemStatus;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('internal', 'Something went wrong. Try again.');
  const body: unknown = error.response?.data;
  if (isProblem(body, error.response?.status))
    return new ApiError(body.code, body.message, body.field);
  if (error.code === 'ERR_CANCELED') return new ApiError('cancelled', 'Cancelled');
  if (error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', 'The server took too long to answer. Try again.');
  }
  // A proxy in front of the server refuses in words of its own.
  if (error.response?.status === 413) return new ApiError('too_large', 'This is too large to send');
  return new ApiError('unreachable', 'The server cannot be reached. Check your connection.');
}
