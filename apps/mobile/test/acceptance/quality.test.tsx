import { screen } from '@testing-library/react-native';
import { getBody } from '../../../api/test/support/api-client.ts';
import {
  createQualityFixture,
  createSample,
  getLastAgeSpecimens,
  putResult,
} from '../../../api/test/support/quality-builders.ts';
import { enterText, pressButton } from '../support/actions';
import { api } from '../support/api';
import { launchApp } from '../support/phone';
import { waitForSharedFile } from '../support/shared-files';

it('acceptance check 10: 530 kN on 17,671 mm² shows 30.0 MPa', async () => {
  const fixture = await createQualityFixture(api);
  const [specimen] = getLastAgeSpecimens(await createSample(fixture));
  await launchApp(fixture.technician);
  await pressButton(specimen.label);

  await enterText('Break load', '530');
  await enterText('Area', '17,671');

  expect(await screen.findByText('30.0 MPa')).toBeOnTheScreen();
});

it('acceptance check 11: saving the last result issues a certificate that the customer downloads', async () => {
  const fixture = await createQualityFixture(api);
  const [testedSpecimen, lastSpecimen] = getLastAgeSpecimens(await createSample(fixture));
  await getBody(putResult(fixture, testedSpecimen, 33));
  const technicianPhone = await launchApp(fixture.technician);

  await pressButton(lastSpecimen.label);
  await enterText('Break load', '600');
  await pressButton('Save and next');
  await screen.findByText(`${lastSpecimen.label} saved: 34.0 MPa`);
  technicianPhone.killApp();

  const customerPhone = await launchApp(fixture.customerUser);
  await pressButton('Past');
  await pressButton('Harbor Tower');
  await pressButton('Conforming');
  await pressButton('Share PDF');
  expect(await waitForSharedFile(customerPhone)).toMatchObject({ type: 'pdf', text: expect.stringMatching(/^%PDF/) });
});
