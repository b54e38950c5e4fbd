import type { ServerContext } from '../context.ts';

export const deleteExpiredPositions: (context: ServerContext, payload?: unknown) => Promise<void> = async () => {}; // TODO
