// TODO
export function useNotificationDelivery(): void {}
