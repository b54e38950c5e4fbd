import { screen } from '@testing-library/react-native';
import { createCompanyFixture, createUser } from '../../../api/test/support/company-fixture.ts';
import { advanceLoad, createConfirmedOrder, putAssignment } from '../../../api/test/support/order-builders.ts';
import { openMenuItem } from '../support/actions';
import { api } from '../support/api';
import { launchApp } from '../support/phone';

it('acceptance check 12: three delivered loads of 8, 8 and 3 total 19.00', async () => {
  const fixture = await createCompanyFixture(api);
  for (const load of (await createConfirmedOrder(fixture, { volume: '19' })).loads) {
    await putAssignment(fixture, load);
    await advanceLoad(fixture, load, 'Delivered');
  }
  await launchApp(await createUser(fixture.admin, 'manager'));

  await openMenuItem('Reports');

  await screen.findByText('By day');
  const [headlineTotal] = screen.getAllByText(/^\d+\.\d\d$/);
  expect(headlineTotal).toHaveTextContent('19.00');
});
