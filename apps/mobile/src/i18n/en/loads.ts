export const loads = {} as const;
