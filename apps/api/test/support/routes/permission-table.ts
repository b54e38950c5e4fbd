import type { Role } from '@pourpace/shared/schemas/users';

export const ALL_ROLES: Role[] = ['admin', 'dispatcher', 'manager', 'quality', 'driver', 'customer'];

/**
 * The product's permission table, in the order of ALL_ROLES. It is independent of the server's own table on purpose.
 * Drivers and customers have their access to own records only. `embedded` means only as part of another resource.
 */
const ACCESS_BY_RESOURCE = {
  settings: ['write', 'read', 'read', 'read', 'embedded', 'none'],
  mixes: ['write', 'write', 'read', 'write', 'embedded', 'embedded'],
  customers: ['write', 'write', 'read', 'read', 'embedded', 'embedded'],
  orders: ['write', 'write', 'read', 'read', 'embedded', 'read'],
  loads: ['write', 'write', 'read', 'read', 'read', 'read'],
  positions: ['read', 'read', 'read', 'none', 'send', 'read'],
  samples: ['write', 'read', 'read', 'write', 'none', 'none'],
  certificates: ['write', 'read', 'read', 'write', 'none', 'read'],
  reports: ['read', 'read', 'read', 'none', 'none', 'none'],
  messages: ['write', 'write', 'read', 'none', 'write', 'write'],
};
export type Resource = keyof typeof ACCESS_BY_RESOURCE;

export function listReaders(resource: Resource): Role[] {
  return ALL_ROLES.filter((_, index) => ['read', 'write'].includes(ACCESS_BY_RESOURCE[resource][index]));
}

export function listWriters(resource: Resource): Role[] {
  return ALL_ROLES.filter((_, index) => ACCESS_BY_RESOURCE[resource][index] === 'write');
}

/** The roles that read all of the company's records of `resource`. */
export function listStaffReaders(resource: Resource): Role[] {
  return listReaders(resource).filter((role) => role !== 'driver' && role !== 'customer');
}
