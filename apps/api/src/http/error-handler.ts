import { HTTP_STATUS_BY_ERROR_CODE } from '@pourpace/shared/schemas/errors';
import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';
import { ApiError, createFieldError } from './api-error.ts';
import { convertDatabaseError } from './database-errors.ts';

const MAX_REPORTED_FIELD_COUNT = 20;

/** Express and its body parsers set `status` on errors that the request caused, and `limit` on a size error. */
type RequestError = Error & { status?: number; limit?: number };

function convertZodError(error: ZodError): ApiError {
  const fields = error.issues
    .slice(0, MAX_REPORTED_FIELD_COUNT)
    .map((issue) => ({ field: issue.path.join('.') || 'body', message: issue.message }));
  const message = fields.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ApiError('validation_failed', message, { fields });
}

function convertError(error: RequestError, request: Request): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return convertZodError(error);
  if (error.status === 413) {
    return new ApiError('payload_too_large', `The request body exceeds ${error.limit} bytes`, {
      limit_bytes: error.limit,
    });
  }
  if (error.status === 400 || error.status === 415) {
    return createFieldError(error instanceof URIError ? 'path' : 'body', 'request_malformed', error.message);
  }
  return convertDatabaseError(error, request.method) ?? new ApiError('internal_error', 'Internal server error');
}

export function handleError(error: Error, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);
  const { code, message, details } = convertError(error, request);
  const status = HTTP_STATUS_BY_ERROR_CODE[code];
  // pino-http logs `response.err` with the request.
  if (status >= 500) response.err = error;
  response.status(status).type('json').json({ error: { code, message, details } });
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
}
