// TODO
export type TicketInput = Record<string, unknown>;
