import { beforeEach, expect, it, vi } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCustomerFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createDraftOrder } from './support/order-builders.ts';
import { readPdfPages } from './support/pdf.ts';
import {
  createIssuedCertificate,
  createQualityFixture,
  createSample,
  fetchCertificates,
  type QualityFixture,
} from './support/quality-builders.ts';

const server = await startServerForFile();
let fixture: QualityFixture;

beforeEach(async () => {
  fixture = await createQualityFixture(server);
});

/** An interim certificate with 60 specimens. */
async function createLongCertificate() {
  const firstSample = await createSample(fixture, { specimen_count: 20 });
  const values = { load_id: firstSample.load_id, specimen_count: 20 };
  const samples = [firstSample, await createSample(fixture, values), await createSample(fixture, values)];
  const [{ id }] = await fetchCertificates(fixture, firstSample);
  const certificate = await getBody(fixture.technician.post(`/certificates/${id}/issue`));
  return { certificate, specimens: samples.flatMap((sample) => sample.specimens) };
}

it('gives the customer and staff the same PDF straight after issue', async () => {
  const { certificate } = await createIssuedCertificate(fixture);

  const [customerFile, staffFile] = await Promise.all([
    getBody(fixture.customerUser.get(certificate.pdf_path)),
    getBody(fixture.dispatcher.get(certificate.pdf_path)),
  ]);

  expect(customerFile.subarray(0, 4).toString()).toBe('%PDF');
  expect(customerFile.equals(staffFile)).toBe(true);
});

it('stores the PDF without a download', async () => {
  const { certificate } = await createIssuedCertificate(fixture);
  const fileQuery = server.context.db
    .selectFrom('certificate_files')
    .select('state')
    .where('certificate_id', '=', certificate.id);

  const file = await vi.waitUntil(() => fileQuery.executeTakeFirst(), { timeout: 20_000 });

  expect(file.state).toBe('issued');
});

it('marks a failing certificate "Non-conforming"', async () => {
  const { certificate } = await createIssuedCertificate(fixture, 27);

  const [firstPage] = await readPdfPages(fixture.customerUser.get(certificate.pdf_path));

  expect(firstPage).toContain('Non-conforming');
});

it.each(['Şişli Łódź Бетон', '<b>A&B</b>'])('prints the name %s unchanged', async (name) => {
  await getBody(fixture.admin.patch(`/customers/${fixture.customer.id}`, { name }));
  const { certificate } = await createIssuedCertificate(fixture);

  const [firstPage] = await readPdfPages(fixture.technician.get(certificate.pdf_path));

  expect(firstPage).toContain(name);
});

it('prints 60 specimens over several pages', async () => {
  const { certificate, specimens } = await createLongCertificate();

  const pages = await readPdfPages(fixture.technician.get(certificate.pdf_path));

  expect(pages[1]).toContain(`Page 2 of ${pages.length}`);
  expect(specimens.filter(({ label }) => pages.join().includes(label))).toHaveLength(60);
});

it('marks every page VOID once the certificate is void', async () => {
  const { certificate } = await createLongCertificate();
  await getBody(fixture.technician.get(certificate.pdf_path));

  await getBody(fixture.technician.post(`/certificates/${certificate.id}/void`, { reason: 'Wrong site' }));

  const pages = await readPdfPages(fixture.technician.get(certificate.pdf_path));
  expect(pages.filter((page) => !page.includes('VOID'))).toEqual([]);
});

it('has no PDF for a pending certificate', async () => {
  const [{ id }] = await fetchCertificates(fixture, await createSample(fixture));

  const response = await fixture.technician.get(`/certificates/${id}/pdf`);

  expect(response.body.error.details.reason).toBe('certificate_pending');
});

it('lists neither a void nor a pending certificate for the customer', async () => {
  const { certificate } = await createIssuedCertificate(fixture);

  await getBody(fixture.technician.post(`/certificates/${certificate.id}/void`, { reason: 'Wrong site' }));

  expect((await getBody(fixture.customerUser.get('/certificates'))).items).toEqual([]);
});

it('finds a certificate by its number', async () => {
  // This order takes the order number that equals the first certificate's number.
  await createDraftOrder(fixture);
  const { certificate } = await createIssuedCertificate(fixture);
  await createIssuedCertificate(fixture);

  const { items } = await getBody(fixture.customerUser.get(`/certificates?search=${certificate.number}`));

  expect(items).toMatchObject([{ id: certificate.id }]);
});

it("hides another customer's certificate", async () => {
  const { certificate } = await createIssuedCertificate(fixture);

  const { customerUser } = await createCustomerFixture(fixture.admin, { name: 'Elm Trust' });

  expect((await customerUser.get(`/certificates?order_id=${certificate.order_id}`)).body.items).toEqual([]);
  expect((await customerUser.get(`/certificates/${certificate.id}`)).status).toBe(404);
  expect((await customerUser.get(certificate.pdf_path)).status).toBe(404);
});

it("hides another company's certificate", async () => {
  const { certificate } = await createIssuedCertificate(fixture);

  const { technician } = await createQualityFixture(server);

  expect((await technician.get(certificate.pdf_path)).status).toBe(404);
  expect((await technician.post(`/certificates/${certificate.id}/void`, { reason: 'Wrong site' })).status).toBe(404);
});

it.each(['issue', 'void'])('forbids a dispatcher to %s a certificate', async (action) => {
  const { certificate } = await createIssuedCertificate(fixture);

  const response = await fixture.dispatcher.post(`/certificates/${certificate.id}/${action}`, { reason: 'Wrong site' });

  expect(response.status).toBe(403);
});
