import type { Role } from '../schemas/users.ts';

export const STAFF_ROLES: Role[] = ['admin', 'dispatcher', 'manager', 'quality'];

/** A permission opens an endpoint; the endpoint's query then limits drivers and customers to their own records. */
const ROLES_BY_PERMISSION = {
  // The company, plants, trucks, users, trip statuses and test standards.
  'settings:read': STAFF_ROLES,
  'settings:write': ['admin'],
  'mixes:read': STAFF_ROLES,
  'mixes:write': ['admin', 'dispatcher', 'quality'],
  'customers:read': STAFF_ROLES,
  'customers:write': ['admin', 'dispatcher'],
  'orders:read': [...STAFF_ROLES, 'customer'],
  'orders:write': ['admin', 'dispatcher'],
  'loads:read': [...STAFF_ROLES, 'driver', 'customer'],
  'loads:write': ['admin', 'dispatcher'],
  'dispatch:read': STAFF_ROLES,
  'trips:read': [...STAFF_ROLES, 'driver'],
  'trips:write': ['admin', 'dispatcher', 'driver'],
  'trips:drive': ['driver'],
  'positions:read': ['admin', 'dispatcher', 'manager', 'customer'],
  'quality:read': STAFF_ROLES,
  'quality:write': ['admin', 'quality'],
  'certificates:read': [...STAFF_ROLES, 'customer'],
  'reports:read': ['admin', 'dispatcher', 'manager'],
  'messages:read': ['admin', 'dispatcher', 'manager', 'driver', 'customer'],
  'messages:write': ['admin', 'dispatcher', 'driver', 'customer'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  const permittedRoles: Role[] = ROLES_BY_PERMISSION[permission];
  return permittedRoles.includes(role);
}
