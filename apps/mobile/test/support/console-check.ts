import { format } from 'node:util';

const IGNORED_PATTERNS = [
  // Responses and socket events from the real server arrive outside act().
  /\bact\(/,
  // Logged by react-native-drawer-layout.
  /^InteractionManager has been deprecated/,
];

const consoleMessages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!IGNORED_PATTERNS.some((pattern) => pattern.test(message))) consoleMessages.push(message);
}

console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
