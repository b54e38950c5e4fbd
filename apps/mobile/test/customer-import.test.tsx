import { MAX_IMPORT_BYTES } from '@pourpace/shared/schemas/imports';
import { screen } from '@testing-library/react-native';
import { createCompanyFixture } from '../../api/test/support/company-fixture.ts';
import { openMenuItem, pressButton } from './support/actions';
import { api } from './support/api';
import { launchApp } from './support/phone';

async function previewFile(content, fileValues = {}) {
  const { dispatcher } = await createCompanyFixture(api);
  const phone = await launchApp(dispatcher);
  const bytes = Buffer.from(content);
  const file = { name: 'customers.csv', sizeBytes: bytes.length, readBytes: async () => bytes, ...fileValues };
  phone.device.files.pickFile.mockResolvedValue(file);
  await openMenuItem('Customers');
  await pressButton('Import');
  await pressButton('Choose a CSV file');
  return phone;
}

it('lists the imported customers after the preview is confirmed', async () => {
  await previewFile('Name;Phone\nElm Homes;0161 496');

  await pressButton('Import now');

  expect(await screen.findByRole('button', { name: /Elm Homes/ })).toBeOnTheScreen();
});

it('shows errors by row instead of offering the import', async () => {
  await previewFile('name,email\nElm Homes,\nOak Homes,office');

  expect(await screen.findByText('Row 3 · Email')).toBeOnTheScreen();
  expect(screen.getByText('“office” is not one email address.')).toBeOnTheScreen();
  expect(screen.queryByText('Import now')).toBeNull();
});

it('says when the file has nothing new', async () => {
  await previewFile('name\nHarbor Builders');

  expect(await screen.findByText('You already have everything in this file')).toBeOnTheScreen();
});

it('imports in the encoding that the user picks', async () => {
  await previewFile(Buffer.from('name\nY\xFDlmaz Yap\xFD', 'latin1'));

  await pressButton(/Are the letters right/);
  await pressButton('Turkish');
  await screen.findByText('Yılmaz Yapı');
  await pressButton('Import now');

  expect(await screen.findByRole('button', { name: /^Yılmaz Yapı/ })).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const { network } = await previewFile('name', { sizeBytes: MAX_IMPORT_BYTES + 1 });

  expect(await screen.findByText(/It is larger than 5 MB/)).toBeOnTheScreen();
  expect(network.requests).not.toContainEqual(expect.stringContaining('/imports'));
});
