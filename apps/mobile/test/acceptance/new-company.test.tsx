import { screen } from '@testing-library/react-native';
import { createFirstAdmin } from '../../../api/test/support/company-fixture.ts';
import { enterText, openMenuItem, pressButton } from '../support/actions';
import { api } from '../support/api';
import { launchApp } from '../support/phone';
import { saveRecord } from '../support/records';

it('acceptance check 1: the records of a new company are in their lists after a restart', async () => {
  const phone = await launchApp(await createFirstAdmin(api));
  await enterText('Company name', 'Northgate Concrete');
  await pressButton('Create company');

  await pressButton('Add plant');
  await saveRecord({ 'Plant name': 'North Plant', Coordinates: '53.5203, -2.2268' });
  await pressButton('Back');
  await pressButton(/^Trucks/);
  await pressButton('Add truck');
  await saveRecord({ Plate: 'MX-204', 'Drum capacity': '8' });
  await pressButton('Back');
  await pressButton(/^Mixes/);
  await pressButton('Add mix');
  await saveRecord({ 'Mix code': 'C30/37', 'Target strength': '30', Slump: '120', 'Maximum aggregate': '20' });
  await pressButton('Back');
  await pressButton(/^Customers/);
  await pressButton('Add customer');
  await saveRecord({ 'Customer name': 'Harbor Builders' });
  await pressButton('Add site');
  await saveRecord({ 'Site name': 'Harbor Tower', Coordinates: '53.4706, -2.2962' });
  await phone.restartApp();

  await openMenuItem('Setup');
  await pressButton(/^Plants/);
  expect(await screen.findByText('North Plant')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Trucks/);
  expect(await screen.findByRole('button', { name: /MX-204/ })).toHaveTextContent(/8\.00/);
  await pressButton('Back');
  await pressButton(/^Mixes/);
  expect(await screen.findByText('C30/37')).toBeOnTheScreen();
  await pressButton('Back');
  await pressButton(/^Customers/);
  await pressButton(/Harbor Builders/);
  expect(await screen.findByText('Harbor Tower')).toBeOnTheScreen();
});
