import { expect, it } from 'vitest';
import { suggestOrderValues } from '../src/rules/order-suggestions.ts';

const sources = {
  volumeUnit: 'm3',
  site: { lat: 53.4, lng: -2.2 },
  plants: [
    { id: 'far', lat: 53.6, lng: -2.2, active: true },
    { id: 'near', lat: 53.5, lng: -2.2, active: true },
    { id: 'inactive', lat: 53.4, lng: -2.2, active: false },
  ],
  mixes: [
    { id: 'C25', active: true },
    { id: 'C30', active: true },
    { id: 'inactive', active: false },
  ],
};

it("suggests the values of the site's latest order", () => {
  const latestSiteOrder = { plant_id: 'far', mix_id: 'C30', pour_rate: '12.00' };

  expect(suggestOrderValues({ ...sources, latestSiteOrder })).toEqual(latestSiteOrder);
});

it('suggests the nearest active plant for a site without orders', () => {
  expect(suggestOrderValues(sources).plant_id).toBe('near');
});

it('suggests no deactivated plant or mix of the latest order', () => {
  const latestSiteOrder = { plant_id: 'inactive', mix_id: 'inactive', pour_rate: '12.00' };

  expect(suggestOrderValues({ ...sources, latestSiteOrder })).toMatchObject({ plant_id: 'near', mix_id: '' });
});

it('suggests the only active mix', () => {
  expect(suggestOrderValues({ ...sources, mixes: sources.mixes.slice(1) }).mix_id).toBe('C30');
});
