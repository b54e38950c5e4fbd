import { expect, it } from 'vitest';
import { getDistanceMeters } from '../src/rules/distance.ts';
import { checkGeofence } from '../src/rules/geofence.ts';

const geofence = { lat: 52, lng: 4, geofence_m: 200 };

it('accepts an accurate position inside the radius', () => {
  expect(checkGeofence(geofence, { lat: 52.001, lng: 4, accuracy_m: 100 })).toEqual({ result: 'accepted' });
});

it('refuses a position outside the radius with its distance to the pin', () => {
  expect(checkGeofence(geofence, { lat: 52.027, lng: 4 })).toEqual({ result: 'outside', distance_m: 3006 });
});

it('does not verify a position with 2,000 m accuracy', () => {
  expect(checkGeofence(geofence, { lat: 52, lng: 4, accuracy_m: 2000 })).toEqual({ result: 'unverified' });
});

it('does not verify a missing position', () => {
  expect(checkGeofence(geofence, {})).toEqual({ result: 'unverified' });
});

it('measures Cambridge to Paris within 0.3% of the WGS84 distance', () => {
  const distance = getDistanceMeters({ lat: 52.205, lng: 0.119 }, { lat: 48.857, lng: 2.351 });

  expect(Math.abs(distance / 404_608 - 1)).toBeLessThan(0.003);
});
