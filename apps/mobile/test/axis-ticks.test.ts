import { calculateAxisTicks } from '../src/components/charts/axis-ticks';

it.each([
  [0, 285, [0, 100, 200, 300]],
  [23.8, 37.6, [20, 25, 30, 35, 40]],
  [29, 31, [29, 30, 31]],
  [0, 0.5, [0, 1]],
  [0, 0, [0, 1]],
])('covers %d to %d with the ticks %j', (minimum, maximum, expectedTicks) => {
  expect(calculateAxisTicks(minimum, maximum)).toEqual(expectedTicks);
});
