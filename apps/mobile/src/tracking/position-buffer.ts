import type { PositionBatch, PositionInput } from '@pourpace/shared/schemas/positions';
import { Mutex } from 'async-mutex';
import type { JsonStorage } from '../offline/user-storage';

// 10,000 positions are about 1.4 MB of Android's 6 MB, and last over 13 hours at one position every 5 s.
const MAX_POSITIONS_PER_CHUNK = 100;
const MAX_CHUNK_COUNT = 100;

/** Consecutive positions of one load. A chunk has one storage key and is uploaded in one request. */
export interface PositionChunk extends PositionBatch {
  sequence: number;
}

/** The positions that the server has not yet received. When it is full, the oldest chunk is discarded. */
export interface PositionBuffer {
  addPosition(loadId: string, position: PositionInput): Promise<void>;
  /** Newest first. */
  listChunks(): Promise<PositionChunk[]>;
  /** Removes the positions of `uploadedChunk`, and keeps those that were added to it since it was listed. */
  removePositions(uploadedChunk: PositionChunk): Promise<void>;
}

export function createPositionBuffer(storage: JsonStorage<PositionChunk>): PositionBuffer {
  const mutex = new Mutex();
  const chunksBySequence = new Map<number, PositionChunk>();
  let isRestored = false;

  function runExclusive<Result>(accessChunks: () => Result | Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isRestored) {
        for (const chunk of await storage.readAllValues()) chunksBySequence.set(chunk.sequence, chunk);
        isRestored = true;
      }
      return accessChunks();
    });
  }

  function listChunks(): PositionChunk[] {
    return [...chunksBySequence.values()].sort((a, b) => b.sequence - a.sequence);
  }

  /** Memory changes first, so that a phone whose storage is full still uploads the chunk. */
  function saveChunk(chunk: PositionChunk): Promise<void> {
    chunksBySequence.set(chunk.sequence, chunk);
    return storage.writeValue(String(chunk.sequence), chunk);
  }

  function deleteChunk({ sequence }: PositionChunk): Promise<void> {
    chunksBySequence.delete(sequence);
    return storage.removeValue(String(sequence));
  }

  async function addPosition(load_id: string, position: PositionInput): Promise<void> {
    const chunks = listChunks();
    const [newestChunk] = chunks;
    if (newestChunk?.load_id === load_id && newestChunk.positions.length < MAX_POSITIONS_PER_CHUNK) {
      return saveChunk({ ...newestChunk, positions: [...newestChunk.positions, position] });
    }
    await Promise.all(chunks.slice(MAX_CHUNK_COUNT - 1).map(deleteChunk));
    await saveChunk({ sequence: (newestChunk?.sequence ?? 0) + 1, load_id, positions: [position] });
  }

  async function removePositions(uploadedChunk: PositionChunk): Promise<void> {
    const chunk = chunksBySequence.get(uploadedChunk.sequence);
    if (!chunk) return;
    const positions = chunk.positions.slice(uploadedChunk.positions.length);
    await (positions.length > 0 ? saveChunk({ ...chunk, positions }) : deleteChunk(chunk));
  }

  return {
    addPosition: (loadId, position) => runExclusive(() => addPosition(loadId, position)),
    listChunks: () => runExclusive(listChunks),
    removePositions: (uploadedChunk) => runExclusive(() => removePositions(uploadedChunk)),
  };
}
