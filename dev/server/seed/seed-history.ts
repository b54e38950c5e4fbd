import type { DevServer } from './dev-server.ts';

// TODO
export async function seedHistory(server: DevServer): Promise<void> {
  void server;
}
