import type { Customer } from '@pourpace/shared/schemas/customers';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { Role } from '@pourpace/shared/schemas/users';
import type { Company } from '@pourpace/shared/schemas/company';
import { getBody, type ApiClient } from '../../../apps/api/test/support/api-client.ts';
import { COMPANY_NAME, CUSTOMERS, MIX_DESIGNS, PLANTS } from './company-data.ts';
import { DEV_LOGINS, DEV_PASSWORD } from './dev-logins.ts';
import { signInDevUser, type DevServer } from './dev-server.ts';

interface SeedUser {
  name: string;
  email: string;
  role: Role;
  company_id: string | null;
  customer_id?: string;
}

/** Inserted directly, so that seeding sends no invitations. Resolves to the user's id. */
async function insertUser({ context }: DevServer, user: SeedUser): Promise<string> {
  const values = {
    ...user,
    password_hash: await context.passwordHasher.hashPassword(DEV_PASSWORD),
    joined_at: context.clock.getNow(),
  };
  const { id } = await context.db.insertInto('users').values(values).returning('id').executeTakeFirstOrThrow();
  return id;
}

function getDriverEmail(name: string): string {
  return name === DEV_LOGINS.driver.name
    ? DEV_LOGINS.driver.email
    : `${name.toLowerCase().replace(' ', '.')}@northgate.test`;
}

async function seedFleet(server: DevServer, admin: ApiClient, company_id: string): Promise<void> {
  for (const { plant, trucks } of PLANTS) {
    const { id: plant_id } = await getBody<Plant>(admin.post('/plants', plant));
    for (const { driverName: name, ...truck } of trucks) {
      const default_driver_id = await insertUser(server, {
        name,
        email: getDriverEmail(name),
        role: 'driver',
        company_id,
      });
      await getBody(admin.post('/trucks', { ...truck, plant_id, default_driver_id }));
    }
  }
}

async function seedCustomers(server: DevServer, admin: ApiClient, company_id: string): Promise<void> {
  for (const [index, { customer, sites }] of CUSTOMERS.entries()) {
    const { id: customer_id } = await getBody<Customer>(admin.post('/customers', customer));
    for (const site of sites)
      await getBody(admin.post('/sites', { ...site, customer_id, contact_phone: customer.phone }));
    if (index === 0) await insertUser(server, { ...DEV_LOGINS.customer, role: 'customer', company_id, customer_id });
  }
}

/** The company, its users and its master data. */
export async function seedCompany(server: DevServer, timezone: string): Promise<void> {
  await insertUser(server, { ...DEV_LOGINS.admin, role: 'admin', company_id: null });
  const admin = await signInDevUser(server, DEV_LOGINS.admin.email);
  const company = await getBody<Company>(
    admin.post('/company', { name: COMPANY_NAME, country: 'GB', timezone, volume_unit: 'm3' }),
  );

  for (const role of ['dispatcher', 'quality', 'manager'] as const) {
    await insertUser(server, { ...DEV_LOGINS[role], role, company_id: company.id });
  }
  for (const mix of MIX_DESIGNS) await getBody(admin.post('/mix-designs', mix));
  await seedFleet(server, admin, company.id);
  await seedCustomers(server, admin, company.id);
}
