export const tripStatuses = {} as const;
