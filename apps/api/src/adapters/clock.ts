export interface Clock {
  /** The current time as an ISO 8601 UTC timestamp. */
  getNow(): string;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
