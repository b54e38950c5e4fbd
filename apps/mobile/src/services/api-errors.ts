import type { ErrorBody, ErrorDetails } from '@pourpace/shared/schemas/errors';

/** The server answered with this API's error body. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(status: number, { code, message, details }: ErrorBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** No response arrived in time, or it came from something other than this API, such as a captive portal. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
