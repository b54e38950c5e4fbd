import type { DevServer } from './dev-server.ts';

// TODO
export async function seedPositions(server: DevServer): Promise<void> {
  void server;
}
