import type { Role } from '@pourpace/shared/schemas/users';

export const DEV_PASSWORD = 'pourpace-dev';

export const DEV_LOGINS: Record<Role, { email: string; name: string }> = {
  admin: { email: 'admin@northgate.test', name: 'Alison Hart' },
  dispatcher: { email: 'dispatcher@northgate.test', name: 'Priya Nair' },
  driver: { email: 'driver@northgate.test', name: 'Tom Walsh' },
  quality: { email: 'quality@northgate.test', name: 'Marta Kowalska' },
  manager: { email: 'manager@northgate.test', name: 'David Okafor' },
  customer: { email: 'customer@harborbuilders.test', name: 'Sam Whitfield' },
};
