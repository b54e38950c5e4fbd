import type { DeliveryTicket, TicketEntries, TicketInput } from '../schemas/tickets.ts';
import type { Trip } from '../schemas/trips.ts';
import { addMinutes } from './time.ts';
import type { ReachedStep } from './trip-steps.ts';

export function buildTicketEntries(input: TicketInput, completedAt: string): TicketEntries {
  return {
    water_added: input.water_added,
    returned_volume: input.returned_volume,
    receiver_name: input.receiver_name,
    signature_path: input.unsigned ? null : input.signature_path,
    unsigned_reason: input.unsigned ? input.unsigned_reason : null,
    completed_at: completedAt,
  };
}

/** `steps` is a parameter because a driver's phone includes the steps that it has not yet synced. */
export function buildDeliveryTicket(trip: Trip, steps: ReachedStep[]): DeliveryTicket {
  const { code, target_strength_mpa, slump_mm, max_aggregate_mm, discharge_limit_minutes } = trip.mix;
  const loadingStep = steps.find((step) => step.status.kind === 'loading');
  return {
    load_id: trip.id,
    ticket_no: trip.ticket_no,
    order_number: trip.order_number,
    seq: trip.seq,
    state: trip.state,
    volume: trip.volume,
    truck_plate: trip.truck_plate,
    rejection_reason: trip.rejection_reason,
    plant_name: trip.plant.name,
    plant_address: trip.plant.address,
    customer_name: trip.order.customer_name,
    site_name: trip.site.name,
    site_address: trip.site.address,
    purchase_order: trip.order.purchase_order,
    mix: { code, target_strength_mpa, slump_mm, max_aggregate_mm, discharge_limit_minutes },
    cumulative_volume: trip.order.cumulative_volume,
    order_volume: trip.order.volume,
    steps: steps.map(({ status, at }) => ({ name: status.name, at })),
    discharge_due_at: loadingStep ? addMinutes(loadingStep.at, discharge_limit_minutes) : null,
    entries: trip.ticket,
  };
}
