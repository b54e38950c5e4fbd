import { screen } from '@testing-library/react-native';
import { createCompanyFixture } from '../../../api/test/support/company-fixture.ts';
import { createAssignedLoad, createPlannedLoad, getTomorrowAt } from '../../../api/test/support/order-builders.ts';
import { pressButton, selectOption } from '../support/actions';
import { api } from '../support/api';
import { openTomorrowsBoard } from '../support/board';

it('acceptance check 3: a truck assigned at 09:00 cannot be saved on a load at 10:00', async () => {
  const fixture = await createCompanyFixture(api);
  const { order_number } = await createAssignedLoad(fixture, { requested_at: getTomorrowAt('09:00') });
  await createPlannedLoad(fixture, { requested_at: getTomorrowAt('10:00') });
  await openTomorrowsBoard(fixture.dispatcher);

  await pressButton('Harbor Tower, 10:00, 8.00 m³, To assign');
  await selectOption('Truck', 'MX-204');

  expect(await screen.findByText(`MX-204 is on order ${order_number} until 11:00`)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign' })).toBeDisabled();
});
