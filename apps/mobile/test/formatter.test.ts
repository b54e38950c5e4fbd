import { formatDuration } from '../src/i18n/formatter';
import '../src/i18n/i18n';

it.each([
  [99, '99 min'],
  [125, '2 h 5 min'],
  [840, '14 h'],
])('formats %d minutes as "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});
