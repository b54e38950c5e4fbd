import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { createCompanyFixture } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import { createLoadAtStatus } from './support/order-builders.ts';
import { postPositions, TRIP_ENDINGS } from './support/position-builders.ts';

const server = await startServerForFile();

describe('is_active', () => {
  it('is true during the trip', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Departure');

    const response = await postPositions(fixture.driver, load);

    expect(response.body).toEqual({ is_active: true, notifications: [] });
  });

  it.each(Object.entries(TRIP_ENDINGS))('is false after %s', async (_ending, endTrip) => {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Departure');
    await endTrip(fixture, load);

    const response = await postPositions(fixture.driver, load);

    expect(response.body.is_active).toBe(false);
  });
});

describe('notifications', () => {
  /** The titles in the receipt, given the driver's notifications and their minutes from the start of the trip. */
  async function fetchReceiptTitles(notifications: { title: string; minute: number; isRead?: boolean }[]) {
    const fixture = await createCompanyFixture(server);
    const load = await createLoadAtStatus(fixture, 'Departure');
    const rows = notifications.map(({ title, minute, isRead }) => ({
      company_id: fixture.company.id,
      user_id: fixture.driver.id,
      type: 'message_received',
      title,
      body: 'Use gate B',
      subject_type: 'thread',
      subject_id: load.order_id,
      created_at: addMinutes(load.started_at, minute),
      read_at: isRead ? server.clock.getNow() : null,
    }));
    await server.context.db.insertInto('notifications').values(rows).execute();
    const response = await postPositions(fixture.driver, load);
    return response.body.notifications.map((notification) => notification.title);
  }

  it('omits those from before the trip', async () => {
    const titles = await fetchReceiptTitles([
      { title: 'Before', minute: -1 },
      { title: 'During', minute: 1 },
    ]);

    expect(titles).toEqual(['During']);
  });

  it('omits those that the driver has read', async () => {
    const titles = await fetchReceiptTitles([
      { title: 'Read', minute: 1, isRead: true },
      { title: 'Unread', minute: 2 },
    ]);

    expect(titles).toEqual(['Unread']);
  });

  it('holds the latest 10, oldest first', async () => {
    const notifications = Array.from({ length: 12 }, (_, index) => ({ title: `Message ${index}`, minute: index + 1 }));

    const titles = await fetchReceiptTitles(notifications);

    expect(titles).toEqual(notifications.slice(2).map((notification) => notification.title));
  });
});
