import { selectDuePositions } from '../src/tracking/position-filter';
import { buildDevicePosition } from './support/fakes/location';

const START_TIME_MS = Date.parse('2027-01-08T09:00:00Z');
const METERS_PER_LATITUDE_DEGREE = 111_319;

function buildPosition({ seconds = 0, meters = 0, accuracy_m = 10 }) {
  const at = new Date(START_TIME_MS + seconds * 1000).toISOString();
  return buildDevicePosition({ lat: 53 + meters / METERS_PER_LATITUDE_DEGREE, lng: -2, accuracy_m, at });
}

it.each([
  ['after 15 s without movement', { seconds: 15 }],
  ['that is less than 1 s early', { seconds: 14.2 }],
  ['after 50 m within the interval', { seconds: 3, meters: 50 }],
  ['after the clock is set back', { seconds: -3600 }],
])('selects a position %s', (_description, values) => {
  const position = buildPosition(values);

  expect(selectDuePositions(buildPosition({}), [position])).toEqual([position]);
});

it.each([
  ['after 10 s and 49 m', { seconds: 10, meters: 49 }],
  ['that moved less than its accuracy', { seconds: 5, meters: 300, accuracy_m: 800 }],
])('skips a position %s', (_description, values) => {
  expect(selectDuePositions(buildPosition({}), [buildPosition(values)])).toEqual([]);
});

it('skips a position that the server would refuse', () => {
  expect(selectDuePositions(null, [{ ...buildPosition({}), speed_kmh: 40_000 }])).toEqual([]);
});

it('compares each position of a batch with the previously selected one', () => {
  const positions = [0, 5, 10, 15, 20, 25, 30].map((seconds) => buildPosition({ seconds }));

  expect(selectDuePositions(null, positions)).toEqual([positions[0], positions[3], positions[6]]);
});
