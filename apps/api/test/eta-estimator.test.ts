import { addMinutes } from '@pourpace/shared/rules/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { estimateRemainingMinutes, getTypicalSpeedKmh } from '../src/modules/fleet/eta-estimator.ts';

const NOW = '2027-01-08T09:00:00.000Z';
const SITE = { lat: 0, lng: 0 };
const KILOMETERS_PER_DEGREE = 111.3195;

/** A point `kilometers` north of the site. */
function buildPoint(kilometers, minutesAgo = 0) {
  return { lat: kilometers / KILOMETERS_PER_DEGREE, lng: 0, at: addMinutes(NOW, -minutesAgo) };
}

/** The estimate for a truck that is 10 km from the site, which is 13 km by road: 20 minutes at the typical speed. */
function estimateFrom10Km({ earlierPoints = [], siteTrips = [] }) {
  const position = buildPoint(10);
  const trip = { site: SITE, position, route: [...earlierPoints, position] };
  return estimateRemainingMinutes(trip, { typicalSpeedKmh: 39, siteTrips });
}

function buildSiteTrip(...route) {
  return { route, site_arrived_at: NOW };
}

/** A trip of 13 km by road. */
function buildPlantTrip(minutes) {
  return { plant: buildPoint(10), site: SITE, departed_at: addMinutes(NOW, -minutes), site_arrived_at: NOW };
}

describe('estimateRemainingMinutes', () => {
  it('uses the typical speed for a first position', () => {
    expect(estimateFrom10Km({})).toBeCloseTo(20);
  });

  it('gives the recent speed a weight of 0.3', () => {
    const minutes = estimateFrom10Km({ earlierPoints: [buildPoint(15, 5)] });

    expect(minutes).toBeCloseTo((13 / (0.3 * 60 + 0.7 * 39)) * 60);
  });

  it('counts a truck at a red light as moving at 5 km/h', () => {
    const minutes = estimateFrom10Km({ earlierPoints: [buildPoint(10, 3)] });

    expect(minutes).toBeCloseTo((13 / (0.3 * 5 + 0.7 * 39)) * 60);
  });

  it('limits the speed of a GPS jump to 120 km/h', () => {
    const minutes = estimateFrom10Km({ earlierPoints: [buildPoint(900, 1)] });

    expect(minutes).toBeCloseTo((13 / (0.3 * 120 + 0.7 * 39)) * 60);
  });

  it('ignores points older than 5 minutes', () => {
    expect(estimateFrom10Km({ earlierPoints: [buildPoint(10, 6)] })).toBeCloseTo(20);
  });

  it('averages in the median remaining time of earlier trips', () => {
    const siteTrips = [28, 30, 90].map((minutes) => buildSiteTrip(buildPoint(10, minutes)));

    expect(estimateFrom10Km({ siteTrips })).toBeCloseTo(25);
  });

  it("uses an earlier trip's nearest point", () => {
    const siteTrips = [buildSiteTrip(buildPoint(10.25, 50), buildPoint(10.05, 40), buildPoint(9.8, 30))];

    expect(estimateFrom10Km({ siteTrips })).toBeCloseTo(30);
  });

  it('ignores an earlier trip that never came within 300 m', () => {
    const pointToTheEast = { ...buildPoint(10, 90), lng: 0.31 / KILOMETERS_PER_DEGREE };

    expect(estimateFrom10Km({ siteTrips: [buildSiteTrip(pointToTheEast)] })).toBeCloseTo(20);
  });

  it('is finite and not negative for any route', () => {
    const point = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
      at: fc.integer({ min: 0, max: 10 }).map((minutesAgo) => addMinutes(NOW, -minutesAgo)),
    });
    const isEstimateValid = (points) => {
      const route = points.toSorted((a, b) => a.at.localeCompare(b.at));
      const trip = { site: SITE, position: route.at(-1), route };
      const minutes = estimateRemainingMinutes(trip, { typicalSpeedKmh: 39, siteTrips: [buildSiteTrip(...route)] });
      return Number.isFinite(minutes) && minutes >= 0;
    };

    fc.assert(fc.property(fc.array(point, { minLength: 1 }), isEstimateValid), { seed: 1 });
  });
});

describe('getTypicalSpeedKmh', () => {
  it('is the median road speed', () => {
    expect(getTypicalSpeedKmh([15, 30, 60].map(buildPlantTrip))).toBeCloseTo(26);
  });

  it('is the planning speed for a plant without trips', () => {
    expect(getTypicalSpeedKmh([])).toBe(35);
  });

  it.each([0, 0.1, -5, 1440])('ignores a trip with the implausible duration of %d minutes', (minutes) => {
    expect(getTypicalSpeedKmh([30, minutes].map(buildPlantTrip))).toBeCloseTo(26);
  });
});
