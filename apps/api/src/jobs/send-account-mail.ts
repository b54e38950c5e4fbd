import type { ServerContext } from '../context.ts';

export const sendAccountMail: (context: ServerContext, payload?: unknown) => Promise<void> = async () => {}; // TODO
