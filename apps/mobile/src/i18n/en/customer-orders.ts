export const customerOrders = {} as const;
