import { createLivePositionsStore, selectPosition, storePositionEvent } from '../src/store/live-positions.store';

const earlierPosition = { load_id: 'load-1', at: '2027-01-08T09:00:00.000Z' };
const laterPosition = { load_id: 'load-1', at: '2027-01-08T09:00:15.000Z' };

it('ignores an event that arrives after a newer one', () => {
  const store = createLivePositionsStore();
  storePositionEvent(store, laterPosition);

  storePositionEvent(store, earlierPosition);

  expect(selectPosition(store.getState(), { id: 'load-1', position: null })).toBe(laterPosition);
});

it('prefers an event to the older position of a slow response', () => {
  const store = createLivePositionsStore();

  storePositionEvent(store, laterPosition);

  expect(selectPosition(store.getState(), { id: 'load-1', position: earlierPosition })).toBe(laterPosition);
});

it('prefers a fetched position to an event from before a disconnection', () => {
  const store = createLivePositionsStore();

  storePositionEvent(store, earlierPosition);

  expect(selectPosition(store.getState(), { id: 'load-1', position: laterPosition })).toBe(laterPosition);
});
