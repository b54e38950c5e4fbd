import { randomUUID } from 'node:crypto';
import type { TokenPair } from '@pourpace/shared/schemas/auth';
import type { Company, CompanyInput } from '@pourpace/shared/schemas/company';
import type { Customer } from '@pourpace/shared/schemas/customers';
import type { MixDesign } from '@pourpace/shared/schemas/mix-designs';
import type { Plant } from '@pourpace/shared/schemas/plants';
import type { Site } from '@pourpace/shared/schemas/sites';
import type { TripStatus, Workflow } from '@pourpace/shared/schemas/trip-statuses';
import type { Truck, TruckInput } from '@pourpace/shared/schemas/trucks';
import type { InvitedUser, Profile, Role, UserInvitation } from '@pourpace/shared/schemas/users';
import { createApiClient, getBody, type ApiClient, type ApiTarget } from './api-client.ts';

const PASSWORD = 'correct horse battery';
const NAMES_BY_ROLE: Record<Role, string> = {
  admin: 'Ada Admin',
  dispatcher: 'Dana Dispatch',
  driver: 'Dario Driver',
  quality: 'Quinn Quality',
  manager: 'Mara Manager',
  customer: 'Casey Customer',
};

export interface TestUser extends ApiClient, TokenPair {
  id: string;
  name: string;
  email: string;
  password: string;
}

export interface CustomerFixture {
  customer: Customer;
  site: Site;
  customerUser: TestUser;
}

export interface CompanyFixture extends CustomerFixture {
  company: Company;
  admin: TestUser;
  dispatcher: TestUser;
  driver: TestUser;
  plant: Plant;
  truck: Truck;
  mix: MixDesign;
  statuses: TripStatus[];
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

async function acceptInvitation(url: string, code: string, name: string): Promise<TestUser> {
  const tokens = await getBody<TokenPair>(
    createApiClient(url).post('/auth/accept-invitation', { code, name, password: PASSWORD }),
  );
  const client = createApiClient(url, tokens.access_token);
  const { id, email } = await getBody<Profile>(client.get('/me'));
  return { ...client, ...tokens, id, name, email, password: PASSWORD };
}

/** A signed-in admin who has no company yet. */
export async function createFirstAdmin(target: ApiTarget): Promise<TestUser> {
  return acceptInvitation(target.url, await target.inviteFirstAdmin(generateEmail()), NAMES_BY_ROLE.admin);
}

export async function createUser(admin: TestUser, role: Role, values: Partial<UserInvitation> = {}): Promise<TestUser> {
  const invitedUser = await getBody<InvitedUser>(admin.post('/users', { email: generateEmail(), role, ...values }));
  return acceptInvitation(admin.url, invitedUser.invitation_code, values.name ?? NAMES_BY_ROLE[role]);
}

export function createTruck(admin: TestUser, values: Partial<TruckInput> = {}): Promise<Truck> {
  return getBody(admin.post('/trucks', { plate: `MX-${randomUUID().slice(0, 6)}`, capacity: '8', ...values }));
}

export async function createCustomerFixture(
  admin: TestUser,
  { name = 'Harbor Builders', siteName = 'Harbor Tower' } = {},
): Promise<CustomerFixture> {
  const customer = await getBody<Customer>(admin.post('/customers', { name }));
  const site = await getBody<Site>(
    admin.post('/sites', {
      customer_id: customer.id,
      name: siteName,
      address: '14 Quay Road',
      lat: 53.4706,
      lng: -2.2962,
      instructions: 'Gate B. Reverse to the pump.',
      contact_name: 'Sam Site',
      contact_phone: '+44 161 496 0100',
    }),
  );
  return { customer, site, customerUser: await createUser(admin, 'customer', { customer_id: customer.id }) };
}

/** A new company, in UTC by default, with one of everything that an order needs. */
export async function createCompanyFixture(
  target: ApiTarget,
  values: Partial<CompanyInput> = {},
): Promise<CompanyFixture> {
  const admin = await createFirstAdmin(target);
  const company = await getBody<Company>(
    admin.post('/company', {
      name: 'Northgate Concrete',
      country: 'GB',
      timezone: 'UTC',
      volume_unit: 'm3',
      ...values,
    }),
  );
  const [dispatcher, driver, customerFixture, plant, mix, workflow] = await Promise.all([
    createUser(admin, 'dispatcher'),
    createUser(admin, 'driver'),
    createCustomerFixture(admin),
    getBody<Plant>(
      admin.post('/plants', { name: 'North Plant', address: '2 Quarry Lane', lat: 53.5203, lng: -2.2268 }),
    ),
    getBody<MixDesign>(
      admin.post('/mix-designs', { code: 'C30/37', target_strength_mpa: '30', slump_mm: 120, max_aggregate_mm: 20 }),
    ),
    getBody<Workflow>(admin.get('/trip-statuses')),
  ]);
  const truck = await createTruck(admin, { plate: 'MX-204', plant_id: plant.id, default_driver_id: driver.id });
  return { ...customerFixture, company, admin, dispatcher, driver, plant, truck, mix, statuses: workflow.items };
}
