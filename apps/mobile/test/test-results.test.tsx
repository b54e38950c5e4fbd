import { fireEvent, screen } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import {
  createQualityFixture,
  createSample,
  getDaysAgo,
  putResult,
  saveLastAgeResults,
} from '../../api/test/support/quality-builders.ts';
import { enterText, pressButton, selectTimestamp } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';

/** Opens the result sheet on the first of a new sample's two 28-day specimens. */
async function openResultSheet({ sampleAgeDays = 28, listName = 'Due' } = {}) {
  const fixture = await createQualityFixture(api);
  const sample = await createSample(fixture, { taken_at: getDaysAgo(sampleAgeDays) });
  const phone = await launchApp(fixture.technician);
  await pressButton(listName);
  await pressButton(`${sample.label}-B`);
  return { fixture, sample, phone };
}

it('moves to the next specimen with an empty break load after "Save and next"', async () => {
  const { sample } = await openResultSheet();
  await enterText('Break load', '600');

  await pressButton('Save and next');

  expect(await screen.findByRole('heading', { name: `${sample.label}-C` })).toBeOnTheScreen();
  expect(screen.getByLabelText('Break load')).toHaveDisplayValue('');
});

it('asks before it saves an implausible strength', async () => {
  await openResultSheet();
  await enterText('Break load', '5300');

  await pressButton('Save and next');

  expect(await screen.findByText('Is 299.9 MPa right?')).toBeOnTheScreen();
});

it('saves a result before the due date after a confirmation', async () => {
  const { sample } = await openResultSheet({ sampleAgeDays: 26, listName: 'Upcoming' });
  await enterText('Break load', '600');
  await pressButton('Save and next');
  await screen.findByText(/its actual age of 26 days/);

  await pressButton('Save anyway');

  expect(await screen.findByText(`${sample.label}-B saved: 34.0 MPa`)).toBeOnTheScreen();
});

it('applies an earlier test time to one overdue specimen only', async () => {
  const { fixture, sample } = await openResultSheet({ sampleAgeDays: 30 });
  const earlierTime = getDaysAgo(2);
  await selectTimestamp('Time of the test, if not just now', earlierTime);

  for (const letter of ['B', 'C']) {
    await enterText('Break load', '600');
    await pressButton('Save and next');
    await screen.findByText(`${sample.label}-${letter} saved: 34.0 MPa`);
  }

  const { specimens } = await getBody(fixture.technician.get(`/samples/${sample.id}`));
  expect(specimens.filter(({ tested_at }) => tested_at === earlierTime)).toMatchObject([
    { label: `${sample.label}-B` },
  ]);
});

it('keeps the break load when saving fails', async () => {
  const { phone } = await openResultSheet();
  await enterText('Break load', '600');
  phone.network.goOffline();

  await pressButton('Save and next');

  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Break load')).toHaveDisplayValue('600');
});

it('removes a voided specimen from the due count', async () => {
  await openResultSheet();
  await screen.findByText(/^2 specimens today/);

  await pressButton('Specimen lost or damaged');
  await pressButton('Lost');
  await pressButton('Void specimen');

  expect(await screen.findByText(/^1 specimen today/)).toBeOnTheScreen();
});

it('shows the earlier value and the reason after a correction', async () => {
  const fixture = await createQualityFixture(api);
  const [specimen] = (await createSample(fixture)).specimens;
  await getBody(putResult(fixture, specimen, 18));
  await launchApp(fixture.technician);
  await pressButton('Tested');
  await pressButton('18.0 MPa');
  await pressButton(/60% of target/);

  await enterText('Break load', '381');
  await enterText('Reason for the correction', 'Digits swapped');
  await pressButton('Save correction');

  expect(await screen.findByText('Corrected from 18.0 MPa')).toBeOnTheScreen();
  expect(screen.getByText(/^Reason: Digits swapped/)).toBeOnTheScreen();
});

it("selects the tapped sample in a mix's strength chart", async () => {
  const fixture = await createQualityFixture(api);
  const firstSample = await createSample(fixture, { taken_at: getDaysAgo(30) });
  await saveLastAgeResults(fixture, firstSample, 32);
  await saveLastAgeResults(fixture, await createSample(fixture), 36);
  await launchApp(fixture.technician);
  await pressButton('Tested');
  await pressButton('36.0 MPa');
  await pressButton('Strength chart');
  const chart = await screen.findByLabelText('Mean strength of each sample');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 60 } });

  expect(await screen.findByText(`Sample ${firstSample.label}`)).toBeOnTheScreen();
  expect(screen.getByText('32.00 MPa')).toBeOnTheScreen();
});
