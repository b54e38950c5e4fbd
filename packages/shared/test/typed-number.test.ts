import { expect, it } from 'vitest';
import { parseTypedNumber } from '../src/rules/typed-number.ts';

it.each([
  ['7.5', 7.5],
  ['7,5', 7.5],
  [' 19 ', 19],
  [',5', 0.5],
  ['8.', 8],
  ['-3,5', -3.5],
  ['0,125', 0.125],
  ['17 671', 17_671],
  ['17,671.46', 17_671.46],
  ['17.671,46', 17_671.46],
  ['1,234,567', 1_234_567],
])('reads "%s" as %d', (text, value) => {
  expect(parseTypedNumber(text)).toEqual({ kind: 'number', value });
});

it.each(['abc', '1,2,3', '7 5', '1e3', '--1'])('reports "%s" as invalid', (text) => {
  expect(parseTypedNumber(text)).toEqual({ kind: 'invalid' });
});

it('reports one separator before three digits as ambiguous', () => {
  expect(parseTypedNumber('1,500')).toEqual({ kind: 'ambiguous', asThousands: 1500, asDecimal: 1.5 });
});

it('reads "17,671" as thousands in a field of large values', () => {
  expect(parseTypedNumber('17,671', 'thousands')).toEqual({ kind: 'number', value: 17_671 });
});

it('reads "53,480" as a decimal in a field of precise values', () => {
  expect(parseTypedNumber('53,480', 'decimal')).toEqual({ kind: 'number', value: 53.48 });
});
