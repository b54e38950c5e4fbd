/** A fixed-offset zone in which it is now between 10:00 and 11:00, so that a generated day never spans midnight. */
export function findMorningTimezone(): string {
  const hoursBehindUtc = ((new Date().getUTCHours() + 1) % 24) - 11;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}
