import type { DevServer } from './dev-server.ts';

// TODO
export async function seedQuality(server: DevServer): Promise<void> {
  void server;
}
