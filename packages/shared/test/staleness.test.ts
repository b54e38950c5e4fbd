import { describe, expect, it } from 'vitest';
import { isPositionStale } from '../src/rules/staleness.ts';

describe('isPositionStale', () => {
  const at = '2027-01-08T09:00:00.000Z';

  it('is false just under 2 minutes after the position', () => {
    expect(isPositionStale(at, '2027-01-08T09:01:59.999Z')).toBe(false);
  });

  it('is true 2 minutes after the position', () => {
    expect(isPositionStale(at, '2027-01-08T09:02:00.000Z')).toBe(true);
  });

  it("is false when the viewer's clock is behind the position", () => {
    expect(isPositionStale(at, '2027-01-08T08:55:00.000Z')).toBe(false);
  });
});
