import type { DevServer } from './dev-server.ts';

// TODO
export async function seedMessages(server: DevServer): Promise<void> {
  void server;
}
