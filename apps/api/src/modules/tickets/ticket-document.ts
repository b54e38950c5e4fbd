import type { DocumentBanner, DocumentModel, DocumentSection } from '@pourpace/shared/documents/document-model';
import { SIGNATURE_VIEW_BOX } from '@pourpace/shared/rules/signature-path';
import { formatTimestamp } from '@pourpace/shared/rules/time';
import { VOLUME_UNIT_SYMBOLS, type Company } from '@pourpace/shared/schemas/company';
import { WATER_UNIT_SYMBOLS, type DeliveryTicket, type TicketEntries } from '@pourpace/shared/schemas/tickets';

const NO_VALUE = '–';

function formatDateTime(timestamp: string, { timezone }: Company): string {
  return formatTimestamp(timestamp, timezone, 'd MMM yyyy, HH:mm');
}

function formatVolume(volume: string, { volume_unit }: Company): string {
  return `${volume} ${VOLUME_UNIT_SYMBOLS[volume_unit]}`;
}

function buildBanner({ state, rejection_reason }: DeliveryTicket): DocumentBanner | undefined {
  if (state === 'delivered') return undefined;
  if (state === 'rejected') return { tone: 'danger', title: 'Rejected', text: rejection_reason ?? '' };
  if (state === 'cancelled') return { tone: 'danger', title: 'Cancelled', text: 'This load was not delivered.' };
  return {
    tone: 'warning',
    title: 'Not delivered yet',
    text: 'The times and figures on this ticket can still change.',
  };
}

function buildDeliverySection(ticket: DeliveryTicket): DocumentSection {
  const fields = [
    { label: 'Customer', value: ticket.customer_name },
    { label: 'Site', value: `${ticket.site_name}\n${ticket.site_address}` },
    { label: 'Plant', value: `${ticket.plant_name}\n${ticket.plant_address}` },
    { label: 'Order', value: `${ticket.order_number}, load ${ticket.seq}` },
    { label: 'Purchase order', value: ticket.purchase_order || NO_VALUE },
    { label: 'Truck', value: ticket.truck_plate ?? NO_VALUE },
  ];
  return { kind: 'fields', heading: 'Delivery', fields };
}

function buildConcreteSection(ticket: DeliveryTicket, company: Company): DocumentSection {
  const { mix, discharge_due_at } = ticket;
  const fields = [
    { label: 'This load', value: formatVolume(ticket.volume, company) },
    { label: 'Cumulative', value: formatVolume(ticket.cumulative_volume, company) },
    { label: 'Ordered', value: formatVolume(ticket.order_volume, company) },
    { label: 'Mix', value: mix.code },
    { label: 'Target strength', value: `${mix.target_strength_mpa} MPa` },
    { label: 'Target slump', value: `${mix.slump_mm} mm` },
    { label: 'Maximum aggregate', value: `${mix.max_aggregate_mm} mm` },
    { label: 'Time limit', value: `${mix.discharge_limit_minutes} min from loading` },
    { label: 'Pour by', value: discharge_due_at ? formatDateTime(discharge_due_at, company) : NO_VALUE },
  ];
  return { kind: 'fields', heading: 'Concrete', fields };
}

function buildTimesSection({ steps }: DeliveryTicket, company: Company): DocumentSection {
  const heading = 'Times';
  if (steps.length === 0) return { kind: 'paragraphs', heading, paragraphs: ['The trip has not started.'] };
  const fields = steps.map(({ name, at }) => ({ label: name, value: formatDateTime(at, company) }));
  return { kind: 'fields', heading, fields };
}

function buildSignatureSection(entries: TicketEntries, company: Company): DocumentSection {
  const heading = 'Signature';
  const completedAt = formatDateTime(entries.completed_at, company);
  if (entries.signature_path === null) {
    return { kind: 'paragraphs', heading, paragraphs: [`Not signed: ${entries.unsigned_reason}`, completedAt] };
  }
  const caption = `Signed by ${entries.receiver_name}, ${completedAt}`;
  return { kind: 'signature', heading, path: entries.signature_path, viewBox: SIGNATURE_VIEW_BOX, caption };
}

function buildReceiptSections({ entries }: DeliveryTicket, company: Company): DocumentSection[] {
  const heading = 'Receipt';
  if (!entries) return [{ kind: 'paragraphs', heading, paragraphs: ['The driver has not completed this ticket.'] }];
  const fields = [
    { label: 'Water added', value: `${entries.water_added} ${WATER_UNIT_SYMBOLS[company.volume_unit]}` },
    { label: 'Returned', value: formatVolume(entries.returned_volume, company) },
    { label: 'Received by', value: entries.receiver_name || NO_VALUE },
  ];
  return [{ kind: 'fields', heading, fields }, buildSignatureSection(entries, company)];
}

export function buildTicketDocument(ticket: DeliveryTicket, company: Company): DocumentModel {
  return {
    title: 'Delivery ticket',
    number: ticket.ticket_no,
    companyName: company.name,
    banner: buildBanner(ticket),
    sections: [
      buildDeliverySection(ticket),
      buildConcreteSection(ticket, company),
      buildTimesSection(ticket, company),
      ...buildReceiptSections(ticket, company),
    ],
  };
}
