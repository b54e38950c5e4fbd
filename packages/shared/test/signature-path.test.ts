import { expect, it } from 'vitest';
import { extendStroke, MAX_SIGNATURE_PATH_LENGTH, startStroke } from '../src/rules/signature-path.ts';

it('draws a tap as a line of zero length', () => {
  expect(startStroke('', { x: 10.4, y: 19.6 })).toBe('M10 20L10 20');
});

it('clamps a point to the view box', () => {
  expect(extendStroke('M1 1L1 1', { x: 900, y: -5 })).toBe('M1 1L1 1L600 0');
});

it('ignores a repeated point', () => {
  expect(extendStroke('M1 1L5 5', { x: 5, y: 5 })).toBe('M1 1L5 5');
});

it('starts a new stroke if the path was cleared during a stroke', () => {
  expect(extendStroke('', { x: 5, y: 5 })).toBe('M5 5L5 5');
});

it('ignores points beyond the length limit', () => {
  const fullPath = 'M1 1'.padEnd(MAX_SIGNATURE_PATH_LENGTH, 'L2 2');

  expect(extendStroke(fullPath, { x: 3, y: 3 })).toBe(fullPath);
});
