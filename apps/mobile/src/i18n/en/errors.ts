/** By the `code` of an API error. */
export const errorCodes = {
  validation_failed: 'The server did not accept this value.',
  invalid_credentials:
    'No company access with this email and password. Check both, or ask your administrator for an invitation.',
  invalid_token: 'Your session has ended. Sign in again.',
  no_company_access: 'No company access',
  forbidden: 'Your role does not allow this.',
  not_found: 'This record no longer exists, or you have no access to it.',
  truck_conflict: 'This truck has another load at that time.',
  driver_conflict: 'This driver has another load at that time.',
  status_out_of_order: 'This is not the next step of the trip.',
  invalid_state: 'This was changed in the meantime. Check it and try again.',
  record_in_use: 'This is in use, so it can only be deactivated.',
  duplicate_record: 'Another record already has this value.',
  version_conflict: 'Someone else has just changed this. Nothing was overwritten; check their changes first.',
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many attempts. Wait a quarter of an hour, then try again.',
  outside_geofence: 'The position is outside the plant or site.',
  capacity_exceeded: 'This load does not fit in the truck.',
  internal_error: 'Something went wrong on the server. Try again.',
  service_unavailable: 'The server is busy or restarting. Try again in a moment.',
} as const;

/** By `details.reason`, which is more specific than the code. Each topic's file adds its own reasons. */
export const commonErrorReasons = {
  value_required: 'Required',
  record_inactive: 'This one is deactivated. Choose another.',
  not_a_driver: 'Choose an active driver.',
  time_in_past: 'Choose a time in the future.',
  load_state_changed: 'This load was changed in the meantime.',
  order_state_changed: 'This order was changed in the meantime.',
} as const;
