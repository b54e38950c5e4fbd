import type { ErrorBody } from '@pourpace/shared/schemas/errors';
import { t } from 'i18next';
import { ApiError, NetworkError } from '../services/api-errors';

/** The text for the error's `reason` or, if it has none, for its `code`. It can interpolate any of `details`. */
export function describeErrorBody({ code, details }: Pick<ErrorBody, 'code' | 'details'>): string {
  const keys = [`errorReasons.${details.reason}`, `errorCodes.${code}`];
  return t(keys, { replace: details, defaultValue: t('errorCodes.internal_error') });
}

/** Any thrown value, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeErrorBody(error);
  return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
