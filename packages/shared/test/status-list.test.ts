import { expect, it } from 'vitest';
import { findStatusListViolation } from '../src/rules/status-list.ts';

function buildStatus(name, values = {}) {
  return { name, color: '#45D18A', requires_geofence: 'none', is_terminal: false, ...values };
}

const loading = buildStatus('Loading', { id: 'loading-id', kind: 'loading' });
const washing = buildStatus('Washing', { kind: 'custom' });
const delivered = buildStatus('Delivered', { kind: 'custom', is_terminal: true });

it('accepts a list with several custom statuses that ends in its terminal status', () => {
  expect(findStatusListViolation([loading, washing, delivered])).toBeNull();
});

it.each([
  ['no status', [], 'terminal_missing'],
  ['no terminal status', [loading, washing], 'terminal_missing'],
  ['two terminal statuses', [{ ...loading, is_terminal: true }, delivered], 'terminal_repeated'],
  ['a status after the terminal one', [loading, delivered, washing], 'terminal_not_last'],
  ['only the terminal status', [delivered], 'terminal_only'],
  ['a repeated id', [loading, { ...washing, id: loading.id }, delivered], 'status_id_repeated'],
  ['names that differ only in case', [loading, buildStatus('LOADING'), delivered], 'status_name_repeated'],
  ['a repeated kind', [loading, { ...washing, kind: 'loading' }, delivered], 'status_kind_repeated'],
])('refuses a list with %s', (_description, statuses, expectedViolation) => {
  expect(findStatusListViolation(statuses)).toBe(expectedViolation);
});
