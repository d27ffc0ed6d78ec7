import type { ErrorDetail } from '@pgc/shared';

/** A refusal whose message is fit to show to a person. */
export class ApiError extends Error {
  readonly detail: ErrorDetail;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    extra: Pick<ErrorDetail, 'field' | 'retry_after_ms'> = {},
  ) {
    super(message);
    this.detail = { code, message, ...extra };
  }
}

/** Also the answer for something that exists but that the caller may not see. */
export const notFound = (thing: string) =>
  new ApiError(404, 'not_found', `This ${thing} isn't available`);

export const forbidden = (message: string) => new ApiError(403, 'forbidden', message);

export const invalid = (message: string, field?: string) =>
  new ApiError(400, 'invalid', message, { field });

export const unavailable = () =>
  new ApiError(503, 'unavailable', "The server can't do that just now. Try again shortly.");
