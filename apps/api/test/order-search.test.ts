import { expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createQualityFixture, createSample } from './support/quality-builders.ts';

/** More than the search lists by id. */
const MATCHING_CUSTOMER_COUNT = 300;

const server = await startServerForFile();

it.each(['/orders', '/samples', '/certificates'])(
  'searches %s by a word in hundreds of customer names',
  async (path) => {
    const fixture = await createQualityFixture(server);
    const customers = Array.from({ length: MATCHING_CUSTOMER_COUNT }, (_, index) => ({
      company_id: fixture.company.id,
      name: `Pennine ${index}`,
    }));
    await server.context.db.insertInto('customers').values(customers).execute();
    const lastCustomer = await createCustomerFixture(fixture.admin, {
      name: 'Pennine Civils',
      siteName: 'Mill Bridge',
    });
    await createSample(fixture);
    await createSample({ ...fixture, ...lastCustomer });

    const { items } = await getBody(fixture.admin.get(`${path}?search=pennine`));

    expect(items).toMatchObject([{ site_name: 'Mill Bridge' }]);
  },
);
