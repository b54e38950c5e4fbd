import { screen } from '@testing-library/react-native';
import { getBody } from '../../api/test/support/api-client.ts';
import {
  createIssuedCertificate,
  createQualityFixture,
  createSample,
} from '../../api/test/support/quality-builders.ts';
import { openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { openOrder } from './support/orders';
import { launchApp } from './support/phone';
import { waitForSharedFile } from './support/shared-files';

/** Opens the only certificate that `user` sees. */
async function openCertificate(user) {
  const phone = await launchApp(user);
  await openMenuItem('Certificates');
  await pressButton(/ · Order .+ · C30\/37$/);
  await screen.findByText('Rule applied');
  return phone;
}

it('shares a pending certificate as a preview that the phone renders', async () => {
  const fixture = await createQualityFixture(api);
  await createSample(fixture);
  const phone = await openCertificate(fixture.technician);

  await pressButton('Share preview');

  expect(await waitForSharedFile(phone)).toMatchObject({ name: 'certificate-preview', type: 'pdf' });
  expect(phone.device.files.renderPdf).toHaveBeenCalledWith(expect.stringContaining('has not been issued'));
});

it('issues an interim certificate after a confirmation', async () => {
  const fixture = await createQualityFixture(api);
  await createSample(fixture);
  await openCertificate(fixture.technician);

  await pressButton('Issue');
  await pressButton('Issue certificate');

  expect(await screen.findByText('Interim certificate')).toBeOnTheScreen();
});

it('shows no verdict on a certificate that was voided', async () => {
  const fixture = await createQualityFixture(api);
  await createIssuedCertificate(fixture);
  await openCertificate(fixture.technician);

  await pressButton('Void');
  await pressButton('Wrong order details');
  await pressButton('Void certificate');

  expect(await screen.findByText('This certificate is void')).toBeOnTheScreen();
  expect(screen.queryByText('Conforming')).toBeNull();
});

it('offers a dispatcher no Void action', async () => {
  const fixture = await createQualityFixture(api);
  await createIssuedCertificate(fixture);

  await openCertificate(fixture.dispatcher);

  expect(screen.queryByRole('button', { name: 'Void' })).toBeNull();
});

it('opens a certificate from its order', async () => {
  const fixture = await createQualityFixture(api);
  const { certificate } = await createIssuedCertificate(fixture);
  await openOrder(fixture.dispatcher, { number: certificate.order_number });

  await pressButton(`No. ${certificate.number}`);

  expect(await screen.findByText('Rule applied')).toBeOnTheScreen();
});

it('withdraws the certificate that a customer has open when it is voided', async () => {
  const fixture = await createQualityFixture(api);
  const { certificate } = await createIssuedCertificate(fixture);
  await openCertificate(fixture.customerUser);

  await getBody(fixture.technician.post(`/certificates/${certificate.id}/void`, { reason: 'Wrong site' }));

  expect(await screen.findByText('This certificate is no longer valid')).toBeOnTheScreen();
});
