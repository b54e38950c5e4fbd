import type { ServerContext } from '../context.ts';

export const renderCertificate: (context: ServerContext, payload?: unknown) => Promise<void> = async () => {}; // TODO
