import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { readCustomerFile } from '../src/modules/imports/customer-file.ts';
import { validateRows } from '../src/modules/imports/row-validation.ts';

const HEADER = 'name;tax_id;phone;email;site_name;site_address;site_lat;site_lng';
const ROW = 'Müller Bau GmbH;DE 0123;030 555;info@example.test;Schule;Hauptstraße 5, Berlin;52,52;13,405';
const FILE = `${HEADER}\r\n${ROW}\r\n`;
const CUSTOMER = {
  name: 'Müller Bau GmbH',
  tax_id: 'DE 0123',
  phone: '030 555',
  email: 'info@example.test',
  site: { name: 'Schule', address: 'Hauptstraße 5, Berlin', lat: 52.52, lng: 13.405 },
};

function readCustomers(content, encoding?) {
  const file = readCustomerFile(Buffer.from(content), encoding);
  const { rows, errors } = validateRows(file.rows);
  return { customers: rows.map((row) => row.customer), errors: [...file.errors, ...errors] };
}

it.each([
  ['semicolons and decimal commas', FILE],
  ['commas and quoted cells', [HEADER, ROW].map((line) => `"${line.replaceAll(';', '","')}"`).join('\n')],
  ['a UTF-8 byte order mark', `\uFEFF${FILE}`],
  ['Windows-1252', iconv.encode(FILE, 'windows-1252')],
  ['UTF-16 with tabs', iconv.encode(FILE.replaceAll(';', '\t'), 'utf-16')],
  ['carriage returns as line endings', FILE.replaceAll('\n', '')],
  ['headings in another case', `NAME;Tax ID;Phone;E-Mail;Site Name;Site_Address; site lat;SITE-LNG\n${ROW}`],
  ['a title row', `Customers, by name\n${FILE}`],
  ['a title row with empty cells', `Customers;;;;;;;\n${FILE}`],
  ['a separator directive', `sep=;\n${FILE}`],
  ['empty rows', `\n${HEADER}\n\n;;;;;;;\n${ROW}\n ;;;;;;;\n\n`],
  ['empty columns', `;${HEADER};;\n;${ROW};;`],
  ['a row of dashes', `${HEADER}\n----;----\n${ROW}`],
  ['a repeated header', `${FILE}${HEADER}`],
  ['a line break in a cell', FILE.replace('Hauptstraße 5, Berlin', '"Hauptstraße 5,\nBerlin"')],
  ['non-breaking spaces', FILE.replaceAll(' ', '\u00A0')],
  ['decomposed accents', FILE.normalize('NFD')],
])('reads a file with %s', (_description, content) => {
  expect(readCustomers(content)).toEqual({ customers: [CUSTOMER], errors: [] });
});

it('decodes the file in the given encoding', () => {
  const { customers } = readCustomers(iconv.encode('name\nYılmaz İnşaat', 'windows-1254'), 'windows-1254');

  expect(customers[0].name).toBe('Yılmaz İnşaat');
});

it('reads a subset of the columns in any order', () => {
  const { customers } = readCustomers('phone,name\n0161 496,Elm Homes');

  expect(customers).toEqual([{ name: 'Elm Homes', tax_id: '', phone: '0161 496', email: '', site: null }]);
});

it('reports the headings that it ignores', () => {
  expect(readCustomerFile(Buffer.from('name,VAT,\nElm Homes,GB 1,')).ignoredColumns).toEqual(['VAT']);
});

it.each([
  ['name', 'value_required', 'Müller Bau GmbH', ''],
  ['name', 'value_too_long', 'Müller Bau GmbH', 'x'.repeat(121)],
  ['email', 'email_invalid', 'info@example.test', 'info@'],
  ['tax_id', 'digits_lost', 'DE 0123', '1,23457E+11'],
  ['phone', 'digits_lost', '030 555', '4.41615E+11'],
  ['phone', 'formula_failed', '030 555', '#N/A'],
  ['site_name', 'site_incomplete', 'Schule', ''],
  ['site_lat', 'site_incomplete', '52,52', ''],
  ['site_lat', 'coordinate_invalid', '52,52', '525.200.000'],
  ['site_lng', 'coordinate_invalid', '13,405', '181'],
  [null, 'too_many_cells', 'Schule', 'Schule;Nord'],
  [null, 'quote_misplaced', 'Schule', '"Schule'],
])('reports the field %s with the reason %s', (field, reason, validText, invalidText) => {
  const { errors } = readCustomers(FILE.replace(validText, invalidText));

  expect(errors).toMatchObject([{ row: 2, field, reason }]);
});

it.each(['Total', 'TOTAL:', 'Grand total;12', 'Subtotal', 'Total customers (12)'])(
  'reports the summary row %s',
  (row) => {
    expect(readCustomers(FILE + row).errors).toMatchObject([{ row: 3, reason: 'summary_row' }]);
  },
);

it.each(['Total Groundworks', 'Total;;;office@example.test'])('reads the row %s as a customer', (row) => {
  expect(readCustomers(FILE + row).customers).toHaveLength(2);
});

it('numbers rows as a spreadsheet does', () => {
  const { errors } = readCustomers('Customers\n\nname,email\n"Elm\nHomes",\n\nOak Homes,office');

  expect(errors).toMatchObject([{ row: 6 }]);
});
