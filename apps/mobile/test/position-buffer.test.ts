import AsyncStorage from '@react-native-async-storage/async-storage';
import { openUserStorage } from '../src/offline/user-storage';
import { createPositionBuffer } from '../src/tracking/position-buffer';

const LOAD_ID = '7b0c1d5e-52b4-4c0e-9f57-0a2a3d6e8f11';
/** One every 5 s, the fastest that Android delivers. */
const POSITIONS_PER_HOUR = 720;
/** A quarter of the 6 MB that Android allows in total, and less than the 2 MB that it allows per row. */
const STORAGE_BUDGET_BYTES = 1_500_000;

afterEach(() => AsyncStorage.clear());

function openBuffer(userId = 'first-user') {
  return createPositionBuffer(openUserStorage(userId, 'positions'));
}

function buildPosition(index) {
  const at = new Date(Date.parse('2027-01-08T06:00:00Z') + index * 5000).toISOString();
  return { lat: -33.86785123456789, lng: 151.20732123456787, at, accuracy_m: 12, speed_kmh: 100, heading: 215 };
}

async function addPositions(buffer, positionCount) {
  for (let index = 0; index < positionCount; index += 1) {
    await buffer.addPosition(LOAD_ID, buildPosition(index));
    // The storage mock would otherwise retain every written value.
    jest.clearAllMocks();
  }
}

async function getStoredByteCount() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('').length;
}

it("keeps every position of 12 hours offline within Android's storage limits", async () => {
  await addPositions(openBuffer(), 12 * POSITIONS_PER_HOUR);

  const restoredChunks = await openBuffer().listChunks();

  expect(restoredChunks.flatMap((chunk) => chunk.positions)).toHaveLength(12 * POSITIONS_PER_HOUR);
  expect(await getStoredByteCount()).toBeLessThan(STORAGE_BUDGET_BYTES);
});

it('discards the oldest positions when it is full', async () => {
  const positionCount = 24 * POSITIONS_PER_HOUR;
  await addPositions(openBuffer(), positionCount);

  const [newestChunk] = await openBuffer().listChunks();

  expect(newestChunk.positions.at(-1)).toEqual(buildPosition(positionCount - 1));
  expect(await getStoredByteCount()).toBeLessThan(STORAGE_BUDGET_BYTES);
});

it('keeps a position that is added while its chunk is uploaded', async () => {
  const buffer = openBuffer();
  await buffer.addPosition(LOAD_ID, buildPosition(0));
  const [uploadedChunk] = await buffer.listChunks();
  await buffer.addPosition(LOAD_ID, buildPosition(1));

  await buffer.removePositions(uploadedChunk);

  expect(await buffer.listChunks()).toMatchObject([{ positions: [buildPosition(1)] }]);
});

it('starts a new chunk for the next load', async () => {
  const buffer = openBuffer();

  await Promise.all([buffer.addPosition(LOAD_ID, buildPosition(0)), buffer.addPosition('next', buildPosition(1))]);

  expect(await buffer.listChunks()).toMatchObject([{ load_id: 'next' }, { load_id: LOAD_ID }]);
});

it("does not list another user's positions", async () => {
  await openBuffer('first-user').addPosition(LOAD_ID, buildPosition(0));

  expect(await openBuffer('second-user').listChunks()).toEqual([]);
});
