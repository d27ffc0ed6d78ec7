import { ErrorBody, type ErrorDetail } from '@pgc/shared';

export const OFFLINE_MESSAGE = "You're offline";

/** The code of an answer that did not come from our server, such as a proxy's error page. */
const FOREIGN_ANSWER = 'foreign_answer';
const DELETED = 'deleted';
const UNTRUSTED = 'untrusted_certificate';

export class RequestError extends Error {
  /** 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly field?: string;
  readonly retryAfterMs?: number;

  constructor(status: number, detail: ErrorDetail) {
    super(detail.message);
    this.name = 'RequestError';
    this.status = status;
    this.code = detail.code;
    this.field = detail.field;
    this.retryAfterMs = detail.retry_after_ms;
  }
}

export function noAnswerError(): RequestError {
  return new RequestError(0, { code: 'offline', message: OFFLINE_MESSAGE });
}

export function timeoutError(): RequestError {
  return new RequestError(0, { code: 'timeout', message: 'The server took too long to answer' });
}

export function untrustedError(): RequestError {
  const message =
    "This phone doesn't trust the server's certificate. Check the phone's date, or tell whoever runs the server";
  return new RequestError(0, { code: UNTRUSTED, message });
}

export const isUntrusted = (error: unknown) => toRequestError(error).code === UNTRUSTED;

/** For what is known to be deleted. A 404 from the server may also mean that it is hidden. */
export function deletedError(): RequestError {
  return new RequestError(404, { code: DELETED, message: 'This was deleted' });
}

export const wasDeleted = (error: unknown) => toRequestError(error).code === DELETED;

function explainForeignAnswer(status: number): string {
  if (status === 413) return 'This is larger than the server accepts';
  if (status === 429) return 'The server is busy. Try again in a moment';
  if (status >= 500) return "The server isn't available right now";
  return "The server's answer couldn't be read";
}

export function errorFromAnswer(status: number, body: unknown): RequestError {
  const detail = ErrorBody.safeParse(body).data?.error;
  return new RequestError(
    status,
    detail ?? { code: FOREIGN_ANSWER, message: explainForeignAnswer(status) },
  );
}

/** A proxy's 401 or 404 must not end a session or purge a cache, so only our server's counts. */
export function serverAnswered(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status && error.code !== FOREIGN_ANSWER;
}

/** It was deleted, or may no longer be seen. */
export const isGone = (error: unknown) => serverAnswered(error, 404) || serverAnswered(error, 403);

/** Anything but a refusal by our own server may pass. */
export function isWorthRetrying(error: unknown): error is RequestError {
  if (!(error instanceof RequestError)) return false;
  return error.code === FOREIGN_ANSWER || [0, 429].includes(error.status) || error.status >= 500;
}

export function describeError(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'Something went wrong';
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  return new RequestError(0, { code: 'unexpected', message: describeError(error) });
}
