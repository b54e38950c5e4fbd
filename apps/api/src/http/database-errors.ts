import pg from 'pg';
import { ApiError } from './api-error.ts';

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';
const DATA_EXCEPTION_CLASS = '22';
/** Connection exception, transaction rollback, insufficient resources, prerequisite state, operator intervention. */
const RETRYABLE_CLASSES = ['08', '40', '53', '55', '57'];

const SOCKET_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
];
/** pg raises these without an error code. */
const CONNECTION_ERROR_PATTERN = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return RETRYABLE_CLASSES.includes(code.slice(0, 2));
  return SOCKET_ERROR_CODES.includes(code) || CONNECTION_ERROR_PATTERN.test(error.message);
}

/** Whether PostgreSQL could not represent one of a statement's values. */
export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code?.slice(0, 2) === DATA_EXCEPTION_CLASS;
}

/** Constraints are named `<table>_pkey`, `<table>_[company_id_]<column>_key` or `..._fkey`. */
function getConstraintColumn({ table, constraint = '' }: pg.DatabaseError): string {
  if (constraint.endsWith('_pkey')) return 'id';
  return constraint.replace(`${table}_`, '').replace(/^company_id_|_f?key$/g, '');
}

function convertConstraintError(error: pg.DatabaseError, httpMethod: string): ApiError | null {
  const field = getConstraintColumn(error);
  switch (error.code) {
    case UNIQUE_VIOLATION: {
      const message = `another record in ${error.table} has this value`;
      return new ApiError('duplicate_record', `${field}: ${message}`, { fields: [{ field, message }] });
    }
    case FOREIGN_KEY_VIOLATION:
      return httpMethod === 'DELETE'
        ? new ApiError('record_in_use', `The record is referenced by ${error.table}`, { referenced_by: error.table })
        : new ApiError('not_found', `${field}: no record with this id`);
    case EXCLUSION_VIOLATION: {
      const code = error.constraint === 'loads_driver_window' ? 'driver_conflict' : 'truck_conflict';
      return new ApiError(code, `The load's window violates ${error.constraint}`, { reason: 'window_taken' });
    }
    default:
      return null;
  }
}

/** The client's view of a database error, or null if `error` is none that a client can act on. */
export function convertDatabaseError(error: Error, httpMethod: string): ApiError | null {
  if (isDatabaseUnavailable(error))
    return new ApiError('service_unavailable', 'The database is unavailable; retry the request');
  if (!(error instanceof pg.DatabaseError)) return null;
  if (isDataException(error)) return new ApiError('validation_failed', error.message);
  return convertConstraintError(error, httpMethod);
}
