import type { DevServer } from '../seed/dev-server.ts';

// TODO
export async function startSimulator(server: DevServer): Promise<void> {
  void server;
}
