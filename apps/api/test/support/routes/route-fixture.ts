import { addMinutes } from '@pourpace/shared/rules/time';
import type { Role } from '@pourpace/shared/schemas/users';
import { afterAll } from 'vitest';
import { createUser, type TestUser } from '../company-fixture.ts';
import { startServerForFile } from '../file-server.ts';
import { createQualityFixture, type QualityFixture } from '../quality-builders.ts';
import { enableSingleSignOn } from '../single-sign-on.ts';
import type { TestServer } from '../test-server.ts';

const MINUTES_BETWEEN_ORDERS = 180;

export interface RouteFixture extends QualityFixture {
  server: TestServer;
  usersByRole: Record<Role, TestUser>;
  /** Order values with a time at which the fixture's truck and driver are still free. */
  reserveTime(): { requested_at: string };
}

/** Starts a server for the calling test file, with every optional feature enabled. */
export async function startRouteServer(): Promise<TestServer> {
  const server = await startServerForFile({ mailer: { sendMail: () => Promise.resolve() } });
  const identityProvider = await enableSingleSignOn(server);
  afterAll(identityProvider.close);
  return server;
}

export async function createRouteFixture(server: TestServer): Promise<RouteFixture> {
  const fixture = await createQualityFixture(server);
  const { admin, dispatcher, driver, technician, customerUser } = fixture;
  const manager = await createUser(admin, 'manager');
  let requested_at = new Date().toISOString();
  return {
    ...fixture,
    server,
    usersByRole: { admin, dispatcher, manager, quality: technician, driver, customer: customerUser },
    reserveTime() {
      requested_at = addMinutes(requested_at, MINUTES_BETWEEN_ORDERS);
      return { requested_at };
    },
  };
}
