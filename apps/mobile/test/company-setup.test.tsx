import { screen } from '@testing-library/react-native';
import { createCompanyFixture, createFirstAdmin } from '../../api/test/support/company-fixture.ts';
import { createAssignedLoad } from '../../api/test/support/order-builders.ts';
import { enterText, openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { saveRecord } from './support/records';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ timeZone: 'America/Chicago' }],
}));

async function submitCompany() {
  await enterText('Company name', 'Prairie Ready Mix');
  await pressButton('Create company');
  await screen.findByRole('heading', { name: 'Plants' });
}

it("creates the company with the country, time zone and unit of the phone's region", async () => {
  const admin = await createFirstAdmin(api);
  await launchApp(admin);

  await submitCompany();

  expect((await admin.get('/company')).body).toMatchObject({
    country: 'US',
    timezone: 'America/Chicago',
    volume_unit: 'yd3',
  });
});

it('selects the time zone of a country that has only one', async () => {
  await launchApp(await createFirstAdmin(api));

  await pressButton('Country');
  await enterText('Search', 'Poland');
  await pressButton('Poland');

  expect(await screen.findByText(/^Warsaw/)).toBeOnTheScreen();
});

it('goes back from Plants to the checklist', async () => {
  await launchApp(await createFirstAdmin(api));
  await submitCompany();

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Setup' })).toBeOnTheScreen();
  expect(await screen.findByText('0 of 6')).toBeOnTheScreen();
});

it("returns to the checklist after a step's record is saved", async () => {
  await launchApp(await createFirstAdmin(api));
  await submitCompany();
  await pressButton('Back');

  await pressButton('Add a truck');
  await saveRecord({ Plate: 'MX-204', 'Drum capacity': '10' });

  expect(await screen.findByLabelText('Add a truck: done')).toBeOnTheScreen();
});

it('hides the checklist once the first order exists', async () => {
  const fixture = await createCompanyFixture(api);
  await createAssignedLoad(fixture);
  await launchApp(fixture.admin);

  await openMenuItem('Setup');

  await screen.findByText('Company settings');
  expect(screen.queryByText('Get ready to deliver')).not.toBeOnTheScreen();
});

it('shows a changed company name after saving the settings', async () => {
  await launchApp((await createCompanyFixture(api)).admin);
  await openMenuItem('Setup');

  await pressButton(/Company settings/);
  await enterText('Company name', 'Northgate Ready Mix');
  await pressButton('Save');

  expect(await screen.findByText('Northgate Ready Mix')).toBeOnTheScreen();
});
