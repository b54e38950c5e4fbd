import { fireEvent, screen } from '@testing-library/react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { advanceLoad, createLoadAtStatus } from '../../api/test/support/order-builders.ts';
import { formatRange, getPresetRange } from '../src/components/reports/report-ranges';
import { openMenuItem, pressButton, selectOption } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';
import { waitForSharedFile } from './support/shared-files';

async function openReportsWithOneLoad() {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Delivered');
  const phone = await launchApp(fixture.admin);
  await openMenuItem('Reports');
  return { load, phone };
}

it("updates Today's delivered volume without a refresh", async () => {
  const fixture = await createCompanyFixture(api);
  const load = await createLoadAtStatus(fixture, 'Pouring');
  await launchApp(fixture.admin);
  await screen.findByText('0.00');

  await advanceLoad(fixture, load, 'Delivered');

  expect(await screen.findByText('8.00')).toBeOnTheScreen();
});

it('passes the ticket export to the share sheet', async () => {
  const { load, phone } = await openReportsWithOneLoad();

  await pressButton('Export CSV');
  await pressButton('Tickets');

  expect((await waitForSharedFile(phone)).text).toContain(`${load.ticket_no},Delivered`);
});

it('shows the value of the tapped bar', async () => {
  await openReportsWithOneLoad();
  const chart = await screen.findByLabelText('Delivered volume');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 40 } });

  expect(screen.getByText('0.00 m³')).toBeOnTheScreen();
});

it('explains a range without loads', async () => {
  await openReportsWithOneLoad();

  await selectOption('Last 7 days', 'Last month');

  expect(await screen.findByText('No loads in this period')).toBeOnTheScreen();
});

it.each([
  ['lastMonth', '2028-03-31', '1 – 29 Feb 2028'],
  ['last7Days', '2027-01-03', '28 Dec 2026 – 3 Jan 2027'],
  ['yesterday', '2027-01-01', '31 Dec 2026'],
])('resolves %s on %s to %s', (preset, today, expectedText) => {
  expect(formatRange(getPresetRange(preset, today))).toBe(expectedText);
});
