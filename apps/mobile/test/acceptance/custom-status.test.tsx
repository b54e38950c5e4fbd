import { screen } from '@testing-library/react-native';
import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createLoadAtStatus } from '../../../api/test/support/order-builders.ts';
import { pressButton } from '../support/actions';
import { api } from '../support/api';
import { launchApp } from '../support/phone';
import { addStatus, openStatusEditor } from '../support/trip-statuses';

it('acceptance check 9: "Washing", added by the admin, is offered on the driver\'s next load', async () => {
  const fixture = await createCompanyFixture(api);
  const adminPhone = await openStatusEditor(fixture.admin);

  await addStatus('Washing');
  await pressButton('Save');
  await screen.findByText('Trip statuses saved');
  adminPhone.killApp();
  await createLoadAtStatus(fixture, 'Pouring');
  await launchApp(fixture.driver);

  expect(await screen.findByRole('button', { name: 'Washing' })).toBeOnTheScreen();
});
