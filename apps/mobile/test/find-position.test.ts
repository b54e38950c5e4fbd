import { AppState } from 'react-native';
import { findPosition } from '../src/tracking/find-position';
import { createFakeLocation } from './support/fakes/location';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('stops waiting for a fix when the app goes to the background, where no timer runs', async () => {
  const location = createFakeLocation();
  location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));
  const position = findPosition(location);
  await jest.advanceTimersByTimeAsync(1000);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;

  changeAppState('background');

  expect(await position).toBeNull();
});
