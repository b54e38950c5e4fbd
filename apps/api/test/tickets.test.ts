import { addMinutes } from '@pourpace/shared/rules/time';
import { describe, expect, it } from 'vitest';
import { getBody } from './support/api-client.ts';
import { createCompanyFixture, createCustomerFixture, createUser } from './support/company-fixture.ts';
import { startServerForFile } from './support/file-server.ts';
import {
  advanceLoad,
  createAssignedLoad,
  createConfirmedOrder,
  createLoadAtStatus,
  fetchTrip,
} from './support/order-builders.ts';
import { readPdfPages } from './support/pdf.ts';
import {
  postCancellation,
  postOverride,
  postRevert,
  putTicket,
  reassignLoad,
  SIGNATURE_PATH,
  syncOfflineSteps,
} from './support/trip-builders.ts';

const server = await startServerForFile();

async function createTrip(statusName = 'Loading', orderValues = {}) {
  const fixture = await createCompanyFixture(server);
  return { fixture, load: await createLoadAtStatus(fixture, statusName, orderValues) };
}

function fetchTicket(user, load) {
  return getBody(user.get(`/loads/${load.id}/ticket`));
}

/** The row that reports join. */
function findTicketRow(load) {
  return server.context.db.selectFrom('tickets').selectAll().where('load_id', '=', load.id).executeTakeFirst();
}

describe('completing a ticket', () => {
  it("responds with the trip, which has the driver's entries", async () => {
    const { fixture, load } = await createTrip();

    const response = await putTicket(fixture, load, { at: load.loading_started_at });

    expect(response.body.trip.ticket).toEqual({
      water_added: '20.0',
      returned_volume: '0.50',
      receiver_name: 'Sam Site',
      signature_path: SIGNATURE_PATH,
      unsigned_reason: null,
      completed_at: load.loading_started_at,
    });
  });

  it('changes nothing when the request is retried', async () => {
    const { fixture, load } = await createTrip();
    const values = { at: load.loading_started_at };
    const firstResponse = await putTicket(fixture, load, values).expect(200);

    const secondResponse = await putTicket(fixture, load, values);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('replaces the earlier entries, including their signature', async () => {
    const { fixture, load } = await createTrip();
    await putTicket(fixture, load);

    const response = await putTicket(fixture, load, { unsigned: true, unsigned_reason: 'Nobody on site' });

    expect(response.body.trip.ticket).toMatchObject({ signature_path: null, unsigned_reason: 'Nobody on site' });
  });

  it('is accepted after the delivery', async () => {
    const { fixture, load } = await createTrip('Delivered');

    const response = await putTicket(fixture, load);

    expect(response.status).toBe(200);
  });

  it.each([
    ["more than the load's volume returned", { returned_volume: '8.01' }, 'returned_volume'],
    ['negative water', { water_added: '-1' }, 'water_added'],
    ['a signature without a name', { receiver_name: ' ' }, 'receiver_name'],
    ['an empty signature', { signature_path: '' }, 'signature_path'],
    ['markup in the signature', { signature_path: 'M1 1L2 2"/>' }, 'signature_path'],
    ['a signature over 16,000 characters', { signature_path: `M1 1${'L2 2'.repeat(4000)}` }, 'signature_path'],
    ['neither a signature nor a reason', { unsigned: true }, 'unsigned_reason'],
  ])('refuses %s', async (_description, values, field) => {
    const { fixture, load } = await createTrip();

    const response = await putTicket(fixture, load, values);

    expect(response.body.error.details.fields).toMatchObject([{ field }]);
  });

  it('responds 404 to a driver who was never assigned the load', async () => {
    const { fixture, load } = await createTrip();

    const response = await putTicket({ ...fixture, driver: await createUser(fixture.admin, 'driver') }, load);

    expect(response.status).toBe(404);
  });

  it('is forbidden to the customer', async () => {
    const { fixture, load } = await createTrip();

    const response = await putTicket({ ...fixture, driver: fixture.customerUser }, load);

    expect(response.status).toBe(403);
  });
});

describe("a former driver's ticket", () => {
  async function syncFormerDriver() {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    const otherFixture = await reassignLoad(fixture, load);
    const [firstEvent] = await syncOfflineSteps(fixture, load);
    await putTicket(fixture, load).expect(200, { trip: null });
    return { fixture, otherFixture, load, firstEvent };
  }

  it('is kept for the dispatcher to review', async () => {
    const { fixture, load } = await syncFormerDriver();

    expect(await fetchTrip(fixture, load)).toMatchObject({
      ticket: null,
      former_driver_tickets: [{ driver_name: 'Dario Driver', receiver_name: 'Sam Site' }],
    });
  });

  it('is hidden from the new driver', async () => {
    const { otherFixture, load } = await syncFormerDriver();

    const response = await otherFixture.driver.get(`/loads/${load.id}`);

    expect(response.body).toMatchObject({ ticket: null, former_driver_tickets: [] });
  });

  it("becomes the load's ticket when an override returns the load", async () => {
    const { fixture, load, firstEvent } = await syncFormerDriver();

    await postOverride(fixture, firstEvent);

    expect(await findTicketRow(load)).toMatchObject({ driver_id: fixture.driver.id, returned_volume: '0.50' });
  });

  it("moves to the extra load without replacing the new driver's ticket", async () => {
    const { fixture, otherFixture, load, firstEvent } = await syncFormerDriver();
    await advanceLoad(otherFixture, load, 'Loading');
    await putTicket(otherFixture, load);

    const response = await postOverride(fixture, firstEvent);

    expect(await findTicketRow(response.body.trip)).toMatchObject({ driver_id: fixture.driver.id });
    expect(await findTicketRow(load)).toMatchObject({ driver_id: otherFixture.driver.id });
  });

  it("stops being the load's ticket when the new driver starts", async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);
    await putTicket(fixture, load).expect(200);

    await advanceLoad(await reassignLoad(fixture, load), load, 'Arrival at plant');

    expect(await findTicketRow(load)).toBeUndefined();
  });
});

describe('reading a ticket', () => {
  it('gives the customer the delivery details, including the truck', async () => {
    const { fixture, load } = await createTrip('Delivered', { purchase_order: 'HB-3021' });
    await putTicket(fixture, load);

    expect(await fetchTicket(fixture.customerUser, load)).toMatchObject({
      ticket_no: load.ticket_no,
      plant_name: 'North Plant',
      customer_name: 'Harbor Builders',
      site_name: 'Harbor Tower',
      purchase_order: 'HB-3021',
      mix: { code: 'C30/37' },
      truck_plate: 'MX-204',
      entries: { signature_path: SIGNATURE_PATH },
    });
  });

  it('hides the truck from the customer before the trip starts', async () => {
    const fixture = await createCompanyFixture(server);
    const load = await createAssignedLoad(fixture);

    expect((await fetchTicket(fixture.customerUser, load)).truck_plate).toBeNull();
  });

  it('omits internal notes', async () => {
    const { fixture, load } = await createTrip('Loading', { notes: 'Invoice overdue' });
    await fixture.dispatcher.post(`/loads/${load.id}/notes`, { text: 'Invoice overdue' });

    expect(JSON.stringify(await fetchTicket(fixture.customerUser, load))).not.toContain('Invoice overdue');
  });

  it('omits reverted steps', async () => {
    const { fixture, load } = await createTrip();
    await postRevert(fixture, load.events[1]);

    const { steps } = await fetchTicket(fixture.dispatcher, load);

    expect(steps).toEqual([{ name: 'Arrival at plant', at: load.plant_arrived_at }]);
  });

  it('counts the time limit from the loading step', async () => {
    const { fixture, load } = await createTrip();

    const { discharge_due_at } = await fetchTicket(fixture.dispatcher, load);

    expect(discharge_due_at).toBe(addMinutes(load.loading_started_at, 90));
  });

  it('excludes cancelled loads from the cumulative volume', async () => {
    const fixture = await createCompanyFixture(server);
    const { loads } = await createConfirmedOrder(fixture, { volume: '19' });
    await postCancellation(fixture, loads[1]);

    expect((await fetchTicket(fixture.dispatcher, loads[2])).cumulative_volume).toBe('11.00');
  });

  it("excludes a rejected load's own volume from its cumulative volume", async () => {
    const { fixture, load } = await createTrip();
    await fixture.driver.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix' });

    expect((await fetchTicket(fixture.dispatcher, load)).cumulative_volume).toBe('0.00');
  });

  it.each(['ticket', 'ticket.pdf'])('responds 404 to another customer for %s', async (resource) => {
    const { fixture, load } = await createTrip();
    const { customerUser } = await createCustomerFixture(fixture.admin, { name: 'Other Builders' });

    const response = await customerUser.get(`/loads/${load.id}/${resource}`);

    expect(response.status).toBe(404);
  });
});

describe("a ticket's PDF", () => {
  it('downloads under the ticket number', async () => {
    const { fixture, load } = await createTrip('Delivered');
    await putTicket(fixture, load);

    const response = await fixture.customerUser.get(`/loads/${load.id}/ticket.pdf`);

    expect(response.headers['content-disposition']).toContain(`Delivery ticket ${load.ticket_no}.pdf`);
  });

  it('renders for a load that has no truck, steps or entries', async () => {
    const fixture = await createCompanyFixture(server);
    const { loads } = await createConfirmedOrder(fixture);

    const response = await fixture.dispatcher.get(`/loads/${loads[0].id}/ticket.pdf`);

    expect(response.type).toBe('application/pdf');
  });

  it('has the signature block on its first page', async () => {
    const { fixture, load } = await createTrip();
    await putTicket(fixture, load);

    const [page] = await readPdfPages(fixture.dispatcher.get(`/loads/${load.id}/ticket.pdf`));

    expect(page).toContain('Signed by Sam Site');
  });

  it('states why the load was rejected', async () => {
    const { fixture, load } = await createTrip();
    await fixture.driver.post(`/loads/${load.id}/reject`, { reason: 'Wrong mix' });

    const [page] = await readPdfPages(fixture.dispatcher.get(`/loads/${load.id}/ticket.pdf`));

    expect(page).toContain('Rejected Wrong mix');
  });

  it('gives water in gallons for a company that uses cubic yards', async () => {
    const fixture = await createCompanyFixture(server, { volume_unit: 'yd3' });
    const load = await createAssignedLoad(fixture);
    await putTicket(fixture, load);

    const [page] = await readPdfPages(fixture.dispatcher.get(`/loads/${load.id}/ticket.pdf`));

    expect(page).toContain('Water added 20.0 gal');
  });
});
