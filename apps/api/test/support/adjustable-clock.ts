import type { Clock } from '../../src/adapters/clock.ts';

export interface AdjustableClock extends Clock {
  /** Stops the clock at `timestamp`; null returns it to the system time. */
  setNow(timestamp: string | null): void;
}

export function createAdjustableClock(): AdjustableClock {
  let fixedTime: string | null = null;
  return {
    getNow: () => new Date(fixedTime ?? Date.now()).toISOString(),
    setNow(timestamp) {
      fixedTime = timestamp;
    },
  };
}
