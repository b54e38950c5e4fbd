import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  no_company_access: 403,
  forbidden: 403,
  not_found: 404,
  truck_conflict: 409,
  driver_conflict: 409,
  status_out_of_order: 409,
  invalid_state: 409,
  record_in_use: 409,
  duplicate_record: 409,
  version_conflict: 409,
  payload_too_large: 413,
  outside_geofence: 422,
  capacity_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });

/** `reason` distinguishes the causes of one code; the app selects the user's text by it. */
const errorDetailsSchema = z.looseObject({
  reason: z.string().optional(),
  fields: z.array(fieldErrorSchema).optional(),
});
export type ErrorDetails = z.output<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  // `code` is any string, so that an installed app can read a code that a later server adds.
  error: z.object({ code: z.string(), message: z.string(), details: errorDetailsSchema }),
});
export type ErrorBody = z.output<typeof errorResponseSchema>['error'];
