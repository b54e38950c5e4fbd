import type { Role } from '@pourpace/shared/schemas/users';
import { createFieldError } from '../../http/api-error.ts';

/** The `customer_id` to store for `role`: required for a customer, null for every other role. */
export function resolveCustomerId(role: Role, customerId: string | null | undefined): string | null {
  if (role !== 'customer') return null;
  if (!customerId) throw createFieldError('customer_id', 'value_required', 'required when role is customer');
  return customerId;
}
