import type { TripStatusInput } from '../schemas/trip-statuses.ts';

export type StatusListViolation =
  | 'terminal_missing'
  | 'terminal_repeated'
  | 'terminal_not_last'
  | 'terminal_only'
  | 'status_id_repeated'
  | 'status_name_repeated'
  | 'status_kind_repeated';

function hasDuplicates(values: string[]): boolean {
  return new Set(values).size < values.length;
}

/** The first rule that the ordered list `statuses` violates, or null if it is valid. */
export function findStatusListViolation(statuses: TripStatusInput[]): StatusListViolation | null {
  const terminalCount = statuses.filter((status) => status.is_terminal).length;
  if (terminalCount === 0) return 'terminal_missing';
  if (terminalCount > 1) return 'terminal_repeated';
  if (!statuses.at(-1)?.is_terminal) return 'terminal_not_last';
  if (statuses.length === 1) return 'terminal_only';

  const timedKinds = statuses.map(({ kind = 'custom' }) => kind).filter((kind) => kind !== 'custom');
  if (hasDuplicates(statuses.flatMap((status) => status.id ?? []))) return 'status_id_repeated';
  if (hasDuplicates(statuses.map((status) => status.name.toLowerCase()))) return 'status_name_repeated';
  return hasDuplicates(timedKinds) ? 'status_kind_repeated' : null;
}
