import { hasPermission, STAFF_ROLES, type Permission } from '@pourpace/shared/rules/permissions';
import type { Role } from '@pourpace/shared/schemas/users';
import type { Account } from '../modules/auth/accounts.ts';

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** Distinct from the user's room, because loads keep naming a user who is no longer a driver. */
function getDriverRoom(driverId: string): string {
  return `driver:${driverId}`;
}

function getCustomerRoom(customerId: string): string {
  return `customer:${customerId}`;
}

/** A company's room is divided by role, because staff roles differ in what they may read. */
function getCompanyRoom(companyId: string, role: Role): string {
  return `company:${companyId}:${role}`;
}

/** The rooms of the company's staff whose role has `permission`. */
export function getStaffRooms(companyId: string, permission: Permission): string[] {
  return STAFF_ROLES.filter((role) => hasPermission(role, permission)).map((role) => getCompanyRoom(companyId, role));
}

/**
 * The audience of an order's event: staff with `permission`, the order's customer and `driverIds`.
 * It is computed per event, so a driver who loses a load has no membership to revoke.
 */
export function getOrderRooms(
  order: { company_id: string; customer_id: string },
  permission: Permission,
  driverIds: string[],
): string[] {
  return [
    ...getStaffRooms(order.company_id, permission),
    getCustomerRoom(order.customer_id),
    ...driverIds.map(getDriverRoom),
  ];
}

/** The rooms that a socket of `account` joins. */
export function getAccountRooms({ id, role, company_id, customer_id }: Account): string[] {
  if (customer_id) return [getUserRoom(id), getCustomerRoom(customer_id)];
  if (role === 'driver') return [getUserRoom(id), getDriverRoom(id)];
  if (company_id && STAFF_ROLES.includes(role)) return [getUserRoom(id), getCompanyRoom(company_id, role)];
  return [getUserRoom(id)];
}
