import type { ErrorCode, ErrorDetails } from '@pourpace/shared/schemas/errors';

/** An error that is sent to the client. `message` is for programmers; the app builds its text from the rest. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(table: string, id: string): ApiError {
  return new ApiError('not_found', `No record with id ${id} in ${table}`);
}

/** A `validation_failed` error for a rule that a request schema cannot check by itself. */
export function createFieldError(field: string, reason: string, message: string): ApiError {
  return new ApiError('validation_failed', `${field}: ${message}`, { reason, fields: [{ field, message }] });
}

export function createInvalidStateError(reason: string, message: string): ApiError {
  return new ApiError('invalid_state', message, { reason });
}

export function createNoCompanyAccessError(): ApiError {
  return new ApiError('no_company_access', 'No company access');
}
